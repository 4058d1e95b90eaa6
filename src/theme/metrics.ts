export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { chip: 8, button: 12, card: 16, sheet: 24, round: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const HEADER_HEIGHT = 52;
/** The vertical gap between task rows. */
export const ROW_GAP = 6;
/** Forms and sheets are centered at this width on tablets. */
export const MAX_CONTENT_WIDTH = 600;

export const TRANSITION_DURATION_MS = 200;
