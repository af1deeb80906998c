import { router } from 'expo-router';

/** Goes back, or to the map where nothing is behind this screen. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
