import { isTaskOverdue } from '@patrol/domain/rules/tasks';
import type { Task } from '@patrol/domain/schemas/tasks';
import type { PropsWithChildren } from 'react';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Row } from '../../ui/Layout.tsx';
import { type StatusAppearance, StatusChip } from '../../ui/StatusChip.tsx';
import { useNow } from '../../ui/use-now.ts';
import { UnsentChip } from '../outbox/UnsentChip.tsx';

/** Only a guard's phone sets `isResultUnsent`. */
export type DisplayedTask = Task & { isResultUnsent?: boolean };

const STATUS_APPEARANCES: Record<Task['status'] | 'overdue', StatusAppearance> = {
  assigned: { icon: 'circle-outline', tone: 'info' },
  overdue: { icon: 'clock-alert-outline', tone: 'danger' },
  done: { icon: 'check-circle', tone: 'success' },
  declined: { icon: 'close-circle-outline', tone: 'warning' },
};

export function TaskStatusChips({ task, children }: PropsWithChildren<{ task: DisplayedTask }>) {
  const t = useTranslate();
  const status = isTaskOverdue(task, useNow()) ? 'overdue' : task.status;
  return (
    <Row wrap>
      <StatusChip {...STATUS_APPEARANCES[status]} label={t(`tasks.status.${status}`)} />
      {task.isResultUnsent && <UnsentChip />}
      {children}
    </Row>
  );
}
