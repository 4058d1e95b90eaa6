export type ColorScheme = 'light' | 'dark';

const DARK_COLORS = {
  background: '#0A0A0A',
  sheet: '#151516',
  /** Cards. */
  surface: '#1E1E1E',
  /** Floating capsules. */
  elevated: '#2A2A2C',
  elevatedRim: '#3A3A3D',
  /** Pills and tracks. */
  fill: '#2F2F32',
  border: '#2C2C2E',
  handle: '#4A4B4F',
  selectedSegment: '#4A4B4F',
  text: '#ECEDEE',
  secondaryText: '#9BA1A6',
  accent: '#4F9DF5',
  onAccent: '#06121F',
  accentFill: '#17283C',
  onAccentFill: '#6DB0F8',
  danger: '#FF6B68',
  onDanger: '#1F0606',
  dangerFill: '#3A1B1B',
  onDangerFill: '#FF8A87',
  toast: '#3A3A3D',
  onToast: '#ECEDEE',
  toastAction: '#7DB8F8',
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;

const LIGHT_COLORS: Colors = {
  background: '#F4F7FB',
  sheet: '#F4F7FB',
  surface: '#FFFFFF',
  elevated: '#FFFFFF',
  elevatedRim: '#E3E9F1',
  fill: '#E8EDF4',
  border: '#E3E9F1',
  handle: '#BCC3CC',
  selectedSegment: '#FFFFFF',
  text: '#10151C',
  secondaryText: '#56616F',
  accent: '#1766CA',
  onAccent: '#FFFFFF',
  accentFill: '#D9E6F6',
  onAccentFill: '#1259B3',
  danger: '#C92A2A',
  onDanger: '#FFFFFF',
  dangerFill: '#FBE4E4',
  onDangerFill: '#B02222',
  toast: '#2A2A2C',
  onToast: '#ECEDEE',
  toastAction: '#7DB8F8',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };
