import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useAdapters } from '../../adapters/adapters.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/Banner.tsx';
import { useIsForeground } from '../../ui/use-is-foreground.ts';
import { usePermission } from '../../ui/use-permission.ts';
import { useGuardClient } from '../outbox/use-guard-client.ts';

/** Watches the location while its screen is visible, so that a field action has a fresh fix. */
export function useLocationWatch() {
  const t = useTranslate();
  const { locationProvider } = useAdapters();
  const { locationTracker } = useGuardClient();
  const isFocused = useIsFocused();
  const permission = usePermission(locationProvider.permission, t('guard.location.allow'), isFocused);
  const isWatching = useIsForeground() && isFocused && permission.status === 'granted';
  useEffect(() => (isWatching ? locationTracker.startWatching() : undefined), [isWatching, locationTracker]);
  return permission;
}

/** Like useLocationWatch, and asks for the permission if it is missing. */
export function LocationWatch() {
  const t = useTranslate();
  const { status, action } = useLocationWatch();
  if (status === null || status === 'granted') return null;
  return (
    <Banner
      tone={status === 'denied' ? 'warning' : 'info'}
      icon="map-marker-outline"
      message={t(`guard.location.${status}`)}
      action={action}
    />
  );
}
