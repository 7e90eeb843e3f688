import { describeErrorCode } from '@patrol/domain/locales/describe';
import { buildTaskPhotoKey } from '@patrol/domain/rules/media-keys';
import type { Task } from '@patrol/domain/schemas/tasks';
import { useAdapters } from '../../adapters/adapters.ts';
import { getErrorCode } from '../../app-error.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import type { LocalStore } from '../../store/local-store.ts';
import { outboxTable, selectOperations } from '../../sync/outbox.ts';
import { buildUploadChange, deletePhotos } from '../../sync/photo-uploads.ts';
import { navigateBack } from '../../ui/record-navigation.ts';
import { useToast } from '../../ui/ToastProvider.tsx';
import { useGuardClient } from '../outbox/use-guard-client.ts';
import { useActiveShift } from '../patrol/use-local-shifts.ts';
import { type TaskDraft, taskDraftTable } from './use-local-tasks.ts';

type DraftValues = Omit<TaskDraft, 'task'>;

function hasResultOperation(store: LocalStore, taskId: string): boolean {
  const entries = store.getRows(outboxTable);
  const results = [...selectOperations(entries, 'completeTask'), ...selectOperations(entries, 'declineTask')];
  return results.some(({ payload }) => payload.taskId === taskId);
}

/** What a guard can do with an open task. Each action that finishes it also closes its screen. */
export function useTaskActions(task: Task) {
  const t = useTranslate();
  const showToast = useToast();
  const { clock, generateId, photoStorage } = useAdapters();
  const { store, enqueueFieldAction } = useGuardClient();
  const target = { taskId: task.id, taskVersion: task.version, shiftId: useActiveShift()?.id ?? null };

  function getDraft(): DraftValues {
    const { note = '', photoIds = [] } = store.getRow(taskDraftTable, task.id) ?? {};
    return { note, photoIds };
  }

  function saveDraft(values: DraftValues): void {
    store
      .commitChanges(() => {
        // A keyboard can deliver an autocorrection after the submit. Its draft would later list the task as open again.
        if (hasResultOperation(store, task.id)) return [];
        const hasContent = values.note !== '' || values.photoIds.length > 0;
        return [hasContent ? taskDraftTable.putRow(task.id, { ...values, task }) : taskDraftTable.deleteRow(task.id)];
      })
      .catch((error) => showToast(describeErrorCode(t, getErrorCode(error)), 'danger'));
  }

  async function discardDraft(): Promise<void> {
    await deletePhotos(store, photoStorage, getDraft().photoIds, [taskDraftTable.deleteRow(task.id)]);
    navigateBack('/guard/tasks');
  }

  async function completeTask({ note, photoIds }: DraftValues): Promise<void> {
    const operationId = generateId();
    const mediaKey = buildTaskPhotoKey(task.orgId, task.id);
    const uploads = photoIds.map((photoId) => buildUploadChange({ photoId, mediaKey, operationId }));
    await enqueueFieldAction(
      'completeTask',
      { ...target, occurredAt: clock.getNow(), note, photoKey: uploads.length > 0 ? mediaKey : null },
      { id: operationId, otherChanges: [...uploads, taskDraftTable.deleteRow(task.id)] },
    );
    showToast(t('tasks.markedDone'));
    navigateBack('/guard/tasks');
  }

  async function declineTask({ reason }: { reason: string }): Promise<void> {
    const { photoIds } = getDraft();
    await enqueueFieldAction(
      'declineTask',
      { ...target, occurredAt: clock.getNow(), reason },
      { otherChanges: [taskDraftTable.deleteRow(task.id)] },
    );
    showToast(t('tasks.markedDeclined'));
    navigateBack('/guard/tasks');
    await deletePhotos(store, photoStorage, photoIds);
  }

  return { getDraft, saveDraft, discardDraft, completeTask, declineTask };
}
