import { describeDuration, describePassFlag } from '../locales/describe.ts';
import { NO_VALUE } from '../locales/format.ts';
import type { Period } from '../rules/report-periods.ts';
import type { AttendanceReport, ComplianceReport, FlaggedPass, ReportHeader } from '../schemas/reports.ts';
import type { Fact, Localiser } from './view.ts';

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

export function describeShiftCounts({ t }: Localiser, { rows, totals }: ComplianceReport | AttendanceReport): string {
  return t('reports.shiftCounts', {
    counted: totals.countedShiftCount,
    uncounted: rows.length - totals.countedShiftCount,
    cancelled: totals.cancelledCount,
  });
}

/** One sentence for each flag of the pass. */
export function describeFlaggedPass({ t }: Localiser, pass: FlaggedPass): string[] {
  return pass.flags.map((flag) => describePassFlag(t, flag, pass));
}

/** Whom and what a report covers. */
export function getReportFacts(localiser: Localiser, report: ReportHeader): Fact[] {
  const { t } = localiser;
  const siteNames = report.sites.map((site) => site.name);
  const timezones = new Set(report.sites.map((site) => site.timezone));
  return [
    { label: t('common.client'), value: report.clientName ?? '' },
    { label: t(siteNames.length === 1 ? 'common.site' : 'reports.sites'), value: describeSites(localiser, siteNames) },
    { label: t('reports.period'), value: describePeriod(localiser, report) },
    { label: t('reports.timezone'), value: [...timezones].join(', ') },
  ].filter(({ value }) => value !== '');
}
