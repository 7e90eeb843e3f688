import { router } from 'expo-router';
import { useTranslate } from '../../i18n/use-translate.ts';
import { ListRow } from '../../ui/ListRow.tsx';
import { StatusChip } from '../../ui/StatusChip.tsx';
import { Text } from '../../ui/Text.tsx';
import { type Briefing, hasInstructions } from './use-briefing.ts';

export function BriefingRows({ briefing: { site, handovers, needsConfirmation } }: { briefing: Briefing }) {
  const t = useTranslate();
  const openBriefing = () => router.navigate({ pathname: '/guard/briefing', params: { siteId: site.id } });
  return (
    <>
      {handovers.map(({ shiftId, guardName, note }) => (
        <ListRow
          key={shiftId}
          icon="swap-horizontal"
          title={t('safety.briefing.handover', { name: guardName })}
          onPress={openBriefing}
        >
          <Text variant="caption" numberOfLines={2}>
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
    </>
  );
}
