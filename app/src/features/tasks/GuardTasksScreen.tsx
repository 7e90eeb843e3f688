import { router } from 'expo-router';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Column } from '../../ui/Layout.tsx';
import { RowFrame } from '../../ui/ListRow.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { EmptyState } from '../../ui/States.tsx';
import { TaskCard } from './TaskCard.tsx';
import { type LocalTask, useLocalTasks } from './use-local-tasks.ts';

function TaskGroup({ title, tasks }: { title: string; tasks: LocalTask[] }) {
  if (tasks.length === 0) return null;
  return (
    <Panel title={title} isFlush>
      {tasks.map((task) => (
        <RowFrame key={task.id} onPress={() => router.navigate(`/guard/tasks/${task.id}`)}>
          <Column fill gap="xs">
            <TaskCard task={task} subtitle={task.siteName} />
          </Column>
          <Icon name="chevron-right" />
        </RowFrame>
      ))}
    </Panel>
  );
}

export function GuardTasksScreen() {
  const t = useTranslate();
  const tasks = useLocalTasks();
  const openTasks = tasks.filter(({ status }) => status === 'assigned');
  return (
    <Screen title={t('navigation.tasks')}>
      {openTasks.length === 0 && (
        <EmptyState icon="clipboard-check-outline" title={t('tasks.guardEmpty')} hint={t('tasks.guardEmptyHint')} />
      )}
      <TaskGroup title={t('tasks.status.assigned')} tasks={openTasks} />
      <TaskGroup title={t('tasks.finished')} tasks={tasks.filter(({ status }) => status !== 'assigned')} />
    </Screen>
  );
}
