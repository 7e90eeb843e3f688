import { describeDuration } from '@patrol/domain/locales/describe';
import { getMinutesBetween, type Instant } from '@patrol/domain/rules/time';
import type { Dashboard, UpcomingShift } from '@patrol/domain/schemas/dashboard';
import { router } from 'expo-router';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { ExpandableRows } from '../../ui/ExpandableRows.tsx';
import { Column, Row } from '../../ui/Layout.tsx';
import { RowFrame } from '../../ui/ListRow.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { StatusChip } from '../../ui/StatusChip.tsx';
import { Text } from '../../ui/Text.tsx';
import { formatShiftDayAndTimes } from '../shifts/shift-labels.ts';

interface UpcomingShiftsPanelProps {
  title: string;
  shifts: Dashboard['dueShifts'];
  now: Instant;
}

const INITIAL_ROW_COUNT = 4;

function StartChip({ minutesUntilStart }: { minutesUntilStart: number }) {
  const t = useTranslate();
  const duration = describeDuration(t, Math.max(1, Math.abs(minutesUntilStart)));
  return minutesUntilStart < 0 ? (
    <StatusChip icon="account-clock-outline" tone="warning" label={t('dashboard.overdueBy', { duration })} />
  ) : (
    <StatusChip icon="calendar-clock" tone="muted" label={t('dashboard.startsIn', { duration })} />
  );
}

function UpcomingShiftRow({ shift, now }: { shift: UpcomingShift; now: Instant }) {
  const formatter = useFormatter();
  const details = [shift.guardName, formatShiftDayAndTimes(formatter, shift)];
  return (
    <RowFrame onPress={() => router.push(`/shifts/${shift.id}`)}>
      <Column fill gap="none">
        <Row wrap gap="xs" justify="space-between">
          <Text variant="strong">{shift.siteName}</Text>
          <StartChip minutesUntilStart={getMinutesBetween(now, shift.plannedStart)} />
        </Row>
        <Text variant="caption">{details.filter(Boolean).join(' · ')}</Text>
      </Column>
    </RowFrame>
  );
}

export function UpcomingShiftsPanel({ title, shifts, now }: UpcomingShiftsPanelProps) {
  if (shifts.totalCount === 0) return null;
  return (
    <Panel title={title} isFlush>
      <ExpandableRows
        {...shifts}
        initialCount={INITIAL_ROW_COUNT}
        renderItem={(shift) => <UpcomingShiftRow shift={shift} now={now} />}
        onOpenAll={() => router.push('/roster')}
      />
    </Panel>
  );
}
