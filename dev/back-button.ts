import { router } from 'expo-router';

/**
 * Makes the browser's back button act as Android's does.
 * By default the router resets its whole state from the history entry, which skips a form's unsaved-changes guard.
 */
export function installBackButton(): void {
  if (!('navigation' in window)) return;
  navigation.addEventListener('navigate', (event) => {
    const isOneStepBack =
      event.navigationType === 'traverse' && event.destination.index + 1 === navigation.currentEntry?.index;
    if (!isOneStepBack || !event.userInitiated || !event.cancelable || !router.canDismiss()) return;
    event.preventDefault();
    setTimeout(() => router.back());
  });
}
