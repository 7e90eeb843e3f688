import { fromLocalDateTime, type LocalDateTime, toLocalDateTime } from '@patrol/domain/rules/site-time';
import { DateSchema, TimeSchema } from '@patrol/domain/schemas/primitives';
import { useState } from 'react';
import * as v from 'valibot';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Column, Row } from '../Layout.tsx';
import { useFontScale } from '../use-has-large-text.ts';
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

const DATE_WIDTH = 156;
const TIME_WIDTH = 116;

/** A date and a time in the site's time zone. */
export function InstantInput({ timezone, value, onChange, onSubmitEditing, ...fieldProps }: InstantInputProps) {
  const t = useTranslate();
  const [incompleteValue, setIncompleteValue] = useState<LocalDateTime>({ date: '', time: '' });
  const local = value ? toLocalDateTime(value, timezone) : incompleteValue;
  const { label, isDisabled } = fieldProps;
  const partProps = { isDisabled, isLabelHidden: true };
  const fontScale = useFontScale();
  const getPartStyle = (width: number) => ({ flexGrow: 1, flexShrink: 1, flexBasis: width * fontScale });

  function changeValue(next: LocalDateTime) {
    setIncompleteValue(next);
    onChange(v.is(DateSchema, next.date) && v.is(TimeSchema, next.time) ? fromLocalDateTime(next, timezone) : '');
  }

  return (
    <FieldFrame {...fieldProps}>
      <Row wrap>
        <Column style={getPartStyle(DATE_WIDTH)}>
          <DateInput
            {...partProps}
            label={t('common.dateOf', { label })}
            value={local.date}
            onChange={(date) => changeValue({ ...local, date })}
          />
        </Column>
        <Column style={getPartStyle(TIME_WIDTH)}>
          <TimeInput
            {...partProps}
            label={t('common.timeOf', { label })}
            value={local.time}
            onChange={(time) => changeValue({ ...local, time })}
            onSubmitEditing={onSubmitEditing}
          />
        </Column>
      </Row>
    </FieldFrame>
  );
}
