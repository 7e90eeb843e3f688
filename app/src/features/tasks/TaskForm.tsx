import { addMinutes } from '@patrol/domain/rules/time';
import { SiteSchema } from '@patrol/domain/schemas/sites';
import { type Task, type TaskInput, TaskInputSchema } from '@patrol/domain/schemas/tasks';
import { useAdapters } from '../../adapters/adapters.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useApiQuery } from '../../queries/use-queries.ts';
import { Button } from '../../ui/Button.tsx';
import { FormBody } from '../../ui/forms/FormBody.tsx';
import { CheckboxInput } from '../../ui/inputs/CheckboxInput.tsx';
import { InstantInput } from '../../ui/inputs/InstantInput.tsx';
import { TextInput } from '../../ui/inputs/TextInput.tsx';
import { useToast } from '../../ui/ToastProvider.tsx';
import { getApiPath, TASKS } from '../records/collections.ts';
import { SiteInput } from '../records/SiteInput.tsx';
import { useRecordEditor } from '../records/use-record-editor.ts';
import { AssigneeInput } from './AssigneeInput.tsx';

interface TaskFormProps {
  /** Without it, the form creates a task. */
  editedTask?: Task;
  initialValues?: Partial<TaskInput>;
  onSaved(taskId: string): void;
  onCancel?(): void;
}

const DEFAULT_DUE_MINUTES = 60;

export function TaskForm({ editedTask, initialValues, onSaved, onCancel }: TaskFormProps) {
  const t = useTranslate();
  const showToast = useToast();
  const { clock } = useAdapters();
  const isEditing = editedTask !== undefined;
  const form = useRecordEditor({
    path: getApiPath(TASKS, editedTask?.id),
    schema: TaskInputSchema,
    record: editedTask,
    newValues: { title: '', detail: '', dueAt: null, ...initialValues },
    onSaved({ id }) {
      showToast(t(isEditing ? 'common.saved' : 'tasks.assigned'));
      onSaved(id);
    },
  });
  const { siteId, dueAt } = form.values;
  const { data: site } = useApiQuery(siteId ? `/sites/${siteId}` : null, SiteSchema);

  function setHasDueTime(hasDueTime: boolean) {
    form.setFieldValue('dueAt', hasDueTime ? addMinutes(clock.getNow(), DEFAULT_DUE_MINUTES) : null);
  }

  return (
    <FormBody
      form={form}
      submitLabel={t(isEditing ? 'common.save' : 'tasks.assign')}
      secondaryActions={onCancel && <Button label={t('common.cancel')} onPress={onCancel} />}
    >
      <TextInput label={t('tasks.title')} {...form.bindField('title')} />
      <TextInput label={t('tasks.detail')} multiline {...form.bindField('detail')} />
      <SiteInput isDisabled={isEditing} {...form.bindField('siteId')} />
      <AssigneeInput
        label={t('common.guard')}
        siteId={siteId}
        isDisabled={isEditing}
        hint={isEditing ? t('errors.task_assignment_immutable') : undefined}
        {...form.bindField('assigneeId')}
      />
      {site && <CheckboxInput label={t('tasks.hasDueTime')} value={dueAt !== null} onChange={setHasDueTime} />}
      {site && dueAt !== null && (
        <InstantInput
          label={t('tasks.due')}
          hint={t('tasks.dueHint')}
          timezone={site.timezone}
          {...form.bindField('dueAt')}
        />
      )}
    </FormBody>
  );
}
