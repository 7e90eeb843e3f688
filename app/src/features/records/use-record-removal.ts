import { useState } from 'react';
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
}

/** Delete, archive and restore, with their confirmations. */
export function useRecordRemoval(form: RemovableRecordForm, name: string) {
  const t = useTranslate();
  const showToast = useToast();
  const requestConfirmation = useConfirm();
  const [isDeleted, setIsDeleted] = useState(false);

  async function confirmAndArchive(message: string): Promise<void> {
    const title = t('records.archiveTitle', { name });
    if (!(await requestConfirmation({ title, message, confirmLabel: t('records.archive') }))) return;
    await form.patchRecord({ archived: true });
    showToast(t('records.archiveDone'));
  }

  const [toggleArchived, isArchiving] = useAction(async () => {
    if (!form.record?.archived) return confirmAndArchive(t('records.archiveMessage'));
    await form.patchRecord({ archived: false });
    showToast(t('records.restoreDone'));
  });

  const confirmation = {
    title: t('records.deleteTitle', { name }),
    message: t('records.deleteMessage'),
    confirmLabel: t('records.confirmDelete'),
    isDestructive: true,
  };
  const [deleteRecord, isDeleting] = useConfirmedAction(confirmation, async () => {
    try {
      await form.deleteRecord();
    } catch (error) {
      if (getErrorCode(error) !== 'record_in_use' || form.record?.archived) throw error;
      return confirmAndArchive(`${t('errors.record_in_use')} ${t('records.archiveMessage')}`);
    }
    setIsDeleted(true);
    showToast(t('records.deleteDone'));
    form.closeRecord();
  });

  // The router closes the form only after the action has ended.
  return { toggleArchived, isArchiving, deleteRecord, isDeleting: isDeleting || isDeleted };
}
