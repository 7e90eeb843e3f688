import type { ComponentProps } from 'react';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useUrlFilters } from '../use-url-filters.ts';
import { CheckboxInput } from './CheckboxInput.tsx';
import { DateInput } from './DateInput.tsx';
import { RecordInput } from './RecordInput.tsx';
import { SearchInput } from './SearchInput.tsx';
import { SelectInput, type SelectInputProps } from './SelectInput.tsx';

interface FilterProps {
  /** The URL parameter that holds the value. */
  name: string;
  label: string;
}

type SelectFilterProps = FilterProps &
  Pick<SelectInputProps<string>, 'options' | 'nullLabel'> & { onChange?(value: string | null): void };

type RecordFilterProps = FilterProps & Pick<ComponentProps<typeof RecordInput>, 'path' | 'query'>;

function useFilterField(name: string) {
  const { filters, isFiltered, setFilters } = useUrlFilters(name);
  return {
    isInline: true,
    isLabelInside: true,
    isHighlighted: isFiltered,
    value: filters[name],
    onChange: (value: string | null) => setFilters({ [name]: value }),
  };
}

export function SearchFilter() {
  const { value, onChange } = useFilterField('search');
  return <SearchInput value={value} onChange={onChange} />;
}

export function SelectFilter({ name, ...props }: SelectFilterProps) {
  const t = useTranslate();
  return <SelectInput nullLabel={t('common.all')} {...useFilterField(name)} {...props} />;
}

export function RecordFilter({ name, ...props }: RecordFilterProps) {
  const t = useTranslate();
  return <RecordInput nullLabel={t('common.all')} {...useFilterField(name)} {...props} />;
}

export function SiteFilter() {
  const t = useTranslate();
  return <RecordFilter name="siteId" label={t('common.site')} path="/sites" />;
}

export function GuardFilter() {
  const t = useTranslate();
  return <RecordFilter name="guardId" label={t('common.guard')} path="/users" query={{ role: 'guard' }} />;
}

export function DateFilter({ name, label }: FilterProps) {
  const field = useFilterField(name);
  return <DateInput label={label} {...field} onClear={field.value ? () => field.onChange(null) : undefined} />;
}

export function CheckboxFilter({ name, label }: FilterProps) {
  const { value, onChange } = useFilterField(name);
  return (
    <CheckboxInput
      label={label}
      value={value === 'true'}
      onChange={(isChecked) => onChange(isChecked ? 'true' : null)}
    />
  );
}
