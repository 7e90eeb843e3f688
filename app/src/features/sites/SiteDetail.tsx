import { formatTimeZone } from '@patrol/domain/locales/format';
import { AssetSchema } from '@patrol/domain/schemas/assets';
import { type Checkpoint, CheckpointSchema } from '@patrol/domain/schemas/checkpoints';
import { ClientSchema } from '@patrol/domain/schemas/clients';
import { RouteSchema } from '@patrol/domain/schemas/routes';
import type { Site } from '@patrol/domain/schemas/sites';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useAllItems, useApiQuery } from '../../queries/use-queries.ts';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { Column } from '../../ui/Layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { ScreenBody } from '../../ui/Screen.tsx';
import { StatusChip } from '../../ui/StatusChip.tsx';
import { Text } from '../../ui/Text.tsx';
import { useIsModuleEnabled } from '../auth/use-session.ts';
import { MarkerMap } from '../map/MarkerMap.tsx';
import { describeRouteTiming } from '../routes/describe-route.ts';
import { SiteContactsPanel } from '../safety/ContactsPanel.tsx';
import { InstructionConfirmations } from '../safety/InstructionConfirmations.tsx';
import { getSiteMarkers } from './site-markers.ts';

function SiteRoutes({ siteId, checkpoints }: { siteId: string; checkpoints: Checkpoint[] }) {
  const t = useTranslate();
  const { data: routes = [] } = useAllItems('/routes', RouteSchema, { siteId });
  const namesById = new Map(checkpoints.map(({ id, name }) => [id, name]));
  if (routes.length === 0) return null;
  return (
    <Panel title={t('navigation.routes')} isFlush>
      {routes.map((route) => (
        <ListRow key={route.id} icon="map-marker-path" title={route.name} subtitle={describeRouteTiming(t, route)}>
          <Text>{route.checkpointIds.map((id) => namesById.get(id)).join(' → ')}</Text>
        </ListRow>
      ))}
    </Panel>
  );
}

function SiteAssets({ siteId }: { siteId: string }) {
  const t = useTranslate();
  const { data: assets = [] } = useAllItems('/assets', AssetSchema, { siteId });
  if (assets.length === 0) return null;
  return (
    <Panel title={t('navigation.assets')} isFlush>
      {assets.map(({ id, name, serial, condition }) => (
        <ListRow
          key={id}
          icon="toolbox-outline"
          title={name}
          subtitle={[serial, condition].filter(Boolean).join(' · ')}
        />
      ))}
    </Panel>
  );
}

/** What a supervisor reads about a site. */
export function SiteDetail({ site }: { site: Site }) {
  const t = useTranslate();
  const hasAssets = useIsModuleEnabled('assets');
  const { data: checkpoints = [] } = useAllItems('/checkpoints', CheckpointSchema, { siteId: site.id });
  const { data: client } = useApiQuery(site.clientId && `/clients/${site.clientId}`, ClientSchema);
  return (
    <ScreenBody>
      <Text variant="title" role="heading" aria-level={2}>
        {site.name}
      </Text>
      {site.archived && <StatusChip icon="archive-outline" tone="warning" label={t('records.archived')} />}
      <Panel>
        <Column gap="xs">
          <DetailRow label={t('common.client')}>{client?.name}</DetailRow>
          <DetailRow label={t('records.timezone')}>{formatTimeZone(site.timezone)}</DetailRow>
          <DetailRow label={t('records.site.contractTarget')}>{site.contractTargetPercent?.toString()}</DetailRow>
          <DetailRow label={t('records.site.welfareInterval')}>{site.welfareCheckMinutes?.toString()}</DetailRow>
          <DetailRow label={t('records.site.allowManualPass')}>
            {t(site.allowManualPass ? 'common.yes' : 'common.no')}
          </DetailRow>
        </Column>
      </Panel>
      <SiteContactsPanel site={site} />
      {site.instructions !== '' && (
        <Panel title={t('records.site.instructions')}>
          <Text>{site.instructions}</Text>
        </Panel>
      )}
      <InstructionConfirmations siteId={site.id} />
      <MarkerMap markers={getSiteMarkers(site, checkpoints)} />
      <SiteRoutes siteId={site.id} checkpoints={checkpoints} />
      {hasAssets && <SiteAssets siteId={site.id} />}
    </ScreenBody>
  );
}
