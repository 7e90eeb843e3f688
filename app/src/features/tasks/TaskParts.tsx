import { isTaskOverdue } from '@patrol/domain/rules/tasks';
import type { Task } from '@patrol/domain/schemas/tasks';
import type { PropsWithChildren } from 'react';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { Column, Row } from '../../ui/Layout.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { type StatusAppearance, StatusChip } from '../../ui/StatusChip.tsx';
import { Text } from '../../ui/Text.tsx';
import { useNow } from '../../ui/use-now.ts';

interface TaskProps {
  task: Task & { isResultQueued?: boolean };
}

const STATUS_APPEARANCES: Record<Task['status'] | 'overdue', StatusAppearance> = {
  assigned: { icon: 'circle-outline', tone: 'info' },
  overdue: { icon: 'clock-alert-outline', tone: 'danger' },
  done: { icon: 'check-circle', tone: 'success' },
  declined: { icon: 'close-circle-outline', tone: 'warning' },
};

export function TaskStatusChips({ task, children }: PropsWithChildren<TaskProps>) {
  const t = useTranslate();
  const status = isTaskOverdue(task, useNow()) ? 'overdue' : task.status;
  return (
    <Row wrap>
      <StatusChip {...STATUS_APPEARANCES[status]} label={t(`tasks.status.${status}`)} />
      {task.isResultQueued && <StatusChip tone="warning" icon="tray-arrow-up" label={t('tasks.waiting')} />}
      {children}
    </Row>
  );
}

export function TaskCard({ task, subtitle }: TaskProps & { subtitle: string }) {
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

/** What control asked for. `children` are further DetailRows. */
export function TaskDescription({ task, children }: PropsWithChildren<TaskProps>) {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  return (
    <>
      <Column gap="sm">
        <Text variant="title">{task.title}</Text>
        <TaskStatusChips task={task} />
      </Column>
      <Panel>
        {task.detail !== '' && <Text selectable>{task.detail}</Text>}
        <DetailRow label={t('common.site')}>{task.siteName}</DetailRow>
        {children}
        <DetailRow label={t('tasks.due')}>{task.dueAt && formatDateTime(task.dueAt, task.timezone)}</DetailRow>
      </Panel>
    </>
  );
}

/** What the guard answered. It renders nothing for a task without a result. */
export function TaskResultPanel({ task, children }: PropsWithChildren<TaskProps>) {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  if (task.completedAt === null) return null;
  return (
    <Panel title={t('tasks.result')}>
      <DetailRow label={t('tasks.completedAt')}>{formatDateTime(task.completedAt, task.timezone)}</DetailRow>
      <DetailRow label={t(task.status === 'declined' ? 'common.reason' : 'tasks.note')}>{task.note}</DetailRow>
      {children}
    </Panel>
  );
}
