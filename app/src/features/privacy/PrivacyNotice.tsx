import { useState } from 'react';
import { useTranslate } from '../../i18n/use-translate.ts';
import { defineTable } from '../../store/local-store.ts';
import { Button } from '../../ui/Button.tsx';
import { Dialog } from '../../ui/Dialog.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { Text } from '../../ui/Text.tsx';
import { useAction } from '../../ui/use-action.ts';
import { useProfile } from '../auth/use-session.ts';
import { useGuardClient, useLocalRows } from '../outbox/use-guard-client.ts';

/** Has a row once this guard has dismissed the notice on this phone. */
const dismissalTable = defineTable<true>('privacyNoticeDismissal');

function RecordedDataText() {
  const t = useTranslate();
  const { organisation } = useProfile();
  return (
    <>
      <Text>{t('privacy.notice.records')}</Text>
      <Text>{t('privacy.notice.location')}</Text>
      <Text>{t('privacy.notice.readers', { organisation: organisation.name })}</Text>
    </>
  );
}

export function RecordedDataPanel() {
  const t = useTranslate();
  return (
    <Panel title={t('privacy.notice.title')}>
      <RecordedDataText />
    </Panel>
  );
}

/** A row that stays until the guard has read the notice, so that it never stands between them and their shift. */
export function PrivacyNotice() {
  const t = useTranslate();
  const { store } = useGuardClient();
  const isDismissed = useLocalRows(dismissalTable).length > 0;
  const [isOpen, setIsOpen] = useState(false);
  const [dismissNotice] = useAction(() => {
    setIsOpen(false);
    return store.commitChanges(() => [dismissalTable.putRow('dismissed', true)]);
  });
  const title = t('privacy.notice.title');
  if (isDismissed) return null;
  return (
    <Panel tone="info" isFlush>
      <ListRow icon="shield-lock-outline" tone="info" title={title} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog
          title={title}
          onClose={() => setIsOpen(false)}
          actions={<Button variant="primary" label={t('privacy.notice.dismiss')} onPress={dismissNotice} />}
        >
          <RecordedDataText />
        </Dialog>
      )}
    </Panel>
  );
}
