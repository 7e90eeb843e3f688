import { useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/Banner.tsx';
import type { LocationPermission } from './use-location-watch.ts';

/** Asks for the permission that useLocationWatch returned. It renders nothing once that is granted. */
export function LocationPrompt({ permission: { status, action } }: { permission: LocationPermission }) {
  const t = useTranslate();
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
