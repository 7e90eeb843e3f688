import { NO_VALUE } from '../locales/format.ts';
import type { TranslationKey } from '../locales/translate.ts';
import type { FieldEvent } from '../schemas/events.ts';
import type { ReportHeader } from '../schemas/reports.ts';
import type { Shift } from '../schemas/shifts.ts';
import type { Localiser, ReportColumn, ReportTable, ReportTone } from './view.ts';

type ShiftRow = Pick<Shift, 'siteName' | 'timezone' | 'plannedStart' | 'plannedEnd'> & { guardName?: string | null };

/** Checks the columns against the rows, and then hides the row type so that tables can share an array. */
export function createTable<Row extends { id: string }>(
  rows: Row[],
  table: Omit<ReportTable<NoInfer<Row>>, 'rows'>,
): ReportTable {
  return { ...table, rows };
}

/** With `tone`, a value above zero stands out. */
export function createNumberColumn<Field extends string>(
  { t, formatNumber }: Localiser,
  labelKey: TranslationKey,
  field: Field,
  tone?: ReportTone,
): ReportColumn<Record<NoInfer<Field>, number | null>> {
  return {
    label: t(labelKey),
    kind: 'number',
    flex: 1.2,
    getText: (row) => formatNumber(row[field]),
    getTone: (row) => (row[field] ? tone : undefined),
  };
}

export function createPercentColumn<Field extends string>(
  { t, formatPercent }: Localiser,
  labelKey: TranslationKey,
  field: Field,
): ReportColumn<Record<NoInfer<Field>, number | null>> {
  return { label: t(labelKey), kind: 'number', flex: 1.45, getText: (row) => formatPercent(row[field]) };
}

/** Always with two decimals, so that the digits of a column line up. */
export function createHoursColumn<Field extends string>(
  localiser: Localiser,
  labelKey: TranslationKey,
  field: Field,
  tone?: ReportTone,
): ReportColumn<Record<NoInfer<Field>, number | null>> {
  const hoursFormat = new Intl.NumberFormat(localiser.t('locale'), { minimumFractionDigits: 2 });
  const formatHours = (hours: number | null) => (hours === null ? NO_VALUE : hoursFormat.format(hours));
  return {
    ...createNumberColumn(localiser, labelKey, field, tone),
    flex: 1.4,
    getText: (row) => formatHours(row[field]),
  };
}

/** No column for a report on one site. */
export function createSiteColumns({ t }: Localiser, report: ReportHeader): ReportColumn<{ siteName: string }>[] {
  if (report.sites.length === 1) return [];
  return [{ label: t('common.site'), kind: 'text', flex: 2, getText: (row) => row.siteName }];
}

/** No column for a report that leaves out guard names. */
export function createGuardColumns(
  { t }: Localiser,
  report: ReportHeader,
  labelKey: TranslationKey,
): ReportColumn<Pick<ShiftRow, 'guardName'>>[] {
  if (!report.includeGuardNames) return [];
  const unassigned = t('reports.unassigned');
  return [{ label: t(labelKey), kind: 'text', flex: 1.9, getText: (row) => row.guardName ?? unassigned }];
}

/** The columns that identify a shift: when, where and who. */
export function createShiftColumns(localiser: Localiser, report: ReportHeader): ReportColumn<ShiftRow>[] {
  const { t, formatDay, formatTimeRange } = localiser;
  return [
    {
      label: t('common.shift'),
      kind: 'text',
      flex: 1.7,
      getText: (row) => formatDay(row.plannedStart, row.timezone),
      getDetail: (row) => formatTimeRange(row.plannedStart, row.plannedEnd, row.timezone),
    },
    ...createSiteColumns(localiser, report),
    ...createGuardColumns(localiser, report, 'common.guard'),
  ];
}

export function createTimeColumn(
  { formatDay, formatTime }: Localiser,
  label: string,
): ReportColumn<Pick<FieldEvent, 'createdAt' | 'timezone'>> {
  return {
    label,
    kind: 'text',
    flex: 1.7,
    getText: (row) => formatDay(row.createdAt, row.timezone),
    getDetail: (row) => formatTime(row.createdAt, row.timezone),
  };
}

export function createExplanationColumn<Row>(
  { t }: Localiser,
  getSentences: (row: Row) => string[],
): ReportColumn<Row> {
  return {
    label: t('reports.explanation'),
    kind: 'paragraph',
    flex: 8,
    getText: (row) => getSentences(row).join('\n'),
  };
}
