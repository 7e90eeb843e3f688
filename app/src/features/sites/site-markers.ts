import { hasCoordinates } from '@patrol/domain/rules/distance';
import type { Checkpoint } from '@patrol/domain/schemas/checkpoints';
import type { Site } from '@patrol/domain/schemas/sites';
import type { Marker } from '../map/MarkerPin.tsx';

/** The checkpoints that have a position, or the site itself if none has. */
export function getSiteMarkers(site: Site, checkpoints: Checkpoint[]): Marker[] {
  const markers = checkpoints.filter(hasCoordinates).map(({ id, name, lat, lng }): Marker => ({
    id,
    label: name,
    lat,
    lng,
    icon: 'map-marker-outline',
    tone: 'muted',
  }));
  if (markers.length > 0) return markers;
  return [
    { id: site.id, label: site.name, lat: site.lat, lng: site.lng, icon: 'office-building-outline', tone: 'muted' },
  ];
}
