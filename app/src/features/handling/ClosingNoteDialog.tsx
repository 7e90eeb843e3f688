import { defaultToNull, TextSchema } from '@patrol/domain/schemas/primitives';
import { useState } from 'react';
import * as v from 'valibot';
import { useTranslate } from '../../i18n/use-translate.ts';
import { FormDialog } from '../../ui/forms/FormDialog.tsx';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { TextInput } from '../../ui/inputs/TextInput.tsx';
import { catchConflict } from './conflict.ts';

interface ClosingNoteDialogProps {
  title: string;
  submitLabel: string;
  noteLabel: string;
  noteHint: string | undefined;
  sendRequest(note: string | null): Promise<unknown>;
  onClose(): void;
}

const ClosingNoteSchema = v.object({ note: defaultToNull(TextSchema) });

/** Resolves an alert or closes an event. If another user was first, it names that user and keeps the typed note. */
export function ClosingNoteDialog(props: ClosingNoteDialogProps) {
  const { title, submitLabel, noteLabel, noteHint, sendRequest, onClose } = props;
  const t = useTranslate();
  const [conflictMessage, setConflictMessage] = useState<string>();
  const form = useSchemaForm({
    schema: ClosingNoteSchema,
    defaultValues: { note: '' },
    async onSubmit({ note }) {
      const message = await catchConflict(t, sendRequest(note));
      if (message === undefined) onClose();
      else setConflictMessage(message);
    },
  });
  const submitError = form.submitError ?? conflictMessage;
  return (
    <FormDialog title={title} form={{ ...form, submitError }} submitLabel={submitLabel} onClose={onClose}>
      <TextInput label={noteLabel} hint={noteHint} multiline autoFocus {...form.bindField('note')} />
    </FormDialog>
  );
}
