import { CheckpointSchema } from '@patrol/domain/schemas/checkpoints';
import { RouteSchema } from '@patrol/domain/schemas/routes';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useAllItems } from '../../queries/use-queries.ts';
import { ButtonRow } from '../../ui/Button.tsx';
import { LinkRow } from '../../ui/forms/LinkRow.tsx';
import { Column } from '../../ui/Layout.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { PrintLabelsButton } from './PrintLabelsButton.tsx';

export function SiteLinks({ siteId }: { siteId: string }) {
  const t = useTranslate();
  const { data: checkpoints } = useAllItems('/checkpoints', CheckpointSchema, { siteId });
  const { data: routes } = useAllItems('/routes', RouteSchema, { siteId });
  return (
    <Panel isFlush>
      <LinkRow
        icon="map-marker-outline"
        title={checkpoints ? t('records.checkpoint.count', { count: checkpoints.length }) : t('navigation.checkpoints')}
        url={`/checkpoints?siteId=${siteId}`}
      />
      <LinkRow
        icon="map-marker-path"
        title={routes ? t('records.route.count', { count: routes.length }) : t('navigation.routes')}
        url={`/routes?siteId=${siteId}`}
      />
      {checkpoints?.some(({ qrValue }) => qrValue !== null) && (
        <Column padding="lg">
          <ButtonRow>
            <PrintLabelsButton siteId={siteId} />
          </ButtonRow>
        </Column>
      )}
    </Panel>
  );
}
