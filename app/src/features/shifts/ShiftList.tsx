import { hasPatrolResult } from '@patrol/domain/rules/progress';
import { addMinutes, type Instant } from '@patrol/domain/rules/time';
import { SHIFT_STATUSES, type ShiftDetail, ShiftDetailSchema } from '@patrol/domain/schemas/shifts';
import { router } from 'expo-router';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { usePagedQuery } from '../../queries/use-queries.ts';
import { Button } from '../../ui/Button.tsx';
import { CheckboxFilter, DateFilter, GuardFilter, SelectFilter, SiteFilter } from '../../ui/inputs/Filters.tsx';
import { Column, Row } from '../../ui/Layout.tsx';
import { ListExportButton } from '../../ui/ListExportButton.tsx';
import { ListToolbar } from '../../ui/ListToolbar.tsx';
import { useRecordNavigation } from '../../ui/record-navigation.ts';
import { MIN_COLUMN_WIDTHS, RecordList } from '../../ui/RecordList.tsx';
import { Text } from '../../ui/Text.tsx';
import { useNow } from '../../ui/use-now.ts';
import { useUrlFilters } from '../../ui/use-url-filters.ts';
import { ShiftStatusChip } from '../patrol/StateChips.tsx';
import { formatShiftDateAndTimes } from './shift-labels.ts';

const FILTER_NAMES = ['siteId', 'guardId', 'status', 'date', 'upcoming'] as const;
const STATUS_FILTERS = [...SHIFT_STATUSES, 'cancelled'] as const;
/** The list is newest first, so months of planned shifts would otherwise precede the current ones. */
const LOOKAHEAD_MINUTES = 180;

function truncateToHour(instant: Instant): Instant {
  const date = new Date(instant);
  date.setUTCMinutes(0, 0, 0);
  return date.toISOString();
}

function useShiftParameters() {
  const { filters, isFiltered } = useUrlFilters('search', ...FILTER_NAMES);
  const { upcoming, status, ...otherFilters } = filters;
  // Whole hours, because a changed parameter reloads the list from its first page.
  const lookaheadEnd = truncateToHour(addMinutes(useNow(), LOOKAHEAD_MINUTES));
  const includesUpcoming = Boolean(upcoming ?? filters.date) || status === 'planned' || status === 'cancelled';
  const parameters = {
    ...otherFilters,
    ...(status === 'cancelled' ? { cancelled: 'true' } : { status }),
    startsBefore: includesUpcoming ? undefined : lookaheadEnd,
  };
  return { parameters, isFiltered };
}

function ShiftToolbar() {
  const t = useTranslate();
  const { parameters } = useShiftParameters();
  const statusOptions = STATUS_FILTERS.map((value) => ({ value, label: t(`patrol.shiftStatus.${value}`) }));
  const openRejectedOperations = () => router.push('/shifts/rejected-operations');
  return (
    <ListToolbar
      filterNames={FILTER_NAMES}
      secondaryActions={
        <>
          <Button icon="cloud-alert-outline" label={t('shifts.rejected.title')} onPress={openRejectedOperations} />
          <ListExportButton collection="shifts" query={parameters} />
        </>
      }
    >
      <SiteFilter />
      <GuardFilter />
      <SelectFilter name="status" label={t('common.status')} options={statusOptions} />
      <DateFilter name="date" label={t('shifts.date')} />
      <CheckboxFilter name="upcoming" label={t('shifts.includeUpcoming')} />
    </ListToolbar>
  );
}

function ShiftResult({ shift }: { shift: ShiftDetail }) {
  const t = useTranslate();
  const { formatPercent } = useFormatter();
  const { summary } = shift;
  if (!hasPatrolResult(shift)) return null;
  return (
    <Row wrap>
      <Text variant="readout">{formatPercent(summary.progressPercent)}</Text>
      {summary.flaggedCount > 0 && (
        <Text variant="captionStrong" color="warning">
          {t('dashboard.flaggedCount', { count: summary.flaggedCount })}
        </Text>
      )}
    </Row>
  );
}

export function ShiftList() {
  const t = useTranslate();
  const formatter = useFormatter();
  const { selectedId, openRecord } = useRecordNavigation('/shifts');
  const { parameters, isFiltered } = useShiftParameters();
  const getGuardName = (shift: ShiftDetail) => shift.guardName ?? t('shifts.unassigned');
  const formatPlannedTime = (shift: ShiftDetail) => formatShiftDateAndTimes(formatter, shift);
  return (
    <RecordList
      query={usePagedQuery('/shifts', ShiftDetailSchema, parameters)}
      columns={[
        { label: t('common.site'), flex: 3, render: (shift) => shift.siteName },
        { label: t('common.guard'), flex: 3, render: getGuardName },
        { label: t('shifts.planned'), flex: 3, render: formatPlannedTime },
        {
          label: t('common.status'),
          flex: 2,
          minWidth: MIN_COLUMN_WIDTHS.status,
          render: (shift) => <ShiftStatusChip shift={shift} />,
        },
        { label: t('shifts.progress'), flex: 2, render: (shift) => <ShiftResult shift={shift} /> },
      ]}
      renderCard={(shift) => (
        <Column gap="none">
          <Row wrap gap="xs" justify="space-between">
            <Text variant="strong">{shift.siteName}</Text>
            <ShiftStatusChip shift={shift} />
          </Row>
          <Row wrap gap="xs" justify="space-between">
            <Text>{getGuardName(shift)}</Text>
            <ShiftResult shift={shift} />
          </Row>
          <Text variant="caption">{formatPlannedTime(shift)}</Text>
        </Column>
      )}
      toolbar={<ShiftToolbar />}
      empty={{
        icon: 'shield-outline',
        title: t('shifts.empty'),
        hint: t('shifts.emptyHint'),
        action: { label: t('dashboard.openRoster'), onPress: () => router.push('/roster') },
      }}
      isFiltered={isFiltered}
      selectedId={selectedId}
      onPressItem={({ id }) => openRecord(id)}
    />
  );
}
