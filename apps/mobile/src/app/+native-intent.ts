import { clearInitialURL, getLinkingURL } from 'expo-linking';

/** On Android, Expo Router drops the link that launched the app if React Native takes over 150 ms to report it. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string {
  const launchUrl = initial ? getLinkingURL() : null;
  // The stored URL outlives an Android activity, so the next launch would open it again.
  clearInitialURL();
  return launchUrl ?? path;
}
