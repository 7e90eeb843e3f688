import type { PropsWithChildren } from 'react';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { Column } from '../../ui/Layout.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { Text } from '../../ui/Text.tsx';
import { type DisplayedTask, TaskStatusChips } from './TaskStatusChips.tsx';

/** What control asked for. `children` are further DetailRows. */
export function TaskDescription({ task, children }: PropsWithChildren<{ task: DisplayedTask }>) {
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
        <Column gap="xs">
          <DetailRow label={t('common.site')}>{task.siteName}</DetailRow>
          {children}
          <DetailRow label={t('tasks.due')}>{task.dueAt && formatDateTime(task.dueAt, task.timezone)}</DetailRow>
        </Column>
      </Panel>
    </>
  );
}
