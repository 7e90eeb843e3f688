import { describeErrorCode } from '@patrol/domain/locales/describe';
import { useAdapters } from '../../adapters/adapters.ts';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { type OutboxEntry, outboxTable, retryEntry, sortByCapture } from '../../sync/outbox.ts';
import { removeRejectedEntry } from '../../sync/photo-uploads.ts';
import { Button } from '../../ui/Button.tsx';
import { useConfirm } from '../../ui/ConfirmProvider.tsx';
import { Row } from '../../ui/Layout.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { EmptyState } from '../../ui/States.tsx';
import { Text } from '../../ui/Text.tsx';
import { useAction } from '../../ui/use-action.ts';
import { RejectedPhotos } from '../photos/RejectedPhotos.tsx';
import { useCacheSection, useGuardClient, useLocalRows } from './use-guard-client.ts';
import { useRejectedCount } from './use-outbox.ts';

function RejectedEntryPanel({ entry }: { entry: OutboxEntry }) {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  const requestConfirmation = useConfirm();
  const { photoStorage } = useAdapters();
  const { store, syncNow } = useGuardClient();
  const checkpoint = useCacheSection('checkpoints').find(
    ({ id }) => entry.type === 'createPass' && id === entry.payload.checkpointId,
  );

  const [sendAgain] = useAction(() => retryEntry(store, entry).then(syncNow));
  const [removeEntry] = useAction(async () => {
    const question = {
      title: t('guard.rejected.removeTitle'),
      message: t('guard.rejected.removeMessage'),
      confirmLabel: t('common.remove'),
    };
    if (await requestConfirmation({ ...question, isDestructive: true })) {
      await removeRejectedEntry(store, photoStorage, entry.id);
    }
  });

  return (
    <Panel title={t(`operations.${entry.type}`)}>
      {checkpoint && <Text variant="strong">{checkpoint.name}</Text>}
      <Text variant="readout">{formatDateTime(entry.capturedAt)}</Text>
      <Text color="danger">{describeErrorCode(t, entry.errorCode ?? '')}</Text>
      <Row wrap justify="flex-end">
        <Button label={t('common.remove')} onPress={removeEntry} />
        <Button label={t('guard.rejected.sendAgain')} icon="refresh" onPress={sendAgain} />
      </Row>
    </Panel>
  );
}

export function RejectedOperationsScreen() {
  const t = useTranslate();
  const entries = sortByCapture(useLocalRows(outboxTable).filter(({ state }) => state === 'rejected'));
  return (
    <Screen title={t('guard.rejected.title')}>
      {useRejectedCount() === 0 ? (
        <EmptyState icon="check-circle-outline" title={t('guard.rejected.empty')} />
      ) : (
        <Text color="muted">{t('guard.rejected.explanation')}</Text>
      )}
      {entries.map((entry) => (
        <RejectedEntryPanel key={entry.id} entry={entry} />
      ))}
      <RejectedPhotos />
    </Screen>
  );
}
