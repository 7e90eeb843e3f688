import type { ReactNode } from 'react';
import type * as v from 'valibot';
import { useApiQuery } from '../../queries/use-queries.ts';
import { NEW_RECORD_ID } from '../../ui/record-navigation.ts';
import { QueryView } from '../../ui/States.tsx';
import { type Collection, getApiPath } from './collections.ts';

interface RecordLoaderProps<Schema extends v.GenericSchema> {
  collection: Collection;
  schema: Schema;
  id: string;
  /** `record` is undefined for NEW_RECORD_ID. */
  children(record: v.InferOutput<Schema> | undefined): ReactNode;
}

export function RecordLoader<Schema extends v.GenericSchema>({
  collection,
  schema,
  id,
  children,
}: RecordLoaderProps<Schema>) {
  const isNew = id === NEW_RECORD_ID;
  const query = useApiQuery(isNew ? null : getApiPath(collection, id), schema);
  return isNew ? children(undefined) : <QueryView query={query}>{children}</QueryView>;
}
