import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useAdapters } from '../adapters/adapters.ts';

/** Calls `onEscape` for an Escape that no dialog has handled, unless another screen covers this one. */
export function useEscapeKey(onEscape: () => void): void {
  const { system } = useAdapters();
  const isFocused = useIsFocused();
  const handleEscape = useEffectEvent(onEscape);
  useEffect(() => (isFocused ? system.subscribeToEscapeKey?.(() => handleEscape()) : undefined), [isFocused, system]);
}
