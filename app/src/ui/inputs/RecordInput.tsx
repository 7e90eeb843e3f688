import * as v from 'valibot';
import type { QueryParameters } from '../../api/http-client.ts';
import { useAllItems } from '../../queries/use-queries.ts';
import { QueryView } from '../States.tsx';
import { MultiSelectInput, type MultiSelectInputProps, SelectInput, type SelectInputProps } from './SelectInput.tsx';

interface RecordSource {
  /** A collection whose records have a name, such as `/sites`. */
  path: string;
  query?: QueryParameters;
}

const NamedRecordSchema = v.object({ id: v.string(), name: v.string() });

function useRecordOptions({ path, query }: RecordSource) {
  const records = useAllItems(path, NamedRecordSchema, query);
  return {
    options: (records.data ?? []).map(({ id, name }) => ({ value: id, label: name })),
    emptyContent: records.data === undefined ? <QueryView query={records}>{() => null}</QueryView> : undefined,
  };
}

/** Picks the id of one record. */
export function RecordInput({ path, query, ...props }: RecordSource & Omit<SelectInputProps<string>, 'options'>) {
  return <SelectInput {...props} {...useRecordOptions({ path, query })} />;
}

/** Picks the ids of several records. */
export function MultiRecordInput({
  path,
  query,
  ...props
}: RecordSource & Omit<MultiSelectInputProps<string>, 'options'>) {
  return <MultiSelectInput {...props} {...useRecordOptions({ path, query })} />;
}
