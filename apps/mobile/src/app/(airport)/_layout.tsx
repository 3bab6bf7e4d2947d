export { AirportLayout as default } from '../../features/shell/AirportLayout.tsx';

// Puts the tabs under a screen that a link opens on a cold start.
export const unstable_settings = { anchor: '(tabs)' };
