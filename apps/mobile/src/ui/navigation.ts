import { router } from 'expo-router';

/** A screen opened by a link on a cold start has nothing under it, so it returns to Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
