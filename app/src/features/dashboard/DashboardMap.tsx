import { describeAge } from '@patrol/domain/locales/describe';
import { getMinutesBetween, type Instant } from '@patrol/domain/rules/time';
import { type Dashboard, SITE_STATES } from '@patrol/domain/schemas/dashboard';
import { router } from 'expo-router';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Row } from '../../ui/Layout.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { type StatusAppearance, StatusChip } from '../../ui/StatusChip.tsx';
import { Text } from '../../ui/Text.tsx';
import { MarkerMap } from '../map/MarkerMap.tsx';
import type { Marker } from '../map/MarkerPin.tsx';
import { ATTENTION_APPEARANCES, SITE_APPEARANCES } from './appearances.ts';

const MAP_HEIGHT = 380;
const GUARD_APPEARANCE: StatusAppearance = { icon: 'walk', tone: 'info' };

export function DashboardMap({ dashboard: { sites, liveShifts }, now }: { dashboard: Dashboard; now: Instant }) {
  const t = useTranslate();
  const siteMarkers = sites.items.map<Marker>(({ id, name, lat, lng, state }) => {
    return { id, lat, lng, label: name, ...SITE_APPEARANCES[state], onPress: () => router.push(`/sites/${id}`) };
  });
  const guardMarkers = liveShifts.items.flatMap<Marker>((shift) => {
    const { id, lastLat: lat, lastLng: lng, lastPositionAt, attentionReason } = shift;
    if (lat === null || lng === null || lastPositionAt === null) return [];
    const label = `${shift.guardName} · ${describeAge(t, getMinutesBetween(lastPositionAt, now))}`;
    const appearance = attentionReason === null ? GUARD_APPEARANCE : ATTENTION_APPEARANCES[attentionReason];
    return { id, lat, lng, label, ...appearance, onPress: () => router.push(`/shifts/${id}`) };
  });
  const isCapped = [sites, liveShifts].some(({ items, totalCount }) => items.length < totalCount);

  if (siteMarkers.length === 0) return null;
  return (
    <Panel title={t('dashboard.mapTitle')} isFlush>
      <MarkerMap markers={[...siteMarkers, ...guardMarkers]} height={MAP_HEIGHT} />
      <Row wrap padding="md">
        {SITE_STATES.map((state) => (
          <StatusChip key={state} {...SITE_APPEARANCES[state]} label={t(`dashboard.siteState.${state}`)} />
        ))}
        {isCapped && <Text variant="caption">{t('dashboard.mapCapped')}</Text>}
      </Row>
    </Panel>
  );
}
