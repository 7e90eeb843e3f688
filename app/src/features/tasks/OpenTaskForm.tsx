import { TextSchema } from '@patrol/domain/schemas/primitives';
import { TASK_PAYLOAD_SCHEMAS } from '@patrol/domain/schemas/tasks';
import { useState } from 'react';
import * as v from 'valibot';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { FormBody } from '../../ui/forms/FormBody.tsx';
import { FormDialog } from '../../ui/forms/FormDialog.tsx';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { TextInput } from '../../ui/inputs/TextInput.tsx';
import { Row } from '../../ui/Layout.tsx';
import { useAction } from '../../ui/use-action.ts';
import { useLocationWatch } from '../location/use-location-watch.ts';
import { PhotoInput } from '../photos/PhotoInput.tsx';
import { TaskDescription } from './TaskDescription.tsx';
import type { LocalTask } from './use-local-tasks.ts';
import { useTaskActions } from './use-task-actions.ts';

const CompletionFormSchema = v.object({ note: TextSchema, photoIds: v.array(v.string()) });
const DeclineFormSchema = v.pick(TASK_PAYLOAD_SCHEMAS.declineTask, ['reason']);

interface DeclineDialogProps {
  note: string;
  onChangeNote(note: string): void;
  onSubmit(values: { reason: string }): Promise<void>;
  onClose(): void;
}

/** The reason is the task's note, so the draft holds it too. */
function DeclineDialog({ note, onChangeNote, onSubmit, onClose }: DeclineDialogProps) {
  const t = useTranslate();
  const form = useSchemaForm({ schema: DeclineFormSchema, defaultValues: { reason: note }, onSubmit });

  function changeReason(reason: string) {
    form.setFieldValue('reason', reason);
    onChangeNote(reason);
  }

  return (
    <FormDialog
      title={t('tasks.declineTitle')}
      form={{ ...form, hasUnsavedChanges: false }}
      submitLabel={t('tasks.declineConfirm')}
      onClose={onClose}
    >
      <TextInput
        label={t('common.reason')}
        hint={t('tasks.declineHint')}
        multiline
        autoFocus
        {...form.bindField('reason')}
        onChange={changeReason}
      />
    </FormDialog>
  );
}

export function OpenTaskForm({ task }: { task: LocalTask }) {
  const t = useTranslate();
  const actions = useTaskActions(task);
  const [discardDraft] = useAction(actions.discardDraft);
  const [isDeclining, setIsDeclining] = useState(false);
  const form = useSchemaForm({
    schema: CompletionFormSchema,
    defaultValues: actions.getDraft(),
    onSubmit: actions.completeTask,
  });
  useLocationWatch();

  function changeField<Name extends keyof typeof form.values>(name: Name, value: (typeof form.values)[Name]) {
    form.setFieldValue(name, value);
    actions.saveDraft({ ...form.values, [name]: value });
  }

  // The draft holds every change, so leaving the screen loses nothing.
  return (
    <FormBody form={{ ...form, hasUnsavedChanges: false }} submitLabel={t('tasks.markDone')} isLarge>
      {task.isDeleted && (
        <Banner
          tone="warning"
          message={t('tasks.removed')}
          action={{ label: t('common.discard'), onPress: discardDraft }}
        />
      )}
      <TaskDescription task={task} />
      <TextInput
        label={t('tasks.note')}
        hint={t('tasks.noteHint')}
        multiline
        {...form.bindField('note')}
        onChange={(note) => changeField('note', note)}
      />
      <Row wrap align="flex-end" justify="space-between">
        <PhotoInput photoIds={form.values.photoIds} maxCount={1} onChange={(ids) => changeField('photoIds', ids)} />
        <Button variant="danger" label={t('tasks.decline')} onPress={() => setIsDeclining(true)} />
      </Row>
      {isDeclining && (
        <DeclineDialog
          note={form.values.note}
          onChangeNote={(note) => changeField('note', note)}
          onSubmit={actions.declineTask}
          onClose={() => setIsDeclining(false)}
        />
      )}
    </FormBody>
  );
}
