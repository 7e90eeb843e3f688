import { useState } from 'react';
import { useTranslate } from '../../i18n/use-translate.ts';
import type { QueryState } from '../States.tsx';
import type { FieldProps } from './FieldFrame.tsx';
import { type Option, OptionDialog } from './OptionDialog.tsx';
import { PickerField } from './PickerField.tsx';
import { toggleValue } from './toggle-value.ts';

interface OptionsProps<Value> extends FieldProps {
  options: Option<Value>[];
  optionsQuery?: QueryState<unknown>;
}

export interface SelectInputProps<Value> extends OptionsProps<Value> {
  value: string | number | null | undefined;
  onChange(value: NoInfer<Value> | null): void;
  /** Adds a first option with this label and the value null, such as "All sites". */
  nullLabel?: string;
}

/** Replaces the label of a selected value until the options have loaded. */
function usePendingLabel(optionsQuery: QueryState<unknown> | undefined): string | undefined {
  const t = useTranslate();
  if (optionsQuery === undefined || optionsQuery.data !== undefined) return undefined;
  // TanStack Query renders again only for properties that were read, so `error` is read before the dialog opens.
  return t(optionsQuery.error ? 'common.loadFailed' : 'common.loading');
}

export function SelectInput<Value extends string | number>({
  options,
  value = null,
  onChange,
  nullLabel,
  optionsQuery,
  ...fieldProps
}: SelectInputProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const allOptions: Option<Value | null>[] = nullLabel ? [{ value: null, label: nullLabel }, ...options] : options;
  const selectedOption = allOptions.find((option) => option.value === value);
  const pendingLabel = usePendingLabel(optionsQuery);

  function selectValue(selectedValue: Value | null) {
    setIsOpen(false);
    // A handler may reset the fields that depend on this one.
    if (selectedValue !== value) onChange(selectedValue);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="chevron-down"
        valueText={value === null ? nullLabel : (selectedOption?.label ?? pendingLabel)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionDialog
          role="radio"
          title={fieldProps.label}
          options={allOptions}
          selectedValues={selectedOption ? [selectedOption.value] : []}
          optionsQuery={optionsQuery}
          onSelect={selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export interface MultiSelectInputProps<Value> extends OptionsProps<Value> {
  value: NoInfer<Value>[] | undefined;
  onChange(values: NoInfer<Value>[]): void;
}

const MAX_LISTED_LABEL_COUNT = 3;

export function MultiSelectInput<Value extends string | number>({
  options,
  value = [],
  onChange,
  optionsQuery,
  ...fieldProps
}: MultiSelectInputProps<Value>) {
  const t = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  const labels = options.filter((option) => value.includes(option.value)).map(({ label }) => label);
  const pendingLabel = usePendingLabel(optionsQuery);
  const selectionText =
    value.length > MAX_LISTED_LABEL_COUNT ? t('common.selectedCount', { count: value.length }) : labels.join(', ');

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="chevron-down"
        valueText={value.length === 0 ? undefined : (pendingLabel ?? selectionText)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionDialog
          role="checkbox"
          title={fieldProps.label}
          options={options}
          selectedValues={value}
          optionsQuery={optionsQuery}
          onSelect={(toggledValue) => onChange(toggleValue(value, toggledValue))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
