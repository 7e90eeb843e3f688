import type { CachedEvent } from '@patrol/domain/schemas/events';
import type { Shift } from '@patrol/domain/schemas/shifts';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { isUnsent } from '../../sync/outbox.ts';
import { ExpandableRows } from '../../ui/ExpandableRows.tsx';
import { Column, Row } from '../../ui/Layout.tsx';
import { RowFrame } from '../../ui/ListRow.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { StatusChip } from '../../ui/StatusChip.tsx';
import { Text } from '../../ui/Text.tsx';
import { DELIVERY_APPEARANCES } from '../outbox/appearances.ts';
import { UnsentChip } from '../outbox/UnsentChip.tsx';
import { useCacheSection, useOperations } from '../outbox/use-guard-client.ts';
import { EVENT_STATUS_APPEARANCES } from './appearances.ts';
import { describeEvent } from './describe-event.ts';

interface OwnReport extends Omit<CachedEvent, 'number' | 'status'> {
  /** Undefined until the cache holds the event. */
  number?: number;
  status: CachedEvent['status'] | 'unsent';
}

const INITIAL_REPORT_COUNT = 3;

/** The shift's reports, newest first. */
function useOwnReports(shiftId: string): OwnReport[] {
  const cachedEvents = useCacheSection('events');
  const queuedReports = useOperations('createEvent')
    .filter((entry) => entry.payload.type !== 'visit' && !cachedEvents.some(({ id }) => id === entry.id))
    .map((entry): OwnReport => ({ ...entry.payload, id: entry.id, status: isUnsent(entry) ? 'unsent' : 'open' }));
  return [...cachedEvents, ...queuedReports].filter((report) => report.shiftId === shiftId).reverse();
}

function DeliveryChip({ status }: Pick<OwnReport, 'status'>) {
  const t = useTranslate();
  if (status === 'unsent') return <UnsentChip />;
  if (status === 'open') return <StatusChip {...DELIVERY_APPEARANCES.sent} label={t('guard.delivery.sent')} />;
  return <StatusChip {...EVENT_STATUS_APPEARANCES[status]} label={t(`common.eventStatus.${status}`)} />;
}

function OwnReportRow({ report, timezone }: { report: OwnReport; timezone: string }) {
  const t = useTranslate();
  const { formatTime } = useFormatter();
  const { number, text } = report;
  return (
    <RowFrame>
      <Column fill gap="xs">
        <Row wrap justify="space-between">
          <Text variant="readout" color="muted">
            {formatTime(report.createdAt, timezone)}
            {number !== undefined && ` · ${t('events.number', { number })}`}
          </Text>
          <DeliveryChip status={report.status} />
        </Row>
        <Text variant="strong">{describeEvent(t, report)}</Text>
        {text !== '' && (
          <Text variant="caption" numberOfLines={2}>
            {text}
          </Text>
        )}
      </Column>
    </RowFrame>
  );
}

export function OwnReports({ shift }: { shift: Shift }) {
  const t = useTranslate();
  const reports = useOwnReports(shift.id);
  if (reports.length === 0) return null;
  return (
    <Panel title={t('events.report.own')} isFlush>
      <ExpandableRows
        items={reports}
        initialCount={INITIAL_REPORT_COUNT}
        renderItem={(report) => <OwnReportRow report={report} timezone={shift.timezone} />}
      />
    </Panel>
  );
}
