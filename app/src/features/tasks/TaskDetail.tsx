import { hasCoordinates } from '@patrol/domain/rules/distance';
import type { Task } from '@patrol/domain/schemas/tasks';
import { useState } from 'react';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { useApi } from '../../queries/use-queries.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { DeleteButton } from '../../ui/DeleteButton.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { useDiscardConfirmation } from '../../ui/forms/UnsavedChangesProvider.tsx';
import { useRecordNavigation } from '../../ui/record-navigation.ts';
import { ScreenBody } from '../../ui/Screen.tsx';
import { useConfirmedAction } from '../../ui/use-confirmed-action.ts';
import { MarkerMap } from '../map/MarkerMap.tsx';
import { StoredPhotos } from '../photos/StoredPhotos.tsx';
import { TaskDescription } from './TaskDescription.tsx';
import { TaskForm } from './TaskForm.tsx';
import { TaskResultPanel } from './TaskResultPanel.tsx';

function DeleteTaskButton({ task }: { task: Task }) {
  const t = useTranslate();
  const api = useApi();
  const { closeRecord } = useRecordNavigation('/tasks');
  const confirmation = {
    title: t('tasks.deleteTitle'),
    message: t('tasks.deleteMessage', { title: task.title, name: task.assigneeName }),
    confirmLabel: t('tasks.deleteConfirm'),
    isDestructive: true,
  };
  const [deleteTask, isBusy] = useConfirmedAction(confirmation, async () => {
    await api.delete(`/tasks/${task.id}`);
    closeRecord();
  });
  return <DeleteButton isBusy={isBusy} onPress={deleteTask} />;
}

function ResultLocation({ task }: { task: Task }) {
  const t = useTranslate();
  if (!hasCoordinates(task)) return <DetailRow label={t('tasks.location')}>{t('tasks.noLocation')}</DetailRow>;
  return <MarkerMap height={200} markers={[{ id: task.id, label: task.assigneeName, lat: task.lat, lng: task.lng }]} />;
}

export function TaskDetail({ task }: { task: Task }) {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  const { openRecord } = useRecordNavigation('/tasks');
  const runAfterDiscard = useDiscardConfirmation();
  const [mode, setMode] = useState<'view' | 'edit' | 'copy'>('view');
  const cancelForm = () => runAfterDiscard(() => setMode('view'));

  if (mode === 'edit') return <TaskForm editedTask={task} onSaved={() => setMode('view')} onCancel={cancelForm} />;
  if (mode === 'copy') {
    const { siteId, title, detail } = task;
    return <TaskForm initialValues={{ siteId, title, detail }} onSaved={openRecord} onCancel={cancelForm} />;
  }
  return (
    <ScreenBody>
      <TaskDescription task={task}>
        <DetailRow label={t('common.guard')}>{task.assigneeName}</DetailRow>
        <DetailRow label={t('tasks.createdAt')}>{formatDateTime(task.createdAt, task.timezone)}</DetailRow>
      </TaskDescription>
      <TaskResultPanel task={task}>
        {task.isResultOutdated && <Banner tone="warning" message={t('tasks.outdatedResult')} />}
        {task.photoKey !== null && <StoredPhotos mediaKeys={[task.photoKey]} />}
        <ResultLocation task={task} />
      </TaskResultPanel>
      <ButtonRow>
        {task.status === 'assigned' && (
          <Button icon="pencil-outline" label={t('common.edit')} onPress={() => setMode('edit')} />
        )}
        <Button icon="content-copy" label={t('tasks.assignCopy')} onPress={() => setMode('copy')} />
        {task.status === 'assigned' && <DeleteTaskButton task={task} />}
      </ButtonRow>
    </ScreenBody>
  );
}
