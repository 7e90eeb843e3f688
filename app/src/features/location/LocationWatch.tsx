import { useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/Banner.tsx';
import { useLocationWatch } from './use-location-watch.ts';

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
