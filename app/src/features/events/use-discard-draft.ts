import { useAdapters } from '../../adapters/adapters.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { deletePhotos } from '../../sync/photo-uploads.ts';
import { useConfirmedAction } from '../../ui/use-confirmed-action.ts';
import { useGuardClient } from '../outbox/use-guard-client.ts';
import { draftTable } from './drafts.ts';

/** Returns an action that deletes the draft and its photos after a confirmation. */
export function useDiscardDraft(draftId: string, onDiscard?: () => void): () => Promise<void> {
  const t = useTranslate();
  const { photoStorage } = useAdapters();
  const { store } = useGuardClient();
  const confirmation = {
    title: t('events.draft.discardTitle'),
    message: t('events.draft.discardMessage'),
    confirmLabel: t('common.discard'),
    isDestructive: true,
  };
  const [discardDraft] = useConfirmedAction(confirmation, async () => {
    // Read only now: if a submit has completed meanwhile, the photos belong to its uploads.
    const draft = store.getRow(draftTable, draftId);
    if (draft === undefined) return;
    await deletePhotos(store, photoStorage, draft.values.photoIds, [draftTable.deleteRow(draftId)]);
    onDiscard?.();
  });
  return discardDraft;
}
