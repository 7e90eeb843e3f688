import { useState } from 'react';
import type { DefaultValues, FieldValues, Path } from 'react-hook-form';
import * as v from 'valibot';
import { hasStatus } from '../../app-error.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useApi } from '../../queries/use-queries.ts';
import { type FormStatus, useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { useAction } from '../../ui/use-action.ts';

export interface StoredRecord {
  id: string;
  version: number;
  /** Undefined in a collection without an archive. */
  archived?: boolean;
}

export interface RecordEditorOptions<Input, Output> {
  /** The record's path in the API, or its collection's for a new record. */
  path: string;
  schema: v.GenericSchema<Input, Output>;
  /** Undefined for a new record. */
  record: (StoredRecord & DefaultValues<NoInfer<Input>>) | undefined;
  /** The initial values if there is no `record`. */
  newValues?: DefaultValues<NoInfer<Input>>;
  onSaved(savedRecord: StoredRecord, values: NoInfer<Output>): unknown;
}

const StoredRecordSchema = v.looseObject({ id: v.string(), version: v.number(), archived: v.optional(v.boolean()) });

function listChangedFields(baseValues: FieldValues, values: FieldValues): string[] {
  return Object.keys(values).filter((field) => JSON.stringify(values[field]) !== JSON.stringify(baseValues[field]));
}

/** A useSchemaForm that creates or edits one versioned record, and offers to reload it after a stale edit. */
export function useRecordEditor<Input extends FieldValues, Output extends object>(
  options: RecordEditorOptions<Input, Output>,
) {
  const { path, schema, newValues, onSaved } = options;
  const t = useTranslate();
  const api = useApi();
  // A refetch must not advance the version, or a stale edit would overwrite a newer one.
  const [record, setRecord] = useState<StoredRecord | undefined>(options.record);
  const [isStale, setIsStale] = useState(false);

  async function patchRecord(values: object): Promise<StoredRecord> {
    try {
      const savedRecord = await api.patch(path, StoredRecordSchema, { ...values, version: record?.version });
      setRecord(savedRecord);
      return savedRecord;
    } catch (error) {
      if (hasStatus(error, 412)) setIsStale(true);
      throw error;
    }
  }

  const form = useSchemaForm({
    schema,
    defaultValues: options.record ?? newValues,
    async onSubmit(values) {
      // `archived` changes through its own button, so the value that the form was opened with may be outdated.
      const body = { ...values, archived: undefined };
      const savedRecord = await (record ? patchRecord(body) : api.post(path, StoredRecordSchema, body));
      await onSaved(savedRecord, values);
    },
  });

  // Shows the stored record, and keeps the user's edit of each field that nobody else changed.
  const [reloadRecord, isReloading] = useAction(async () => {
    const latestRecord = await api.get(path, StoredRecordSchema);
    const remoteFields = listChangedFields({ ...record }, latestRecord);
    const keptFields = listChangedFields({ ...record }, form.values).filter((field) => !remoteFields.includes(field));
    setRecord(latestRecord);
    setIsStale(false);
    form.resetForm(latestRecord as FieldValues as DefaultValues<Input>);
    for (const field of keptFields) form.setFieldValue(field as Path<Input>, form.values[field]);
  });

  const staleStatus: Pick<FormStatus, 'submitError' | 'submitErrorAction'> = {
    submitError: t('records.staleNotice'),
    submitErrorAction: { icon: 'refresh', label: t('records.reload'), isBusy: isReloading, onPress: reloadRecord },
  };
  return { ...form, ...(isStale && staleStatus), record, patchRecord, deleteRecord: () => api.delete(path) };
}
