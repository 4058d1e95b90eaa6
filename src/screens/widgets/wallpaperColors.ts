/** The previews sit on a drawn wallpaper, which is the same in both themes. */
export const WALLPAPER_COLORS = {
  top: '#35659E',
  bottom: '#22426B',
  lockScreen: '#14284399',
  lockScreenDisc: '#FFFFFF33',
  text: '#FFFFFF',
};
