import { router } from 'expo-router';

/** A link opens on top of the running app. The back button must not lead to those screens after sign-in. */
export function returnToSignIn(): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace('/sign-in');
}
