import type { Task } from '@patrol/domain/schemas/tasks';
import type { PropsWithChildren } from 'react';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { Column } from '../../ui/Layout.tsx';
import { Panel } from '../../ui/Panel.tsx';

/** What the guard answered. It renders nothing for a task without a result. */
export function TaskResultPanel({ task, children }: PropsWithChildren<{ task: Task }>) {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  if (task.completedAt === null) return null;
  return (
    <Panel title={t('tasks.result')}>
      <Column gap="xs">
        <DetailRow label={t('tasks.completedAt')}>{formatDateTime(task.completedAt, task.timezone)}</DetailRow>
        <DetailRow label={t(task.status === 'declined' ? 'common.reason' : 'tasks.note')}>{task.note}</DetailRow>
      </Column>
      {children}
    </Panel>
  );
}
