import { useEffect } from 'react';
import { useAdapters } from '../../adapters/adapters.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useIsScreenVisible } from '../../ui/use-is-screen-visible.ts';
import { usePermission } from '../../ui/use-permission.ts';
import { useGuardClient } from '../outbox/use-guard-client.ts';

export type LocationPermission = ReturnType<typeof usePermission>;

/** Watches the location while its screen is visible, so that a field action has a fresh fix. */
export function useLocationWatch({ isEnabled = true } = {}): LocationPermission {
  const t = useTranslate();
  const { locationProvider } = useAdapters();
  const { locationTracker } = useGuardClient();
  const isVisible = useIsScreenVisible();
  const permission = usePermission(locationProvider.permission, t('guard.location.allow'), isVisible);
  const isWatching = isEnabled && isVisible && permission.status === 'granted';
  useEffect(() => (isWatching ? locationTracker.startWatching() : undefined), [isWatching, locationTracker]);
  return permission;
}
