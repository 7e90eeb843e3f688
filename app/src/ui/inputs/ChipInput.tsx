import { Row } from '../Layout.tsx';
import type { Tone } from '../theme.ts';
import { ChoiceChip } from './ChoiceChip.tsx';
import { FieldFrame, type FieldProps } from './FieldFrame.tsx';

interface ChipInputProps<Value> extends FieldProps {
  options: { value: Value; label: string; tone?: Tone }[];
  value: NoInfer<Value> | null | undefined;
  onChange(value: NoInfer<Value>): void;
}

/** One choice among a few, all visible. */
export function ChipInput<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChipInputProps<Value>) {
  return (
    <FieldFrame {...fieldProps}>
      <Row wrap role="radiogroup" aria-label={fieldProps.label}>
        {options.map((option) => (
          <ChoiceChip
            key={String(option.value)}
            role="radio"
            label={option.label}
            tone={option.tone}
            isSelected={option.value === (value ?? null)}
            isDisabled={fieldProps.isDisabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
