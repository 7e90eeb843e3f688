import { formatCoordinates } from '@patrol/domain/locales/format';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Column } from '../../ui/Layout.tsx';
import { RowFrame } from '../../ui/ListRow.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { Text } from '../../ui/Text.tsx';
import { MarkerMap } from './MarkerMap.tsx';
import type { Marker } from './MarkerPin.tsx';

export interface LocationMarker extends Marker {
  accuracyM: number | null;
}

const MAP_HEIGHT = 220;

/** The coordinates are spelled out, so that they can be read to the emergency services. */
export function LocationPanel({ locations }: { locations: LocationMarker[] }) {
  const t = useTranslate();
  return (
    <Panel title={t('map.location')} isFlush>
      <MarkerMap markers={locations} height={MAP_HEIGHT} />
      {locations.map(({ id, label, lat, lng, accuracyM }) => (
        <RowFrame key={id}>
          <Column fill gap="none">
            <Text variant="readout" selectable>
              {formatCoordinates({ lat, lng })}
            </Text>
            <Text variant="caption">
              {accuracyM === null ? label : t('map.labelWithAccuracy', { label, accuracy: Math.ceil(accuracyM) })}
            </Text>
          </Column>
        </RowFrame>
      ))}
    </Panel>
  );
}
