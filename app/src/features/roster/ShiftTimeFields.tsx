import { describeDuration } from '@patrol/domain/locales/describe';
import { formatTimeZone } from '@patrol/domain/locales/format';
import { findLengthError, getPlannedMinutes, isOvernight, toPlannedTimes } from '@patrol/domain/rules/roster';
import { WallClockTimesSchema } from '@patrol/domain/schemas/roster';
import * as v from 'valibot';
import { useTranslate } from '../../i18n/use-translate.ts';
import { DateInput } from '../../ui/inputs/DateInput.tsx';
import { TimeInput } from '../../ui/inputs/TimeInput.tsx';
import { Column, Row } from '../../ui/Layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { useHasLargeText } from '../../ui/use-has-large-text.ts';

interface ShiftTimeFieldsProps {
  /** Undefined until a site is chosen. */
  timezone: string | undefined;
  bindField(name: 'date' | 'startTime' | 'endTime'): { value: string; onChange(value: string): void; error?: string };
}

export function ShiftTimeFields({ timezone, bindField }: ShiftTimeFieldsProps) {
  const t = useTranslate();
  const hasLargeText = useHasLargeText();
  const date = bindField('date');
  const startTime = bindField('startTime');
  const endTime = bindField('endTime');
  const times = { date: date.value, startTime: startTime.value, endTime: endTime.value };
  const plannedTimes = timezone && v.is(WallClockTimesSchema, times) ? toPlannedTimes(times, timezone) : null;
  const lengthError = plannedTimes && findLengthError(plannedTimes);
  const duration = plannedTimes && describeDuration(t, getPlannedMinutes(plannedTimes));
  return (
    <>
      <DateInput
        label={t('roster.date')}
        hint={timezone && t('roster.siteTime', { timezone: formatTimeZone(timezone) })}
        {...date}
      />
      <Column gap="xs">
        <Row wrap={hasLargeText} align="flex-start">
          <TimeInput label={t('roster.start')} isInline {...startTime} />
          <TimeInput
            label={t('roster.end')}
            isInline
            {...endTime}
            error={lengthError ? t(`errors.${lengthError}`) : endTime.error}
          />
        </Row>
        {duration !== null && (
          <Text variant="caption" aria-live="polite">
            {isOvernight(times) ? t('roster.endsNextDay', { duration }) : duration}
          </Text>
        )}
      </Column>
    </>
  );
}
