export const CATEGORY_PALETTE = [
  '#1976D2',
  '#0288D1',
  '#00ACC1',
  '#00897B',
  '#43A047',
  '#827717',
  '#F9A825',
  '#F57C00',
  '#D32F2F',
  '#C2185B',
  '#E91E63',
  '#8E24AA',
  '#5E35B1',
  '#3949AB',
  '#546E7A',
  '#6D4C41',
] as const;

export const NO_CATEGORY_COLOR = '#7C8794';
