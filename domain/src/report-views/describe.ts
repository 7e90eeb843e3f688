import { describeDuration, describePassFlag } from '../locales/describe.ts';
import { formatTimeZone, NO_VALUE } from '../locales/format.ts';
import type { Period } from '../rules/report-periods.ts';
import type { AttendanceReport, ComplianceReport, FlaggedPass, Report, ReportHeader } from '../schemas/reports.ts';
import type { Fact, Localiser, ReportTable } from './view.ts';

type Truncation = Pick<ReportTable, 'totalCount' | 'note'>;

const MAX_LISTED_SITE_COUNT = 5;

export function describePeriod({ formatCalendarDate }: Localiser, { from, to }: Period): string {
  return from === to ? formatCalendarDate(from) : `${formatCalendarDate(from)} – ${formatCalendarDate(to)}`;
}

export function describeSites({ t }: Localiser, siteNames: string[]): string {
  if (siteNames.length > MAX_LISTED_SITE_COUNT) return t('reports.siteCount', { count: siteNames.length });
  return siteNames.join(', ');
}

export function describeMinutes({ t }: Localiser, minutes: number | null): string {
  return minutes === null ? NO_VALUE : describeDuration(t, minutes);
}

export function describeShiftCounts(
  { t }: Localiser,
  { rowCount, totals }: ComplianceReport | AttendanceReport,
): string {
  return t('reports.shiftCounts', {
    counted: totals.countedShiftCount,
    uncounted: rowCount - totals.countedShiftCount,
    cancelled: totals.cancelledCount,
  });
}

export function getRowTruncation({ t }: Localiser, { rows, rowCount: totalCount }: Report): Truncation {
  if (rows.length === totalCount) return {};
  return { totalCount, note: t('reports.rowsTruncated', { shownCount: rows.length, totalCount }) };
}

export function getExceptionTruncation({ t }: Localiser, report: ComplianceReport | AttendanceReport): Truncation {
  const shownCount = report.exceptions.length;
  const totalCount = report.totals.exceptionCount;
  if (shownCount === totalCount) return {};
  return { totalCount, note: t('reports.exceptionsTruncated', { shownCount, totalCount }) };
}

export function getFlagNotes({ t }: Localiser, { flaggedCount }: { flaggedCount: number }): string[] {
  return flaggedCount > 0 ? [t('reports.definition.flagged')] : [];
}

/** One sentence for each flag of the pass. */
export function describeFlaggedPass({ t }: Localiser, pass: FlaggedPass): string[] {
  return pass.flags.map((flag) => describePassFlag(t, flag, pass));
}

/** Whom and what a report covers. */
export function getReportFacts(localiser: Localiser, report: ReportHeader): Fact[] {
  const { t } = localiser;
  const siteNames = report.sites.map((site) => site.name);
  const timezones = new Set(report.sites.map((site) => formatTimeZone(site.timezone)));
  return [
    { label: t('common.client'), value: report.clientName ?? '' },
    { label: t(siteNames.length === 1 ? 'common.site' : 'reports.sites'), value: describeSites(localiser, siteNames) },
    { label: t('reports.period'), value: describePeriod(localiser, report) },
    { label: t('reports.timezone'), value: [...timezones].join(', ') },
  ].filter(({ value }) => value !== '');
}
