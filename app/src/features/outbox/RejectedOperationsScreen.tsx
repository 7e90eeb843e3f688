import { useAdapters } from '../../adapters/adapters.ts';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { type OutboxEntry, retryEntry } from '../../sync/outbox.ts';
import { removeRejectedEntry } from '../../sync/photo-uploads.ts';
import { Screen } from '../../ui/Screen.tsx';
import { EmptyState } from '../../ui/States.tsx';
import { Text } from '../../ui/Text.tsx';
import { useConfirmedAction } from '../../ui/use-confirmed-action.ts';
import { RejectedPhotos } from '../photos/RejectedPhotos.tsx';
import { RejectionPanel } from './RejectionPanel.tsx';
import { useCacheSection, useGuardClient } from './use-guard-client.ts';
import { useRejectedCount, useRejectedEntries } from './use-outbox.ts';

/** The text that the guard entered with the operation, if any. */
function getEnteredText({ payload }: OutboxEntry): string | null {
  if ('text' in payload) return payload.text;
  if ('body' in payload) return payload.body;
  if ('note' in payload) return payload.note;
  if ('handoverNote' in payload) return payload.handoverNote;
  return 'reason' in payload ? payload.reason : null;
}

function RejectedEntryPanel({ entry }: { entry: OutboxEntry }) {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  const { photoStorage } = useAdapters();
  const { store } = useGuardClient();
  const shift = useCacheSection('shifts').find(({ id }) => 'shiftId' in entry.payload && id === entry.payload.shiftId);
  const checkpoint = useCacheSection('checkpoints').find(
    ({ id }) => entry.type === 'createPass' && id === entry.payload.checkpointId,
  );
  const enteredText = getEnteredText(entry);

  const confirmation = {
    title: t('guard.rejected.removeTitle'),
    message: t('guard.rejected.removeMessage'),
    confirmLabel: t('guard.rejected.removeConfirm'),
    isDestructive: true,
  };
  const [removeEntry] = useConfirmedAction(confirmation, () => removeRejectedEntry(store, photoStorage, entry.id));

  return (
    <RejectionPanel
      title={t(`operations.${entry.type}`)}
      errorCode={entry.errorCode}
      onRetry={() => retryEntry(store, entry)}
      onRemove={removeEntry}
    >
      {checkpoint && <Text variant="strong">{checkpoint.name}</Text>}
      {enteredText ? <Text selectable>{enteredText}</Text> : null}
      <Text variant="readout" color="muted">
        {formatDateTime(entry.capturedAt, shift?.timezone)}
      </Text>
    </RejectionPanel>
  );
}

export function RejectedOperationsScreen() {
  const t = useTranslate();
  const entries = useRejectedEntries();
  const rejectedCount = useRejectedCount();
  return (
    <Screen title={t('guard.rejected.title')}>
      {rejectedCount === 0 && <EmptyState icon="check-circle-outline" title={t('guard.rejected.empty')} />}
      {entries.length > 0 && <Text color="muted">{t('guard.rejected.explanation')}</Text>}
      {entries.map((entry) => (
        <RejectedEntryPanel key={entry.id} entry={entry} />
      ))}
      <RejectedPhotos />
    </Screen>
  );
}
