import { CATALOGUES, LANGUAGES } from '@patrol/domain/locales/catalogues';
import { useState } from 'react';
import { DatePickerModal, enGB, registerTranslation } from 'react-native-paper-dates';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import type { FieldProps } from './FieldFrame.tsx';
import { PickerField } from './PickerField.tsx';
import { PickerTheme } from './PickerTheme.tsx';

for (const language of LANGUAGES) {
  const { locale, common } = CATALOGUES[language];
  const { close, save, picker, errors } = common;
  registerTranslation(locale, { ...enGB, ...picker, close, save, notAccordingToDateFormat: () => errors.invalid_date });
}

interface DateInputProps extends FieldProps {
  /** YYYY-MM-DD */
  value: string | null | undefined;
  onChange(date: string): void;
  onClear?(): void;
}

/** The picker's Date is in the device's time zone. */
function toCalendarDate(date: Date): string {
  return new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString().slice(0, 10);
}

export function DateInput({ value, onChange, ...fieldProps }: DateInputProps) {
  const t = useTranslate();
  const { formatCalendarDate } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);

  function selectDate({ date }: { date: Date | undefined }) {
    setIsOpen(false);
    if (date !== undefined) onChange(toCalendarDate(date));
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar"
        valueText={value ? formatCalendarDate(value) : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerTheme>
          <DatePickerModal
            visible
            mode="single"
            locale={t('locale')}
            label={fieldProps.label}
            // The library does not link `label` to the typed-date field, so screen readers name it by its placeholder.
            placeholder={t('common.typedDate', { label: fieldProps.label })}
            withDateFormatInLabel={false}
            startWeekOnMonday
            date={value ? new Date(`${value}T12:00`) : undefined}
            onChange={selectDate}
            onConfirm={selectDate}
            onDismiss={() => setIsOpen(false)}
          />
        </PickerTheme>
      )}
    </>
  );
}
