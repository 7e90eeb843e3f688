import { describeDuration } from '@patrol/domain/locales/describe';
import type { RosterShift } from '@patrol/domain/schemas/roster';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { Column, Row } from '../../ui/Layout.tsx';
import { RowFrame } from '../../ui/ListRow.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { StatusChip } from '../../ui/StatusChip.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';
import { ShiftStatusChip } from '../patrol/StateChips.tsx';
import { type RosterRow, type RosterView, sumPlannedMinutes } from './roster-rows.ts';
import { UNASSIGNED_APPEARANCE } from './ShiftTile.tsx';

interface DayAgendaProps {
  rows: RosterRow[];
  view: RosterView;
  date: string;
  toolbar: ReactElement;
  emptyState: ReactElement;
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

function AgendaGroup({ row, view, date }: { row: RosterRow } & Pick<DayAgendaProps, 'view' | 'date'>) {
  const t = useTranslate();
  const duration = describeDuration(t, sumPlannedMinutes(row.shifts));
  const shifts = row.shifts.filter((shift) => shift.date === date);
  return (
    <View style={styles.group}>
      <Panel
        isFlush
        title={row.name ?? t('roster.unassigned')}
        tone={row.id === null ? 'warning' : undefined}
        action={<Text variant="caption">{t('roster.weekTotal', { duration })}</Text>}
      >
        {shifts.map((shift) => (
          <AgendaShift key={shift.id} shift={shift} view={view} />
        ))}
      </Panel>
    </View>
  );
}

export function DayAgenda({ rows, view, date, toolbar, emptyState }: DayAgendaProps) {
  return (
    <FlatList
      data={rows.filter(({ shifts }) => shifts.some((shift) => shift.date === date))}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item }) => <AgendaGroup row={item} view={view} date={date} />}
      ListHeaderComponent={toolbar}
      ListEmptyComponent={emptyState}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  description: { flexShrink: 1 },
});
