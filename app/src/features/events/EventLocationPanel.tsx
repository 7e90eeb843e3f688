import { hasCoordinates } from '@patrol/domain/rules/distance';
import type { EventDetail } from '@patrol/domain/schemas/events';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { LocationPanel, type LocationMarker } from '../map/LocationPanel.tsx';
import { EVENT_TYPE_ICONS } from './appearances.ts';

/** Where the event was reported, and where its visitor was checked out. */
export function EventLocationPanel({ event }: { event: EventDetail }) {
  const t = useTranslate();
  const { formatTime } = useFormatter();
  const locations: LocationMarker[] = [];
  if (hasCoordinates(event)) {
    const labelKey = event.type === 'visit' ? 'events.location.checkIn' : 'events.location.report';
    locations.push({
      id: 'report',
      lat: event.lat,
      lng: event.lng,
      accuracyM: event.accuracyM,
      label: t(labelKey, { time: formatTime(event.createdAt, event.timezone) }),
      icon: EVENT_TYPE_ICONS[event.type],
      tone: event.isUrgent ? 'danger' : 'info',
    });
  }
  const checkOut = event.timeline.find(({ action }) => action === 'checkOut');
  if (checkOut !== undefined && hasCoordinates(checkOut)) {
    const label = t('events.location.checkOut', { time: formatTime(checkOut.at, event.timezone) });
    locations.push({ id: 'checkOut', lat: checkOut.lat, lng: checkOut.lng, accuracyM: null, label, icon: 'logout' });
  }
  return locations.length === 0 ? null : <LocationPanel locations={locations} />;
}
