/** Equals the default icon size, so that labels align in a list with both dots and icons. */
export const ROW_DOT_SIZE = 20;
