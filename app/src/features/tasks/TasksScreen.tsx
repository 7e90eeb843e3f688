import { NO_VALUE } from '@patrol/domain/locales/format';
import { TASK_STATUSES, TaskSchema } from '@patrol/domain/schemas/tasks';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { usePagedQuery } from '../../queries/use-queries.ts';
import { SelectFilter, SiteFilter } from '../../ui/inputs/Filters.tsx';
import { ListDetailScreen } from '../../ui/ListDetailScreen.tsx';
import { ListExportButton } from '../../ui/ListExportButton.tsx';
import { ListToolbar } from '../../ui/ListToolbar.tsx';
import { NEW_RECORD_ID, useRecordNavigation } from '../../ui/record-navigation.ts';
import { MIN_COLUMN_WIDTHS, RecordList } from '../../ui/RecordList.tsx';
import { useUrlFilters } from '../../ui/use-url-filters.ts';
import { TASKS } from '../records/collections.ts';
import { RecordLoader } from '../records/RecordLoader.tsx';
import { useDefaultSiteId } from '../records/use-default-site-id.ts';
import { TaskCard } from './TaskCard.tsx';
import { TaskDetail } from './TaskDetail.tsx';
import { TaskForm } from './TaskForm.tsx';
import { TaskStatusChips } from './TaskStatusChips.tsx';

const FILTER_NAMES = ['siteId', 'status'] as const;

function TaskList() {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  const { selectedId, openRecord } = useRecordNavigation('/tasks');
  const { filters, isFiltered } = useUrlFilters('search', ...FILTER_NAMES);
  const addTask = () => openRecord(NEW_RECORD_ID);
  const statusOptions = TASK_STATUSES.map((value) => ({ value, label: t(`tasks.status.${value}`) }));
  const toolbar = (
    <ListToolbar
      filterNames={FILTER_NAMES}
      addAction={{ label: t('tasks.newTask'), onPress: addTask }}
      secondaryActions={<ListExportButton collection="tasks" query={filters} />}
    >
      <SiteFilter />
      <SelectFilter name="status" label={t('common.status')} options={statusOptions} />
    </ListToolbar>
  );
  return (
    <RecordList
      query={usePagedQuery('/tasks', TaskSchema, filters)}
      columns={[
        { label: t('tasks.task'), flex: 2, render: (task) => task.title },
        { label: t('common.guard'), render: (task) => task.assigneeName },
        { label: t('common.site'), minWidth: MIN_COLUMN_WIDTHS.site, render: (task) => task.siteName },
        {
          label: t('tasks.due'),
          render: ({ dueAt, timezone }) => (dueAt ? formatDateTime(dueAt, timezone) : NO_VALUE),
        },
        {
          label: t('common.status'),
          minWidth: MIN_COLUMN_WIDTHS.status,
          render: (task) => <TaskStatusChips task={task} />,
        },
      ]}
      renderCard={(task) => <TaskCard task={task} subtitle={`${task.assigneeName} · ${task.siteName}`} />}
      toolbar={toolbar}
      empty={{
        icon: 'clipboard-check-outline',
        title: t('tasks.empty'),
        hint: t('tasks.emptyHint'),
        action: { label: t('tasks.addFirst'), onPress: addTask },
      }}
      isFiltered={isFiltered}
      selectedId={selectedId}
      onPressItem={({ id }) => openRecord(id)}
    />
  );
}

function NewTaskForm() {
  const { openRecord } = useRecordNavigation('/tasks');
  const siteId = useDefaultSiteId();
  return <TaskForm initialValues={{ siteId }} onSaved={openRecord} />;
}

export function TasksScreen() {
  const t = useTranslate();
  const { selectedId } = useRecordNavigation('/tasks');
  return (
    <ListDetailScreen
      basePath={TASKS.basePath}
      listTitle={t('navigation.tasks')}
      detailTitle={t(selectedId === NEW_RECORD_ID ? 'tasks.newTask' : 'tasks.task')}
      list={<TaskList />}
      renderDetail={(id) => (
        <RecordLoader collection={TASKS} schema={TaskSchema} id={id}>
          {(task) => (task ? <TaskDetail task={task} /> : <NewTaskForm />)}
        </RecordLoader>
      )}
    />
  );
}
