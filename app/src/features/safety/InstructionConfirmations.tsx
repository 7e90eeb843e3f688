import { type InstructionConfirmation, InstructionConfirmationSchema } from '@patrol/domain/schemas/safety';
import { type Site, SiteSchema } from '@patrol/domain/schemas/sites';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { useAllItems, useApiQuery } from '../../queries/use-queries.ts';
import { ListRow, RowFrame } from '../../ui/ListRow.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { QueryView } from '../../ui/States.tsx';
import { StatusChip } from '../../ui/StatusChip.tsx';
import { Text } from '../../ui/Text.tsx';
import { hasInstructions } from './use-briefing.ts';

const APPEARANCES = {
  current: { icon: 'check-circle', tone: 'success' },
  outdated: { icon: 'history', tone: 'warning' },
  missing: { icon: 'circle-outline', tone: 'warning' },
} as const;

function getConfirmationState({ confirmedVersion }: InstructionConfirmation, site: Site): keyof typeof APPEARANCES {
  if (confirmedVersion === null) return 'missing';
  return confirmedVersion === site.instructionsVersion ? 'current' : 'outdated';
}

function GuardRow({ guard, site }: { guard: InstructionConfirmation; site: Site }) {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  const state = getConfirmationState(guard, site);
  return (
    <ListRow
      title={guard.name}
      subtitle={guard.confirmedAt && formatDateTime(guard.confirmedAt, site.timezone)}
      trailing={<StatusChip {...APPEARANCES[state]} label={t(`safety.confirmations.${state}`)} />}
    />
  );
}

export function InstructionConfirmations({ siteId }: { siteId: string }) {
  const t = useTranslate();
  const { data: site } = useApiQuery(`/sites/${siteId}`, SiteSchema);
  const query = useAllItems(`/sites/${siteId}/instruction-confirmations`, InstructionConfirmationSchema);
  if (site === undefined || !hasInstructions(site)) return null;
  return (
    <Panel title={t('safety.confirmations.title')} isFlush>
      <QueryView query={query}>
        {(guards) => guards.map((guard) => <GuardRow key={guard.id} guard={guard} site={site} />)}
      </QueryView>
      {query.data?.length === 0 && (
        <RowFrame>
          <Text color="muted">{t('safety.confirmations.none')}</Text>
        </RowFrame>
      )}
    </Panel>
  );
}
