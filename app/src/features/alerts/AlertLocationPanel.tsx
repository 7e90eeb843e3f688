import { formatCoordinates } from '@patrol/domain/locales/format';
import { hasCoordinates } from '@patrol/domain/rules/distance';
import type { AlertDetail } from '@patrol/domain/schemas/alerts';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { Column } from '../../ui/Layout.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { Text } from '../../ui/Text.tsx';
import { MarkerMap } from '../map/MarkerMap.tsx';
import type { Marker } from '../map/MarkerPin.tsx';
import { ALERT_TYPE_APPEARANCES } from './appearances.ts';

type Position = Marker & { accuracyM: number | null };

function usePositions(alert: AlertDetail): Position[] {
  const t = useTranslate();
  const { formatTime } = useFormatter();
  const positions: Position[] = alert.sosSignals.filter(hasCoordinates).map((signal) => ({
    ...signal,
    ...ALERT_TYPE_APPEARANCES.sos,
    label: t('safety.alerts.sosPosition', { time: formatTime(signal.occurredAt, alert.timezone) }),
  }));
  const lastPosition = { id: 'last', lat: alert.lastLat, lng: alert.lastLng, accuracyM: null };
  const isListed = positions.some(({ lat, lng }) => lat === lastPosition.lat && lng === lastPosition.lng);
  if (isListed || alert.lastPositionAt === null || !hasCoordinates(lastPosition)) return positions;
  const label = t('safety.alerts.lastPosition', { time: formatTime(alert.lastPositionAt, alert.timezone) });
  return [...positions, { ...lastPosition, label, icon: 'walk', tone: 'info' }];
}

/** The coordinates are spelled out, so that they can be read to the emergency services. */
export function AlertLocationPanel({ alert }: { alert: AlertDetail }) {
  const t = useTranslate();
  const positions = usePositions(alert);
  return (
    <Panel title={t('safety.alerts.location')}>
      {positions.length === 0 ? (
        <Text color="muted">{t('safety.alerts.noPosition')}</Text>
      ) : (
        <MarkerMap markers={positions} height={220} />
      )}
      {positions.map(({ id, label, lat, lng, accuracyM }) => (
        <Column key={id} gap="none">
          <Text variant="readout" selectable>
            {formatCoordinates({ lat, lng })}
          </Text>
          <Text variant="caption">
            {accuracyM === null
              ? label
              : `${label} · ${t('safety.alerts.accuracy', { accuracy: Math.ceil(accuracyM) })}`}
          </Text>
        </Column>
      ))}
    </Panel>
  );
}
