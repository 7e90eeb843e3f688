import { type Alert, ALERT_STATUSES, ALERT_TYPES, AlertDetailSchema, AlertSchema } from '@patrol/domain/schemas/alerts';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { useApiQuery, usePagedQuery } from '../../queries/use-queries.ts';
import { Icon } from '../../ui/Icon.tsx';
import { SelectFilter, SiteFilter } from '../../ui/inputs/Filters.tsx';
import { Column, Row } from '../../ui/Layout.tsx';
import { ListDetailScreen } from '../../ui/ListDetailScreen.tsx';
import { ListToolbar } from '../../ui/ListToolbar.tsx';
import { useRecordNavigation } from '../../ui/record-navigation.ts';
import { RecordList } from '../../ui/RecordList.tsx';
import { QueryView } from '../../ui/States.tsx';
import { Text } from '../../ui/Text.tsx';
import { useUrlFilters } from '../../ui/use-url-filters.ts';
import { AlertDetailView } from './AlertDetailView.tsx';
import { AlertStatusChip } from './AlertStatusChip.tsx';
import { ALERT_TYPE_APPEARANCES } from './appearances.ts';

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

function AlertTypeLabel({ type }: Pick<Alert, 'type'>) {
  const t = useTranslate();
  const { icon, tone } = ALERT_TYPE_APPEARANCES[type];
  return (
    <Row>
      <Icon name={icon} color={tone} />
      <Text variant="strong" color={type === 'sos' ? 'danger' : 'text'}>
        {t(`safety.type.${type}`)}
      </Text>
    </Row>
  );
}

function AlertList() {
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
        { label: t('safety.alerts.alert'), flex: 1.4, render: ({ type }) => <AlertTypeLabel type={type} /> },
        { label: t('common.site'), render: ({ siteName }) => siteName },
        { label: t('common.guard'), render: getGuardName },
        { label: t('safety.alerts.raisedAt'), render: formatRaisedAt },
        { label: t('common.status'), render: ({ status }) => <AlertStatusChip status={status} /> },
      ]}
      renderCard={(alert) => (
        <>
          <Row>
            <Column fill>
              <AlertTypeLabel type={alert.type} />
            </Column>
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

function SelectedAlert({ id }: { id: string }) {
  const query = useApiQuery(`/alerts/${id}`, AlertDetailSchema);
  return <QueryView query={query}>{(alert) => <AlertDetailView alert={alert} />}</QueryView>;
}

export function AlertsScreen() {
  const t = useTranslate();
  return (
    <ListDetailScreen
      basePath="/alerts"
      listTitle={t('navigation.alerts')}
      detailTitle={t('safety.alerts.alert')}
      list={<AlertList />}
      renderDetail={(id) => <SelectedAlert id={id} />}
    />
  );
}
