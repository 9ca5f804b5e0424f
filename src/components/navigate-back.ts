import { router } from 'expo-router';

/** A deep link opens a screen with no history, so the fallback is the root route. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
