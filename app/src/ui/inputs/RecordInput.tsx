import * as v from 'valibot';
import type { QueryParameters } from '../../api/http-client.ts';
import { useAllItems, useRecordsById } from '../../queries/use-queries.ts';
import { MultiSelectInput, type MultiSelectInputProps, SelectInput, type SelectInputProps } from './SelectInput.tsx';

interface RecordSource {
  /** A collection whose records have a name, such as `/sites`. */
  path: string;
  query?: QueryParameters;
}

const NamedRecordSchema = v.object({ id: v.string(), name: v.string() });

function useRecordOptions({ path, query }: RecordSource, selectedIds: string[]) {
  const records = useAllItems(path, NamedRecordSchema, query);
  // A selected record is not in the list once it is archived or deactivated.
  const unlistedIds = selectedIds.filter((selectedId) => records.data?.every(({ id }) => id !== selectedId));
  const unlistedRecords = useRecordsById(path, NamedRecordSchema, unlistedIds);
  return {
    options: [...unlistedRecords, ...(records.data ?? [])].map(({ id, name }) => ({ value: id, label: name })),
    optionsQuery: records,
  };
}

/** Picks the id of one record. */
export function RecordInput({ path, query, ...props }: RecordSource & Omit<SelectInputProps<string>, 'options'>) {
  return <SelectInput {...props} {...useRecordOptions({ path, query }, props.value ? [String(props.value)] : [])} />;
}

/** Picks the ids of several records. */
export function MultiRecordInput({
  path,
  query,
  ...props
}: RecordSource & Omit<MultiSelectInputProps<string>, 'options'>) {
  return <MultiSelectInput {...props} {...useRecordOptions({ path, query }, props.value ?? [])} />;
}
