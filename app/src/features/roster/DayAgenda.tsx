import { describeDuration } from '@patrol/domain/locales/describe';
import type { RosterShift, RosterView } from '@patrol/domain/schemas/roster';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { Column, Row } from '../../ui/Layout.tsx';
import { RowFrame } from '../../ui/ListRow.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { StatusChip } from '../../ui/StatusChip.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';
import { useHasLargeText } from '../../ui/use-has-large-text.ts';
import { ShiftStatusChip } from '../patrol/StateChips.tsx';
import { DayStrip } from './DayStrip.tsx';
import { MoreUnassignedButton } from './MoreUnassignedButton.tsx';
import { showUnassignedShifts } from './roster-navigation.ts';
import { countUnassignedShifts, type RosterRow, sumPlannedMinutes } from './roster-rows.ts';
import { RosterList } from './RosterList.tsx';
import { RosterToolbar } from './RosterToolbar.tsx';
import { UNASSIGNED_APPEARANCE } from './ShiftTile.tsx';
import type { Roster } from './use-roster.ts';
import { useRosterFilters } from './use-roster-filters.ts';
import { WeekNavigation } from './WeekNavigation.tsx';

interface AgendaGroupProps {
  row: RosterRow;
  view: RosterView;
  date: string;
  unassignedCount: number;
}

function AgendaShift({ shift, view }: { shift: RosterShift; view: RosterView }) {
  const t = useTranslate();
  const { formatTimeRange } = useFormatter();
  return (
    <RowFrame onPress={() => router.push(`/shifts/${shift.id}`)}>
      <Row fill wrap justify="space-between">
        <Column gap="none" style={styles.description}>
          <Text variant="readout">{formatTimeRange(shift.plannedStart, shift.plannedEnd, shift.timezone)}</Text>
          <Text>{view === 'site' ? (shift.guardName ?? t('roster.noGuard')) : shift.siteName}</Text>
        </Column>
        {shift.guardId === null && shift.status === 'planned' ? (
          <StatusChip {...UNASSIGNED_APPEARANCE} label={t('roster.unassigned')} />
        ) : (
          <ShiftStatusChip shift={{ status: shift.status, cancelledAt: null }} />
        )}
      </Row>
    </RowFrame>
  );
}

function AgendaGroup({ row, view, date, unassignedCount }: AgendaGroupProps) {
  const t = useTranslate();
  const duration = describeDuration(t, sumPlannedMinutes(row.shifts));
  const shifts = row.shifts.filter((shift) => shift.date === date);
  const isUnassignedRow = row.id === null;
  return (
    <View style={styles.group}>
      <Panel
        isFlush
        title={row.name}
        tone={isUnassignedRow ? 'warning' : undefined}
        action={!isUnassignedRow && <Text variant="caption">{t('roster.weekTotal', { duration })}</Text>}
      >
        {shifts.map((shift) => (
          <AgendaShift key={shift.id} shift={shift} view={view} />
        ))}
        {isUnassignedRow && <MoreUnassignedButton count={unassignedCount - shifts.length} />}
      </Panel>
    </View>
  );
}

export function DayAgenda({ roster }: { roster: Roster }) {
  const t = useTranslate();
  const { view, date, unassigned } = useRosterFilters();
  const unassignedCount = countUnassignedShifts(roster.summary, date);
  // With large text, a pinned date selector would cover most of the screen.
  const isPinned = !useHasLargeText();
  const dateSelector = (
    <>
      <WeekNavigation />
      <DayStrip summary={roster.summary} />
    </>
  );
  const header = (
    <>
      {!isPinned && dateSelector}
      <Column padding="lg" gap="sm">
        <RosterToolbar />
        {view === 'site' && !unassigned && unassignedCount > 0 && (
          <Button
            icon={UNASSIGNED_APPEARANCE.icon}
            label={t('roster.showUnassigned', { count: unassignedCount })}
            onPress={showUnassignedShifts}
          />
        )}
      </Column>
    </>
  );
  return (
    <>
      {isPinned && dateSelector}
      <RosterList
        roster={roster}
        empty={{
          icon: 'calendar-blank-outline',
          title: t('roster.noShiftsOnDay'),
          hint: t('roster.noShiftsOnDayHint'),
        }}
        renderItem={({ item }) => <AgendaGroup row={item} view={view} date={date} unassignedCount={unassignedCount} />}
        ListHeaderComponent={header}
      />
    </>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  description: { flexShrink: 1 },
});
