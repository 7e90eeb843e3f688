import type { Checkpoint } from '@patrol/domain/schemas/checkpoints';
import { RouteSchema } from '@patrol/domain/schemas/routes';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useAllItems } from '../../queries/use-queries.ts';
import { Banner } from '../../ui/Banner.tsx';
import { LinkRow } from '../../ui/forms/LinkRow.tsx';
import { Panel } from '../../ui/Panel.tsx';

export function CheckpointRoutes({ checkpoint }: { checkpoint: Checkpoint }) {
  const t = useTranslate();
  const { data: siteRoutes } = useAllItems('/routes', RouteSchema, { siteId: checkpoint.siteId });
  if (siteRoutes === undefined) return null;
  const routes = siteRoutes.filter(({ checkpointIds }) => checkpointIds.includes(checkpoint.id));
  if (routes.length === 0) return <Banner tone="muted" message={t('records.checkpoint.onNoRoute')} />;
  return (
    <Panel title={t('records.checkpoint.onRoutes')} isFlush>
      {routes.map(({ id, name }) => (
        <LinkRow key={id} icon="map-marker-path" title={name} url={`/routes/${id}`} />
      ))}
    </Panel>
  );
}
