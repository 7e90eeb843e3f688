import type { PropsWithChildren } from 'react';
import { useTranslate } from '../../i18n/use-translate.ts';
import { defineTable } from '../../store/local-store.ts';
import { Button } from '../../ui/Button.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { Text } from '../../ui/Text.tsx';
import { useAction } from '../../ui/use-action.ts';
import { useProfile } from '../auth/use-session.ts';
import { useGuardClient, useLocalRows } from '../outbox/use-guard-client.ts';

/** Has a row once this guard has dismissed the notice on this phone. */
const dismissalTable = defineTable<true>('privacyNoticeDismissal');

export function RecordedDataPanel({ children }: PropsWithChildren) {
  const t = useTranslate();
  const { organisation } = useProfile();
  return (
    <Panel title={t('privacy.notice.title')}>
      <Text>{t('privacy.notice.records')}</Text>
      <Text>{t('privacy.notice.location')}</Text>
      <Text>{t('privacy.notice.readers', { organisation: organisation.name })}</Text>
      {children}
    </Panel>
  );
}

/** A panel and not a dialog, so that it never stands between a guard and their shift. */
export function PrivacyNotice() {
  const t = useTranslate();
  const { store } = useGuardClient();
  const isDismissed = useLocalRows(dismissalTable).length > 0;
  const [dismissNotice] = useAction(() => store.commitChanges(() => [dismissalTable.putRow('dismissed', true)]));
  if (isDismissed) return null;
  return (
    <RecordedDataPanel>
      <Button label={t('privacy.notice.dismiss')} onPress={dismissNotice} />
    </RecordedDataPanel>
  );
}
