/** The URL that a tap on any widget opens. */
export const WIDGET_URL = 'jotday://today';
