import { formatTimeZone, NO_VALUE } from '@patrol/domain/locales/format';
import { describeActualTimes, describeAttendance } from '@patrol/domain/report-views/attendance';
import { createExplanationColumn, createTable, createTimeColumn } from '@patrol/domain/report-views/columns';
import { createSummaryMetrics } from '@patrol/domain/report-views/compliance';
import { describeFlaggedPass } from '@patrol/domain/report-views/describe';
import {
  createEventColumn,
  createEventStatusColumn,
  createSeverityColumn,
} from '@patrol/domain/report-views/incidents';
import type { Fact, Localiser, ReportTable } from '@patrol/domain/report-views/view';
import { createCheckOutColumn, createVisitorColumn } from '@patrol/domain/report-views/visitors';
import { getCheckpointStates, getShiftRounds, hasPatrolResult } from '@patrol/domain/rules/progress';
import { getShiftAttendance } from '@patrol/domain/rules/report-totals';
import type { FieldEvent } from '@patrol/domain/schemas/events';
import type { Pass } from '@patrol/domain/schemas/passes';
import type { ShiftDetail } from '@patrol/domain/schemas/shifts';
import type { TDocumentDefinitions } from 'pdfmake/interfaces.js';
import { drawMetrics, drawParagraph } from '../../pdf/blocks.ts';
import { createDocument, type DocumentOrigin } from '../../pdf/document.ts';
import type { Photos } from '../../pdf/load-photos.ts';
import { drawPhotos } from '../../pdf/photo-grid.ts';
import { drawTable } from '../../pdf/table.ts';

interface ShiftDocumentInput extends DocumentOrigin {
  shift: ShiftDetail;
  checkpointNames: Map<string, string>;
  /** In time order. */
  passes: Pass[];
  events: FieldEvent[];
  photos: Photos;
}

const STATE_TONES = { pending: 'muted', passed: 'success', late: 'warning', missed: 'danger' } as const;

function getShiftFacts(localiser: Localiser, shift: ShiftDetail): Fact[] {
  const { t, formatNumber, formatTimeRange } = localiser;
  return [
    { label: t('common.site'), value: shift.siteName },
    { label: t('common.guard'), value: shift.guardName ?? t('reports.unassigned') },
    { label: t('common.route'), value: shift.routeName ?? NO_VALUE },
    { label: t('common.status'), value: t(`patrol.shiftStatus.${shift.cancelledAt ? 'cancelled' : shift.status}`) },
    { label: t('reports.planned'), value: formatTimeRange(shift.plannedStart, shift.plannedEnd, shift.timezone) },
    { label: t('reports.worked'), value: describeActualTimes(localiser, shift) },
    { label: t('reports.hours'), value: formatNumber(getShiftAttendance(shift).workedHours) },
    { label: t('reports.timezone'), value: formatTimeZone(shift.timezone) },
  ];
}

/** One row for each expected pass. */
function createRoundTable({ t, formatTime }: Localiser, input: ShiftDocumentInput): ReportTable {
  const { shift, passes, checkpointNames, generatedAt } = input;
  const states = getCheckpointStates(shift, generatedAt);
  const passesByCell = Map.groupBy(passes, (pass) => `${pass.roundIndex} ${pass.checkpointId}`);
  const rows = getShiftRounds(shift).flatMap(({ dueAt }, roundIndex) =>
    (shift.routePlan?.checkpointIds ?? []).map((checkpointId, checkpointIndex) => {
      const id = `${roundIndex} ${checkpointId}`;
      const state = states[roundIndex]?.[checkpointIndex] ?? 'pending';
      return { id, roundIndex, dueAt, checkpointId, state, pass: passesByCell.get(id)?.[0] };
    }),
  );
  return createTable(rows, {
    title: t('reports.pdf.rounds'),
    columns: [
      { label: t('reports.pdf.round'), kind: 'text', flex: 1, getText: (row) => String(row.roundIndex + 1) },
      {
        label: t('common.checkpoint'),
        kind: 'text',
        flex: 4,
        getText: (row) => checkpointNames.get(row.checkpointId) ?? NO_VALUE,
      },
      { label: t('reports.pdf.due'), kind: 'text', flex: 1, getText: (row) => formatTime(row.dueAt, shift.timezone) },
      {
        label: t('reports.pdf.time'),
        kind: 'text',
        flex: 1,
        getText: ({ pass }) => (pass ? formatTime(pass.scannedAt, shift.timezone) : NO_VALUE),
      },
      {
        label: t('reports.pdf.method'),
        kind: 'text',
        flex: 1.4,
        getText: ({ pass }) => (pass ? t(`patrol.method.${pass.method}`) : NO_VALUE),
      },
      {
        label: t('common.status'),
        kind: 'status',
        flex: 1.6,
        getText: (row) => t(`patrol.checkpointState.${row.state}`),
        getTone: (row) => STATE_TONES[row.state],
      },
    ],
  });
}

function createFlagTable(localiser: Localiser, { shift, passes }: ShiftDocumentInput): ReportTable {
  const { t, formatTime } = localiser;
  const flaggedPasses = passes.filter((pass) => pass.flags.length > 0);
  return createTable(flaggedPasses, {
    title: t('reports.flaggedScans'),
    columns: [
      {
        label: t('reports.pdf.time'),
        kind: 'text',
        flex: 1,
        getText: (pass) => formatTime(pass.scannedAt, shift.timezone),
      },
      createExplanationColumn(localiser, (pass) => describeFlaggedPass(localiser, pass)),
    ],
  });
}

function createIncidentTable(localiser: Localiser, events: FieldEvent[]): ReportTable {
  const { t } = localiser;
  const incidents = events.filter((event) => event.type !== 'visit');
  return createTable(incidents, {
    title: t('reports.events'),
    columns: [
      createEventColumn(localiser),
      createTimeColumn(localiser, t('reports.reported')),
      createSeverityColumn(localiser),
      createEventStatusColumn(localiser),
    ],
    getDescription: (event) => event.text,
  });
}

function createVisitTable(localiser: Localiser, events: FieldEvent[]): ReportTable {
  const { t } = localiser;
  const visits = events.filter((event) => event.type === 'visit');
  return createTable(visits, {
    title: t('reports.visits'),
    columns: [
      createVisitorColumn(localiser),
      createTimeColumn(localiser, t('reports.checkedIn')),
      createCheckOutColumn(localiser),
    ],
  });
}

export function createShiftDocument(localiser: Localiser, input: ShiftDocumentInput): TDocumentDefinitions {
  const { t, formatDate } = localiser;
  const { shift, events, photos } = input;
  const hasMetrics = shift.routePlan !== null && hasPatrolResult(shift);
  return createDocument(localiser, {
    organisationName: input.organisationName,
    generatedAt: input.generatedAt,
    title: t('reports.pdf.shiftReport'),
    subtitle: formatDate(shift.plannedStart, shift.timezone),
    timezone: shift.timezone,
    facts: getShiftFacts(localiser, shift),
    content: [
      hasMetrics ? drawMetrics(createSummaryMetrics(localiser, shift.summary)) : [],
      drawParagraph(
        t('reports.pdf.notes'),
        describeAttendance(localiser, { ...shift, ...getShiftAttendance(shift) }).join('\n'),
      ),
      drawParagraph(t('reports.pdf.handoverNote'), shift.handoverNote),
      drawTable(localiser, createIncidentTable(localiser, events)),
      drawTable(localiser, createVisitTable(localiser, events)),
      drawTable(localiser, createFlagTable(localiser, input)),
      shift.cancelledAt !== null ? [] : drawTable(localiser, createRoundTable(localiser, input)),
      drawPhotos(localiser, events, photos),
    ],
  });
}
