import type { Shift } from '@patrol/domain/schemas/shifts';
import { router } from 'expo-router';
import { useTranslate } from '../../i18n/use-translate.ts';
import { ListRow } from '../../ui/ListRow.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { StatusChip } from '../../ui/StatusChip.tsx';
import { Text } from '../../ui/Text.tsx';
import { hasInstructions, useBriefing } from './use-briefing.ts';

export function SiteBriefing({ shift: { siteId } }: { shift: Shift }) {
  const t = useTranslate();
  const briefing = useBriefing(siteId);
  if (briefing === null) return null;
  const { site, handovers, needsConfirmation } = briefing;
  const openBriefing = () => router.push({ pathname: '/guard/briefing', params: { siteId } });
  return (
    <Panel isFlush>
      {handovers.map(({ shiftId, guardName, note }) => (
        <ListRow
          key={shiftId}
          icon="swap-horizontal"
          title={t('safety.briefing.handover', { name: guardName })}
          onPress={openBriefing}
        >
          <Text color="muted" numberOfLines={2}>
            {note}
          </Text>
        </ListRow>
      ))}
      {(hasInstructions(site) || site.emergencyPhone !== null) && (
        <ListRow
          icon="clipboard-text-outline"
          title={t('safety.briefing.instructionsAndContacts')}
          onPress={openBriefing}
        >
          {needsConfirmation && (
            <StatusChip tone="warning" icon="alert-circle-outline" label={t('safety.briefing.unconfirmed')} />
          )}
        </ListRow>
      )}
    </Panel>
  );
}
