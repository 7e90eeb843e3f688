import { findRouteError } from '@patrol/domain/rules/record-errors';
import { toPlannedTimes } from '@patrol/domain/rules/roster';
import { getRounds, type Round } from '@patrol/domain/rules/rounds';
import { TimeSchema } from '@patrol/domain/schemas/primitives';
import { RouteInputSchema } from '@patrol/domain/schemas/routes';
import { useState } from 'react';
import * as v from 'valibot';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { TimeInput } from '../../ui/inputs/TimeInput.tsx';
import { Column, Row } from '../../ui/Layout.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { Text } from '../../ui/Text.tsx';

interface RoundsPreviewProps {
  /** The form's values, which may be incomplete. */
  timing: { maxMinutes: unknown; repeatEveryMinutes: unknown };
  checkpointCount: number;
}

const SampleSchema = v.object({
  ...v.pick(RouteInputSchema, ['maxMinutes', 'repeatEveryMinutes']).entries,
  startTime: TimeSchema,
  endTime: TimeSchema,
});

// Only wall-clock times are shown, and in UTC every date gives the same ones.
const SAMPLE_DATE = '2000-01-01';
const SAMPLE_TIMEZONE = 'UTC';

/** Returns no rounds while a value is invalid. */
function getSampleRounds(values: unknown): Round[] {
  const result = v.safeParse(SampleSchema, values);
  if (!result.success || findRouteError(result.output) !== null) return [];
  const { startTime, endTime } = result.output;
  const plannedTimes = toPlannedTimes({ date: SAMPLE_DATE, startTime, endTime }, SAMPLE_TIMEZONE);
  return getRounds({ ...plannedTimes, actualStart: null }, result.output);
}

export function RoundsPreview({ timing, checkpointCount }: RoundsPreviewProps) {
  const t = useTranslate();
  const { formatTimeRange } = useFormatter();
  const [startTime, setStartTime] = useState('18:00');
  const [endTime, setEndTime] = useState('06:00');
  const rounds = getSampleRounds({ ...timing, startTime, endTime });
  const totals = [
    t('records.route.roundCount', { count: rounds.length }),
    t('records.route.scanCount', { count: rounds.length * checkpointCount }),
  ];
  return (
    <Panel title={t('records.route.sampleShift')}>
      <Row wrap>
        <TimeInput label={t('records.route.sampleStart')} isInline value={startTime} onChange={setStartTime} />
        <TimeInput label={t('records.route.sampleEnd')} isInline value={endTime} onChange={setEndTime} />
      </Row>
      {rounds.length === 0 ? (
        <Text color="muted">{t('records.route.sampleIncomplete')}</Text>
      ) : (
        <Text variant="strong">{totals.join(' · ')}</Text>
      )}
      <Row wrap gap="lg">
        {rounds.map(({ plannedAt, dueAt }, index) => (
          <Column key={plannedAt} gap="none">
            <Text variant="caption">{t('records.route.round', { number: index + 1 })}</Text>
            <Text variant="readout">{formatTimeRange(plannedAt, dueAt, SAMPLE_TIMEZONE)}</Text>
          </Column>
        ))}
      </Row>
    </Panel>
  );
}
