import { View } from 'react-native';
import { CheckboxInput } from './CheckboxInput.tsx';
import { FieldFrame, type FieldProps } from './FieldFrame.tsx';
import { toggleValue } from './toggle-value.ts';

interface CheckboxGroupProps<Value> extends FieldProps {
  options: { value: Value; label: string; hint?: string }[];
  value: Value[];
  onChange(values: Value[]): void;
}

/** Several choices, all visible. A newly checked value goes to the end of `value`. */
export function CheckboxGroup<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: CheckboxGroupProps<Value>) {
  return (
    <FieldFrame isLabelHidden {...fieldProps}>
      <View role="group" aria-label={fieldProps.label}>
        {options.map((option) => (
          <CheckboxInput
            key={option.value}
            label={option.label}
            hint={option.hint}
            value={value.includes(option.value)}
            onChange={() => onChange(toggleValue(value, option.value))}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
