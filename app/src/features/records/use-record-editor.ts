import { RecordMetadataSchema } from '@patrol/domain/schemas/primitives';
import { useState } from 'react';
import * as v from 'valibot';
import { hasStatus } from '../../app-error.ts';
import { useApi } from '../../queries/use-queries.ts';
import { useRecordNavigation } from '../../ui/record-navigation.ts';
import type { Collection } from './collections.ts';

export interface StoredRecord {
  id: string;
  version: number;
  /** Undefined in a collection without an archive. */
  archived?: boolean;
}

export type RecordEditor = ReturnType<typeof useRecordEditor>;

const StoredRecordSchema = v.looseObject({ ...RecordMetadataSchema.entries, archived: v.optional(v.boolean()) });

/** The requests that change one record. `initialRecord` is undefined for a record that is being created. */
export function useRecordEditor(collection: Collection, initialRecord: StoredRecord | undefined) {
  const api = useApi();
  const { closeRecord } = useRecordNavigation(collection.basePath);
  // A refetch must not advance the version, or a stale edit would overwrite a newer one.
  const [record, setRecord] = useState(initialRecord);
  const [isStale, setIsStale] = useState(false);
  const path = record ? `/${collection.name}/${record.id}` : `/${collection.name}`;

  async function saveRecord(values: object): Promise<void> {
    if (record === undefined) {
      await api.post(path, StoredRecordSchema, values);
      return;
    }
    try {
      setRecord(await api.patch(path, StoredRecordSchema, { ...values, version: record.version }));
    } catch (error) {
      if (hasStatus(error, 412)) setIsStale(true);
      throw error;
    }
  }

  async function reloadRecord(): Promise<StoredRecord> {
    const latestRecord = await api.get(path, StoredRecordSchema);
    setRecord(latestRecord);
    setIsStale(false);
    return latestRecord;
  }

  return { record, isStale, saveRecord, reloadRecord, closeRecord, deleteRecord: () => api.delete(path) };
}
