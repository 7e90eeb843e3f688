import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { Text } from '../../ui/Text.tsx';
import { type DisplayedTask, TaskStatusChips } from './TaskStatusChips.tsx';

export function TaskCard({ task, subtitle }: { task: DisplayedTask; subtitle: string }) {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  return (
    <>
      <Text variant="strong">{task.title}</Text>
      <Text variant="caption">{subtitle}</Text>
      <TaskStatusChips task={task}>
        {task.status === 'assigned' && task.dueAt !== null && (
          <Text variant="caption">{t('tasks.dueAt', { time: formatDateTime(task.dueAt, task.timezone) })}</Text>
        )}
      </TaskStatusChips>
    </>
  );
}
