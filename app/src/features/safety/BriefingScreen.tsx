import type { Site } from '@patrol/domain/schemas/sites';
import { useLocalSearchParams } from 'expo-router';
import { useAdapters } from '../../adapters/adapters.ts';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { navigateBack } from '../../ui/record-navigation.ts';
import { Screen } from '../../ui/Screen.tsx';
import { EmptyState } from '../../ui/States.tsx';
import { Text } from '../../ui/Text.tsx';
import { useToast } from '../../ui/ToastProvider.tsx';
import { useAction } from '../../ui/use-action.ts';
import { useGuardClient } from '../outbox/use-guard-client.ts';
import { SiteContactsPanel } from './ContactsPanel.tsx';
import { useBriefing } from './use-briefing.ts';

function ConfirmButton({ site: { id: siteId, instructionsVersion } }: { site: Site }) {
  const t = useTranslate();
  const showToast = useToast();
  const { clock } = useAdapters();
  const { enqueueOperation } = useGuardClient();
  const [confirmInstructions, isBusy] = useAction(async () => {
    await enqueueOperation('confirmInstructions', { siteId, instructionsVersion, occurredAt: clock.getNow() });
    showToast(t('safety.briefing.confirmed'));
    navigateBack('/guard');
  });
  return (
    <Button
      variant="primary"
      isLarge
      icon="check"
      label={t('safety.briefing.confirm')}
      isBusy={isBusy}
      onPress={confirmInstructions}
    />
  );
}

export function BriefingScreen() {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  const briefing = useBriefing(useLocalSearchParams<{ siteId?: string }>().siteId);
  const title = t('safety.briefing.title');
  if (briefing === null) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="clipboard-text-outline"
          title={t('safety.briefing.none')}
          hint={t('safety.briefing.noneHint')}
        />
      </Screen>
    );
  }

  const { site, handovers, needsConfirmation } = briefing;
  return (
    <Screen title={title} footer={needsConfirmation && <ConfirmButton site={site} />}>
      <Text variant="title">{site.name}</Text>
      {handovers.map(({ shiftId, guardName, endedAt, note }) => (
        <Panel key={shiftId} title={t('safety.briefing.handover', { name: guardName })}>
          <Text selectable>{note}</Text>
          <Text variant="caption">{formatDateTime(endedAt, site.timezone)}</Text>
        </Panel>
      ))}
      {site.instructions !== '' && (
        <Panel title={t('safety.briefing.instructions')}>
          <Text selectable>{site.instructions}</Text>
        </Panel>
      )}
      <SiteContactsPanel site={site} />
    </Screen>
  );
}
