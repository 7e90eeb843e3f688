import { useRef, useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type * as v from 'valibot';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useRecordNavigation } from '../../ui/record-navigation.ts';
import { useToast } from '../../ui/ToastProvider.tsx';
import { type Collection, getApiPath } from './collections.ts';
import { type RecordEditorOptions, useRecordEditor } from './use-record-editor.ts';

interface RecordFormOptions<Input, Output> extends Omit<RecordEditorOptions<Input, Output>, 'path' | 'onSaved'> {
  collection: Collection;
}

export type RecordForm<Schema extends v.GenericSchema<FieldValues, object>> = ReturnType<
  typeof useRecordForm<v.InferInput<Schema>, v.InferOutput<Schema>>
>;

/** A useRecordEditor for the detail of a ListDetailScreen, which closes when the record is saved. */
export function useRecordForm<Input extends FieldValues, Output extends object>({
  collection,
  ...editorOptions
}: RecordFormOptions<Input, Output>) {
  const t = useTranslate();
  const showToast = useToast();
  const { closeRecord, closeDeletedRecord } = useRecordNavigation(collection.basePath);
  const nextValuesRef = useRef<DefaultValues<Input> | null>(null);
  const [addedCount, setAddedCount] = useState(0);
  const form = useRecordEditor({
    ...editorOptions,
    path: getApiPath(collection, editorOptions.record?.id),
    onSaved(): void {
      showToast(t('common.saved'));
      if (nextValuesRef.current === null) return closeRecord();
      form.resetForm(nextValuesRef.current);
      setAddedCount(addedCount + 1);
    },
  });

  /** Saves a new record and keeps the form open with `nextValues`. */
  async function submitAndAddNext(nextValues: DefaultValues<Input>): Promise<void> {
    nextValuesRef.current = nextValues;
    await form.submitForm();
    nextValuesRef.current = null;
  }

  return { ...form, closeRecord, closeDeletedRecord, addedCount, submitAndAddNext };
}
