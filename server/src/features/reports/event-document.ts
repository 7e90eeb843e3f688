import { describeEventCategory } from '@patrol/domain/locales/describe';
import { formatCoordinates, formatTimeZone, NO_VALUE } from '@patrol/domain/locales/format';
import { createTable } from '@patrol/domain/report-views/columns';
import { describeMinutes } from '@patrol/domain/report-views/describe';
import { describeEventTitle } from '@patrol/domain/report-views/incidents';
import type { Fact, Localiser, ReportTable } from '@patrol/domain/report-views/view';
import { hasCoordinates } from '@patrol/domain/rules/distance';
import { getTimelineSteps } from '@patrol/domain/rules/event-timeline';
import { getElapsedMinutes } from '@patrol/domain/rules/report-totals';
import type { Instant } from '@patrol/domain/rules/time';
import type { EventDetail } from '@patrol/domain/schemas/events';
import type { TDocumentDefinitions } from 'pdfmake/interfaces.js';
import { drawParagraph } from '../../pdf/blocks.ts';
import { createDocument, type DocumentOrigin } from '../../pdf/document.ts';
import type { Photos } from '../../pdf/load-photos.ts';
import { drawPhotos } from '../../pdf/photo-grid.ts';
import { drawTable } from '../../pdf/table.ts';

interface EventDocumentInput extends DocumentOrigin {
  event: EventDetail;
  photos: Photos;
}

function getEventFacts(localiser: Localiser, event: EventDetail): Fact[] {
  const { t } = localiser;
  const describeTimeUntil = (instant: Instant | null) =>
    describeMinutes(localiser, getElapsedMinutes(event.createdAt, instant));
  const visitFacts = [
    { label: t('reports.visitor'), value: event.visitorName ?? NO_VALUE },
    { label: t('reports.duration'), value: describeTimeUntil(event.checkedOutAt) },
  ];
  const incidentFacts = [
    { label: t('reports.category'), value: describeEventCategory(t, event.category) },
    { label: t('reports.severity'), value: t(`common.severity.${event.severity}`) },
    { label: t('common.status'), value: t(`common.eventStatus.${event.status}`) },
    { label: t('reports.toAcknowledge'), value: describeTimeUntil(event.acknowledgedAt) },
    { label: t('reports.toClose'), value: describeTimeUntil(event.closedAt) },
  ];
  return [
    { label: t('common.site'), value: event.siteName },
    ...(event.type === 'visit' ? visitFacts : incidentFacts),
    {
      label: t('reports.pdf.location'),
      value: hasCoordinates(event) ? formatCoordinates(event) : NO_VALUE,
    },
    { label: t('reports.timezone'), value: formatTimeZone(event.timezone) },
  ];
}

function createTimelineTable({ t, formatDateTime }: Localiser, event: EventDetail): ReportTable {
  const rows = getTimelineSteps(event).map((step, index) => ({ ...step, id: String(index) }));
  return createTable(rows, {
    title: t('events.timeline.title'),
    columns: [
      {
        label: t('reports.pdf.time'),
        kind: 'text',
        flex: 2,
        getText: (step) => formatDateTime(step.at, event.timezone),
      },
      {
        label: t('reports.pdf.step'),
        kind: 'text',
        flex: 3.5,
        getText: ({ action, userName = '' }) => t(`events.timeline.${action}`, { name: userName }),
      },
      { label: t('reports.pdf.note'), kind: 'paragraph', flex: 5, getText: (step) => step.note ?? '' },
    ],
  });
}

export function createEventDocument(localiser: Localiser, input: EventDocumentInput): TDocumentDefinitions {
  const { t, formatDateTime } = localiser;
  const { event, photos } = input;
  return createDocument(localiser, {
    organisationName: input.organisationName,
    generatedAt: input.generatedAt,
    title: describeEventTitle(localiser, event),
    subtitle: formatDateTime(event.createdAt, event.timezone),
    timezone: event.timezone,
    facts: getEventFacts(localiser, event),
    content: [
      drawParagraph(t('reports.description'), event.text),
      drawParagraph(t('reports.pdf.notes'), event.flags.map((flag) => t(`events.flag.${flag}`)).join('\n')),
      drawTable(localiser, createTimelineTable(localiser, event)),
      drawPhotos(localiser, [event], photos),
    ],
  });
}
