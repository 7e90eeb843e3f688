import { type Alert, ALERT_STATUSES, ALERT_TYPES, AlertSchema } from '@patrol/domain/schemas/alerts';
import { StyleSheet } from 'react-native';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { usePagedQuery } from '../../queries/use-queries.ts';
import { Icon } from '../../ui/Icon.tsx';
import { SelectFilter, SiteFilter } from '../../ui/inputs/Filters.tsx';
import { Row } from '../../ui/Layout.tsx';
import { ListToolbar } from '../../ui/ListToolbar.tsx';
import { useRecordNavigation } from '../../ui/record-navigation.ts';
import { MIN_COLUMN_WIDTHS, RecordList } from '../../ui/RecordList.tsx';
import { Text } from '../../ui/Text.tsx';
import { useUrlFilters } from '../../ui/use-url-filters.ts';
import { AlertStatusChip } from './AlertStatusChip.tsx';
import { ALERT_TYPE_APPEARANCES, isUnresolvedSos } from './appearances.ts';

const FILTER_NAMES = ['siteId', 'status', 'type'] as const;
const STATUS_FILTERS = ['unresolved', ...ALERT_STATUSES] as const;

function AlertToolbar() {
  const t = useTranslate();
  const statusOptions = STATUS_FILTERS.map((value) => ({ value, label: t(`safety.status.${value}`) }));
  const typeOptions = ALERT_TYPES.map((value) => ({ value, label: t(`safety.type.${value}`) }));
  return (
    <ListToolbar filterNames={FILTER_NAMES}>
      <SiteFilter />
      <SelectFilter name="status" label={t('common.status')} options={statusOptions} />
      <SelectFilter name="type" label={t('safety.alerts.type')} options={typeOptions} />
    </ListToolbar>
  );
}

function AlertTypeLabel({ alert }: { alert: Alert }) {
  const t = useTranslate();
  const { icon, tone } = ALERT_TYPE_APPEARANCES[alert.type];
  return (
    <Row style={styles.typeLabel}>
      <Icon name={icon} color={alert.status === 'resolved' ? 'muted' : tone} />
      <Text variant="strong" color={isUnresolvedSos(alert) ? 'danger' : 'text'}>
        {t(`safety.type.${alert.type}`)}
      </Text>
    </Row>
  );
}

export function AlertList() {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  const { selectedId, openRecord } = useRecordNavigation('/alerts');
  const { filters, isFiltered } = useUrlFilters('search', ...FILTER_NAMES);
  const getGuardName = (alert: Alert) => alert.guardName ?? t('safety.alerts.noGuard');
  const formatRaisedAt = (alert: Alert) => formatDateTime(alert.createdAt, alert.timezone);
  return (
    <RecordList
      query={usePagedQuery('/alerts', AlertSchema, filters)}
      columns={[
        { label: t('safety.alerts.alert'), flex: 1.5, render: (alert) => <AlertTypeLabel alert={alert} /> },
        { label: t('common.site'), minWidth: MIN_COLUMN_WIDTHS.site, render: ({ siteName }) => siteName },
        { label: t('common.guard'), render: getGuardName },
        { label: t('safety.alerts.raisedAt'), render: formatRaisedAt },
        {
          label: t('common.status'),
          minWidth: MIN_COLUMN_WIDTHS.status,
          render: ({ status }) => <AlertStatusChip status={status} />,
        },
      ]}
      renderCard={(alert) => (
        <>
          <Row wrap justify="space-between">
            <AlertTypeLabel alert={alert} />
            <AlertStatusChip status={alert.status} />
          </Row>
          <Text>{`${alert.siteName} · ${getGuardName(alert)}`}</Text>
          <Text variant="caption">{formatRaisedAt(alert)}</Text>
        </>
      )}
      toolbar={<AlertToolbar />}
      empty={{ icon: 'bell-check-outline', title: t('safety.alerts.none'), hint: t('safety.alerts.noneHint') }}
      isFiltered={isFiltered}
      selectedId={selectedId}
      onPressItem={({ id }) => openRecord(id)}
    />
  );
}

const styles = StyleSheet.create({ typeLabel: { flexShrink: 1 } });
