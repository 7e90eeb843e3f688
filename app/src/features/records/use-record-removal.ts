import { getErrorCode } from '../../app-error.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useConfirm } from '../../ui/ConfirmProvider.tsx';
import { useToast } from '../../ui/ToastProvider.tsx';
import { useAction } from '../../ui/use-action.ts';
import { useConfirmedAction } from '../../ui/use-confirmed-action.ts';
import type { StoredRecord } from './use-record-editor.ts';

export interface RemovableRecordForm {
  record: StoredRecord | undefined;
  patchRecord(values: { archived: boolean }): Promise<unknown>;
  deleteRecord(): Promise<unknown>;
  closeRecord(): void;
  closeDeletedRecord(): void;
}

/** Delete, archive and restore, with their confirmations. */
export function useRecordRemoval(form: RemovableRecordForm, name: string) {
  const t = useTranslate();
  const showToast = useToast();
  const requestConfirmation = useConfirm();

  async function setArchived(archived: boolean): Promise<void> {
    await form.patchRecord({ archived });
    showToast(t(archived ? 'records.archiveDone' : 'records.restoreDone'));
    if (archived) form.closeRecord();
  }

  const archiveConfirmation = {
    title: t('records.archiveTitle', { name }),
    message: t('records.archiveMessage'),
    confirmLabel: t('records.archive'),
  };
  const [archiveRecord, isArchiving] = useConfirmedAction(archiveConfirmation, () => setArchived(true));
  const [restoreRecord, isRestoring] = useAction(() => setArchived(false));

  async function offerArchiving(): Promise<void> {
    const message = `${t('errors.record_in_use')} ${archiveConfirmation.message}`;
    if (await requestConfirmation({ ...archiveConfirmation, message })) await setArchived(true);
  }

  const deleteConfirmation = {
    title: t('records.deleteTitle', { name }),
    message: t('records.deleteMessage'),
    confirmLabel: t('records.confirmDelete'),
    isDestructive: true,
  };
  const [deleteRecord, isDeleting] = useConfirmedAction(deleteConfirmation, async () => {
    try {
      await form.deleteRecord();
    } catch (error) {
      if (getErrorCode(error) !== 'record_in_use' || form.record?.archived) throw error;
      return offerArchiving();
    }
    showToast(t('records.deleteDone'));
    form.closeDeletedRecord();
  });

  return { archiveRecord, isArchiving, restoreRecord, isRestoring, deleteRecord, isDeleting };
}
