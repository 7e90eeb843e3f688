import { useState } from 'react';
import { TimePickerModal } from 'react-native-paper-dates';
import { useTranslate } from '../../i18n/use-translate.ts';
import { IconButton } from '../Button.tsx';
import { PickerTheme } from './PickerTheme.tsx';
import { TextInput, type TextInputProps } from './TextInput.tsx';

/** A number pad has no colon, so it is inserted while typing: 1830 gives 18:30, and 830 gives 08:30. */
function formatTypedTime(text: string): string {
  const digits = text
    .replace(/^([3-9]|\d[:.])/, '0$1')
    .replace(/\D/g, '')
    .slice(0, 4);
  return digits.length > 2 ? `${digits.slice(0, 2)}:${digits.slice(2)}` : digits;
}

/** An hour without minutes is the full hour: 06 stands for 06:00. */
function completeTime(text: string): string {
  return text.length === 2 ? `${text}:00` : text;
}

/** `value` is HH:MM once it is complete. It can be typed or picked from a clock. */
export function TimeInput({ value, onChange, ...props }: TextInputProps) {
  const t = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  const [typedText, setTypedText] = useState('');
  const [hours = 0, minutes = 0] = (value ?? '').split(':').map(Number);

  function changeText(text: string) {
    setTypedText(text);
    onChange(completeTime(text));
  }

  function selectTime(time: { hours: number; minutes: number }) {
    setIsOpen(false);
    onChange([time.hours % 24, time.minutes].map((part) => String(part).padStart(2, '0')).join(':'));
  }

  return (
    <>
      <TextInput
        {...props}
        keyboardType="number-pad"
        placeholder="--:--"
        selectTextOnFocus
        value={completeTime(typedText) === value ? typedText : value}
        onChange={(text) => changeText(formatTypedTime(text))}
        onBlur={() => setTypedText('')}
        trailing={
          <IconButton
            icon="clock-outline"
            color="muted"
            label={t('common.pickTime')}
            isDisabled={props.isDisabled}
            onPress={() => setIsOpen(true)}
          />
        }
      />
      {isOpen && (
        <PickerTheme>
          <TimePickerModal
            visible
            use24HourClock
            locale={t('locale')}
            label={props.label}
            cancelLabel={t('common.cancel')}
            confirmLabel={t('common.done')}
            hours={hours % 24}
            minutes={minutes % 60}
            onConfirm={selectTime}
            onDismiss={() => setIsOpen(false)}
          />
        </PickerTheme>
      )}
    </>
  );
}
