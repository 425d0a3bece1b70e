import { router } from 'expo-router';

/** Returns to the previous screen, or to the feed when a link opened the current one. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Switches to a tab, and closes the screens that cover the tabs. */
export function openTab(path: '/' | '/search' | '/map'): void {
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}
