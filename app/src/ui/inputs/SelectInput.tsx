import { type ReactNode, useState } from 'react';
import { useTranslate } from '../../i18n/use-translate.ts';
import type { FieldProps } from './FieldFrame.tsx';
import { type Option, OptionDialog } from './OptionDialog.tsx';
import { PickerField } from './PickerField.tsx';
import { toggleValue } from './toggle-value.ts';

interface OptionsProps<Value> extends FieldProps {
  options: Option<Value>[];
  emptyContent?: ReactNode;
}

export interface SelectInputProps<Value> extends OptionsProps<Value> {
  value: string | number | null | undefined;
  onChange(value: NoInfer<Value> | null): void;
  /** Adds a first option with this label and the value null, such as "All sites". */
  nullLabel?: string;
}

export function SelectInput<Value extends string | number>({
  options,
  value = null,
  onChange,
  nullLabel,
  emptyContent,
  ...fieldProps
}: SelectInputProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const allOptions: Option<Value | null>[] = nullLabel ? [{ value: null, label: nullLabel }, ...options] : options;
  const selectedOption = allOptions.find((option) => option.value === value);

  function selectValue(selectedValue: Value | null) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="chevron-down"
        valueText={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionDialog
          role="radio"
          title={fieldProps.label}
          options={allOptions}
          selectedValues={selectedOption ? [selectedOption.value] : []}
          emptyContent={emptyContent}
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
  emptyContent,
  ...fieldProps
}: MultiSelectInputProps<Value>) {
  const t = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  const labels = options.filter((option) => value.includes(option.value)).map(({ label }) => label);
  const valueText =
    value.length > MAX_LISTED_LABEL_COUNT ? t('common.selectedCount', { count: value.length }) : labels.join(', ');

  return (
    <>
      <PickerField {...fieldProps} icon="chevron-down" valueText={valueText} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionDialog
          role="checkbox"
          title={fieldProps.label}
          options={options}
          selectedValues={value}
          emptyContent={emptyContent}
          onSelect={(toggledValue) => onChange(toggleValue(value, toggledValue))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
