import { fromLocalDateTime, type LocalDateTime, toLocalDateTime } from '@patrol/domain/rules/site-time';
import { DateSchema, TimeSchema } from '@patrol/domain/schemas/primitives';
import { useState } from 'react';
import * as v from 'valibot';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Row } from '../Layout.tsx';
import { DateInput } from './DateInput.tsx';
import { FieldFrame, type FieldProps } from './FieldFrame.tsx';
import { TimeInput } from './TimeInput.tsx';

interface InstantInputProps extends FieldProps {
  timezone: string;
  value: string | null | undefined;
  /** Called with an empty string while the date or the time is incomplete, which the schema then rejects. */
  onChange(instant: string): void;
  onSubmitEditing?(): void;
}

/** A date and a time in the site's time zone. */
export function InstantInput({ timezone, value, onChange, onSubmitEditing, ...fieldProps }: InstantInputProps) {
  const t = useTranslate();
  const [incompleteValue, setIncompleteValue] = useState<LocalDateTime>({ date: '', time: '' });
  const local = value ? toLocalDateTime(value, timezone) : incompleteValue;
  const { label, isDisabled } = fieldProps;
  const partProps = { isDisabled, isInline: true, isLabelHidden: true };

  function changeValue(next: LocalDateTime) {
    setIncompleteValue(next);
    onChange(v.is(DateSchema, next.date) && v.is(TimeSchema, next.time) ? fromLocalDateTime(next, timezone) : '');
  }

  return (
    <FieldFrame {...fieldProps}>
      <Row>
        <DateInput
          {...partProps}
          label={t('common.dateOf', { label })}
          value={local.date}
          onChange={(date) => changeValue({ ...local, date })}
        />
        <TimeInput
          {...partProps}
          label={t('common.timeOf', { label })}
          value={local.time}
          onChange={(time) => changeValue({ ...local, time })}
          onSubmitEditing={onSubmitEditing}
        />
      </Row>
    </FieldFrame>
  );
}
