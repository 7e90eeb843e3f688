import { SHIFT_STATUSES, type ShiftDetail, ShiftDetailSchema } from '@patrol/domain/schemas/shifts';
import { router } from 'expo-router';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { usePagedQuery } from '../../queries/use-queries.ts';
import { Button, IconButton } from '../../ui/Button.tsx';
import { DateInput } from '../../ui/inputs/DateInput.tsx';
import { RecordInput } from '../../ui/inputs/RecordInput.tsx';
import { SearchInput } from '../../ui/inputs/SearchInput.tsx';
import { SelectInput } from '../../ui/inputs/SelectInput.tsx';
import { Column, Row } from '../../ui/Layout.tsx';
import { useRecordNavigation } from '../../ui/ListDetailScreen.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { Text } from '../../ui/Text.tsx';
import { useUrlFilters } from '../../ui/use-url-filters.ts';
import { ShiftStatusChip } from '../patrol/StateChips.tsx';

const FILTER_NAMES = ['search', 'siteId', 'guardId', 'status', 'date'] as const;
const STATUS_FILTERS = [...SHIFT_STATUSES, 'cancelled'] as const;

function ShiftFilters() {
  const t = useTranslate();
  const { filters, setFilters } = useUrlFilters(...FILTER_NAMES);
  return (
    <>
      <SearchInput value={filters.search} onChange={(search) => setFilters({ search })} />
      <RecordInput
        isInline
        path="/sites"
        label={t('common.site')}
        nullLabel={t('common.all')}
        value={filters.siteId}
        onChange={(siteId) => setFilters({ siteId })}
      />
      <RecordInput
        isInline
        path="/users"
        query={{ role: 'guard' }}
        label={t('common.guard')}
        nullLabel={t('common.all')}
        value={filters.guardId}
        onChange={(guardId) => setFilters({ guardId })}
      />
      <SelectInput
        isInline
        label={t('common.status')}
        nullLabel={t('common.all')}
        options={STATUS_FILTERS.map((value) => ({ value, label: t(`patrol.shiftStatus.${value}`) }))}
        value={filters.status}
        onChange={(status) => setFilters({ status })}
      />
      <DateInput
        isInline
        label={t('dashboard.shifts.date')}
        value={filters.date}
        onChange={(date) => setFilters({ date })}
      />
      {filters.date !== undefined && (
        <IconButton icon="close" label={t('dashboard.shifts.clearDate')} onPress={() => setFilters({ date: null })} />
      )}
      <Button
        variant="text"
        label={t('dashboard.rejected.title')}
        onPress={() => router.push('/shifts/rejected-operations')}
      />
    </>
  );
}

function ShiftResult({ shift: { status, cancelledAt, summary } }: { shift: ShiftDetail }) {
  const t = useTranslate();
  const { formatPercent } = useFormatter();
  if (status === 'planned' || cancelledAt !== null) return null;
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
  const { formatDate, formatTimeRange } = useFormatter();
  const { selectedId, openRecord } = useRecordNavigation('/shifts');
  const { filters, isFiltered } = useUrlFilters(...FILTER_NAMES);
  const parameters = filters.status === 'cancelled' ? { ...filters, status: undefined, cancelled: 'true' } : filters;
  const getGuardName = (shift: ShiftDetail) => shift.guardName ?? t('dashboard.shifts.unassigned');
  const formatPlannedTime = ({ plannedStart, plannedEnd, timezone }: ShiftDetail) =>
    `${formatDate(plannedStart, timezone)} · ${formatTimeRange(plannedStart, plannedEnd, timezone)}`;
  return (
    <RecordList
      query={usePagedQuery('/shifts', ShiftDetailSchema, parameters)}
      columns={[
        { label: t('common.site'), flex: 3, render: (shift) => shift.siteName },
        { label: t('common.guard'), flex: 3, render: getGuardName },
        { label: t('dashboard.shifts.planned'), flex: 3, render: formatPlannedTime },
        { label: t('common.status'), flex: 2, render: (shift) => <ShiftStatusChip shift={shift} /> },
        { label: t('dashboard.shifts.progress'), flex: 2, render: (shift) => <ShiftResult shift={shift} /> },
      ]}
      renderCard={(shift) => (
        <Column gap="none">
          <Row justify="space-between">
            <Text variant="strong">{shift.siteName}</Text>
            <ShiftStatusChip shift={shift} />
          </Row>
          <Row justify="space-between">
            <Text>{getGuardName(shift)}</Text>
            <ShiftResult shift={shift} />
          </Row>
          <Text variant="caption">{formatPlannedTime(shift)}</Text>
        </Column>
      )}
      toolbar={<ShiftFilters />}
      empty={{
        icon: 'shield-outline',
        title: t('dashboard.shifts.empty'),
        hint: t('dashboard.shifts.emptyHint'),
        action: { label: t('dashboard.openRoster'), onPress: () => router.push('/roster') },
      }}
      isFiltered={isFiltered}
      selectedId={selectedId}
      onPressItem={({ id }) => openRecord(id)}
    />
  );
}
