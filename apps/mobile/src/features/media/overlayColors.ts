/** For the viewer and for whatever lies on a photo. They are the same in both themes. */
export const OVERLAY_COLORS = {
  background: '#000000',
  surface: '#1E2B3F',
  scrim: 'rgba(9, 15, 25, 0.78)',
  text: '#FFFFFF',
  textSecondary: '#B6C2D4',
};
