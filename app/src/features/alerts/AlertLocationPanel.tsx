import { hasCoordinates } from '@patrol/domain/rules/distance';
import type { AlertDetail } from '@patrol/domain/schemas/alerts';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/Banner.tsx';
import { LocationPanel, type LocationMarker } from '../map/LocationPanel.tsx';
import { ALERT_TYPE_APPEARANCES } from './appearances.ts';

/** Each SOS, and the guard's last known location unless that is one of them. */
export function AlertLocationPanel({ alert }: { alert: AlertDetail }) {
  const t = useTranslate();
  const { formatTime } = useFormatter();
  const locations: LocationMarker[] = alert.sosSignals.filter(hasCoordinates).map((signal) => ({
    ...signal,
    ...ALERT_TYPE_APPEARANCES.sos,
    label: t('safety.alerts.sosLocation', { time: formatTime(signal.occurredAt, alert.timezone) }),
  }));
  const lastLocation = { lat: alert.lastLat, lng: alert.lastLng };
  const isListed = locations.some(({ lat, lng }) => lat === lastLocation.lat && lng === lastLocation.lng);
  if (!isListed && alert.lastPositionAt !== null && hasCoordinates(lastLocation)) {
    const label = t('safety.alerts.lastLocation', { time: formatTime(alert.lastPositionAt, alert.timezone) });
    locations.push({ ...lastLocation, id: 'last', accuracyM: null, label, icon: 'walk' });
  }

  if (locations.length === 0) {
    return <Banner tone="muted" icon="map-marker-off-outline" message={t('safety.alerts.noLocation')} />;
  }
  return <LocationPanel locations={locations} />;
}
