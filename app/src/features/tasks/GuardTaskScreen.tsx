import { useLocalSearchParams } from 'expo-router';
import { useTranslate } from '../../i18n/use-translate.ts';
import { photoUploadTable } from '../../sync/photo-uploads.ts';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { ScreenBody, useScreenTitle } from '../../ui/Screen.tsx';
import { EmptyState } from '../../ui/States.tsx';
import { useLocalRows } from '../outbox/use-guard-client.ts';
import { LocalPhotos } from '../photos/LocalPhotos.tsx';
import { OpenTaskForm } from './OpenTaskForm.tsx';
import { TaskDescription } from './TaskDescription.tsx';
import { TaskResultPanel } from './TaskResultPanel.tsx';
import { useLocalTasks } from './use-local-tasks.ts';

/** The phone keeps a photo only until the server has it. */
function ResultPhoto({ photoKey }: { photoKey: string }) {
  const t = useTranslate();
  const upload = useLocalRows(photoUploadTable).find(({ mediaKey }) => mediaKey === photoKey);
  return (
    <DetailRow label={t('media.photo')}>
      {upload ? <LocalPhotos photoIds={[upload.photoId]} /> : t('tasks.photoSent')}
    </DetailRow>
  );
}

export function GuardTaskScreen() {
  const t = useTranslate();
  const { id: taskId } = useLocalSearchParams<{ id: string }>();
  const task = useLocalTasks().find(({ id }) => id === taskId);
  useScreenTitle(t('tasks.task'));

  if (task === undefined) {
    return (
      <ScreenBody>
        <EmptyState icon="clipboard-off-outline" title={t('tasks.missing')} hint={t('tasks.missingHint')} />
      </ScreenBody>
    );
  }
  if (task.status === 'assigned') return <OpenTaskForm key={task.id} task={task} />;
  return (
    <ScreenBody>
      <TaskDescription task={task} />
      <TaskResultPanel task={task}>
        {task.photoKey !== null && <ResultPhoto photoKey={task.photoKey} />}
      </TaskResultPanel>
    </ScreenBody>
  );
}
