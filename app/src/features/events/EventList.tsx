import { type FieldEvent, FieldEventSchema } from '@patrol/domain/schemas/events';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { usePagedQuery } from '../../queries/use-queries.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Column, Row } from '../../ui/Layout.tsx';
import { ListExportButton } from '../../ui/ListExportButton.tsx';
import { ListToolbar } from '../../ui/ListToolbar.tsx';
import { NEW_RECORD_ID, useRecordNavigation } from '../../ui/record-navigation.ts';
import { MIN_COLUMN_WIDTHS, RecordList } from '../../ui/RecordList.tsx';
import { Text } from '../../ui/Text.tsx';
import { useUrlFilters } from '../../ui/use-url-filters.ts';
import { EVENT_TYPE_ICONS } from './appearances.ts';
import { describeEvent } from './describe-event.ts';
import { EventStatusChip, SeverityChip } from './EventChips.tsx';
import { EVENT_FILTER_NAMES, EventFilters } from './EventFilters.tsx';

function EventSummary({ event }: { event: FieldEvent }) {
  const t = useTranslate();
  return (
    <Column gap="none">
      <Row>
        <Text variant="strong">{describeEvent(t, event)}</Text>
        {event.photoKeys.length > 0 && <Icon name="camera-outline" size={16} />}
      </Row>
      {event.text !== '' && (
        <Text variant="caption" numberOfLines={2}>
          {event.text}
        </Text>
      )}
    </Column>
  );
}

function CaptionedValue({ value, caption }: { value: string; caption: string }) {
  return (
    <Column gap="none">
      <Text>{value}</Text>
      <Text variant="caption">{caption}</Text>
    </Column>
  );
}

export function EventList() {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  const { selectedId, openRecord } = useRecordNavigation('/events');
  const { filters, isFiltered } = useUrlFilters('search', ...EVENT_FILTER_NAMES);
  const formatCreation = ({ createdAt, timezone }: FieldEvent) => formatDateTime(createdAt, timezone);
  const formatEventNumber = ({ number }: FieldEvent) => t('events.number', { number });
  return (
    <RecordList
      query={usePagedQuery('/events', FieldEventSchema, filters)}
      columns={[
        { label: t('events.event'), flex: 3, render: (event) => <EventSummary event={event} /> },
        {
          label: t('common.site'),
          flex: 1.5,
          minWidth: MIN_COLUMN_WIDTHS.site,
          render: (event) => <CaptionedValue value={event.siteName} caption={formatEventNumber(event)} />,
        },
        {
          label: t('events.time'),
          flex: 1.8,
          render: (event) => <CaptionedValue value={formatCreation(event)} caption={event.reporterName} />,
        },
        { label: t('events.severity'), flex: 1.2, minWidth: 112, render: (event) => <SeverityChip event={event} /> },
        {
          label: t('common.status'),
          flex: 1.5,
          minWidth: MIN_COLUMN_WIDTHS.status,
          render: (event) => <EventStatusChip event={event} />,
        },
      ]}
      renderCard={(event) => (
        <>
          <EventSummary event={event} />
          <Text variant="caption" color="text">
            {[event.siteName, formatEventNumber(event), formatCreation(event)].join(' · ')}
          </Text>
          <Row wrap>
            <EventStatusChip event={event} />
            <SeverityChip event={event} />
          </Row>
        </>
      )}
      toolbar={
        <ListToolbar
          filterNames={EVENT_FILTER_NAMES}
          addAction={{ label: t('events.phonedIn.action'), onPress: () => openRecord(NEW_RECORD_ID) }}
          secondaryActions={<ListExportButton collection="events" query={filters} />}
        >
          <EventFilters />
        </ListToolbar>
      }
      empty={{ icon: EVENT_TYPE_ICONS.incident, title: t('events.list.empty'), hint: t('events.list.emptyHint') }}
      isFiltered={isFiltered}
      selectedId={selectedId}
      onPressItem={({ id }) => openRecord(id)}
    />
  );
}
