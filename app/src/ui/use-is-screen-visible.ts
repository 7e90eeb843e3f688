import { useIsFocused } from 'expo-router';
import { useIsForeground } from './use-is-foreground.ts';

/** True while the app is in the foreground and no other screen covers this one. */
export function useIsScreenVisible(): boolean {
  const isForeground = useIsForeground();
  const isFocused = useIsFocused();
  return isForeground && isFocused;
}
