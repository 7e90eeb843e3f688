import { useRef, useState } from 'react';
import type { DefaultValues, FieldValues, Path } from 'react-hook-form';
import type * as v from 'valibot';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { useToast } from '../../ui/ToastProvider.tsx';
import type { Collection } from './collections.ts';
import { type StoredRecord, useRecordEditor } from './use-record-editor.ts';

interface RecordFormOptions<Input, Output> {
  collection: Collection;
  schema: v.GenericSchema<Input, Output>;
  record: (StoredRecord & DefaultValues<NoInfer<Input>>) | undefined;
  /** The initial values if there is no `record`. */
  newValues: DefaultValues<NoInfer<Input>>;
}

export type RecordForm<Schema extends v.GenericSchema<FieldValues, object>> = ReturnType<
  typeof useRecordForm<v.InferInput<Schema>, v.InferOutput<Schema>>
>;

/** A form that creates or edits one record and closes when it is saved. */
export function useRecordForm<Input extends FieldValues, Output extends object>({
  collection,
  schema,
  record,
  newValues,
}: RecordFormOptions<Input, Output>) {
  const t = useTranslate();
  const showToast = useToast();
  const editor = useRecordEditor(collection, record);
  const onSavedRef = useRef<(() => void) | null>(null);
  const [resetCount, setResetCount] = useState(0);
  const form = useSchemaForm({
    schema,
    defaultValues: record ?? newValues,
    async onSubmit(values) {
      // `archived` changes through its own button, so the value that the form was opened with may be outdated.
      await editor.saveRecord({ ...values, archived: undefined });
      showToast(t('common.saved'));
      const onSaved = onSavedRef.current ?? editor.closeRecord;
      onSaved();
    },
  });

  /** Shows the stored record, and keeps the user's edit of each field that nobody else changed. */
  async function reloadForm(): Promise<void> {
    const baseValues: FieldValues = { ...editor.record };
    const latestValues: FieldValues = await editor.reloadRecord();
    const isChanged = (values: FieldValues, field: string) =>
      JSON.stringify(values[field]) !== JSON.stringify(baseValues[field]);
    const ownEdits = Object.entries(form.values).filter(
      ([field]) => isChanged(form.values, field) && !isChanged(latestValues, field),
    );
    form.resetForm(latestValues as DefaultValues<Input>);
    for (const [field, value] of ownEdits) form.setFieldValue(field as Path<Input>, value);
  }

  return {
    ...form,
    editor,
    reloadForm,
    resetCount,
    /** Saves a new record and keeps the form open with `nextValues`. */
    async submitAndReset(nextValues: DefaultValues<Input>): Promise<void> {
      onSavedRef.current = () => {
        form.resetForm(nextValues);
        setResetCount(resetCount + 1);
      };
      await form.submitForm();
      onSavedRef.current = null;
    },
  };
}
