import { type Weekday, WEEKDAYS } from '@patrol/domain/rules/roster';
import { useTranslate } from '../../i18n/use-translate.ts';
import { ChoiceChip } from '../../ui/inputs/ChoiceChip.tsx';
import { FieldFrame, type FieldProps } from '../../ui/inputs/FieldFrame.tsx';
import { toggleValue } from '../../ui/inputs/toggle-value.ts';
import { Row } from '../../ui/Layout.tsx';

interface WeekdayInputProps extends FieldProps {
  value: Weekday[];
  onChange(weekdays: Weekday[]): void;
}

export function WeekdayInput({ value, onChange, ...fieldProps }: WeekdayInputProps) {
  const t = useTranslate();
  return (
    <FieldFrame {...fieldProps}>
      <Row wrap role="group" aria-label={fieldProps.label}>
        {WEEKDAYS.map((weekday) => (
          <ChoiceChip
            key={weekday}
            role="checkbox"
            label={t(`roster.weekday.${weekday}`)}
            isSelected={value.includes(weekday)}
            onPress={() => onChange(toggleValue(value, weekday))}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
