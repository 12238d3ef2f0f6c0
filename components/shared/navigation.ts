import { router } from 'expo-router';

/** Returns to the previous screen, or to the first screen if a link opened this one. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function returnToToday(): void {
  if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}
