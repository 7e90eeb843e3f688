import type { Language } from '@patrol/domain/locales/catalogues';
import type { Period } from '@patrol/domain/rules/report-periods';
import type { Report, ReportType } from '@patrol/domain/schemas/reports';
import type { Site } from '@patrol/domain/schemas/sites';
import { assertModuleEnabled, type Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { loadPhotos } from '../../pdf/load-photos.ts';
import { renderPdf } from '../../pdf/render.ts';
import { getOrganisation } from '../organisation/queries.ts';
import { getAccessibleRecord, getAccessibleRecords } from '../records/queries.ts';
import { computeAttendanceReport } from './attendance.ts';
import { computeComplianceReport } from './compliance.ts';
import { computeIncidentReport, computeVisitorReport } from './events.ts';
import type { ReportSource } from './queries.ts';
import { createWallClock } from './wall-clock.ts';

interface ReportRequest extends Period {
  type: ReportType;
  /** Undefined means all of the caller's sites. */
  siteIds: string[] | undefined;
  includeGuardNames: boolean;
}

const COMPUTE_BY_TYPE: Record<ReportType, (source: ReportSource) => Promise<Report>> = {
  compliance: computeComplianceReport,
  attendance: computeAttendanceReport,
  incidents: computeIncidentReport,
  visitors: computeVisitorReport,
};

async function listReportSites(database: Database, caller: Caller, siteIds: string[] | undefined): Promise<Site[]> {
  const sites =
    siteIds === undefined
      ? await database
          .selectFrom('sites')
          .selectAll()
          .where(matchScope(caller, 'sites'))
          .where('deletedAt', 'is', null)
          .execute()
      : await getAccessibleRecords(database, caller, 'sites', [...new Set(siteIds)]);
  return sites.sort((first, second) => first.name.localeCompare(second.name));
}

async function getCommonClientName(database: Database, caller: Caller, sites: Site[]): Promise<string | null> {
  const [clientId, ...otherClientIds] = new Set(sites.map((site) => site.clientId));
  if (!clientId || otherClientIds.length > 0) return null;
  return (await getAccessibleRecord(database, caller, 'clients', clientId)).name;
}

export function computeReport(context: ServerContext, caller: Caller, request: ReportRequest): Promise<Report> {
  if (request.type === 'visitors') assertModuleEnabled(caller, 'visitors');
  // One snapshot for all queries, so that a sync between two of them cannot make the report contradict itself.
  const transaction = context.database.transaction().setIsolationLevel('repeatable read');
  return transaction.execute(async (database) => {
    const sites = await listReportSites(database, caller, request.siteIds);
    const header = {
      from: request.from,
      to: request.to,
      generatedAt: context.getNow(),
      organisationName: (await getOrganisation(database, caller.orgId)).name,
      clientName: await getCommonClientName(database, caller, sites),
      sites: sites.map(({ id, name, timezone }) => ({ id, name, timezone })),
      includeGuardNames: request.includeGuardNames,
    };
    return COMPUTE_BY_TYPE[request.type]({ database, caller, header, sites, readWallClock: createWallClock() });
  });
}

export async function renderReportPdf(
  context: ServerContext,
  report: Report,
  language: Language,
  verificationUrl: string | null = null,
): Promise<Buffer> {
  const events = report.type === 'incidents' ? report.rows : [];
  const photos = await loadPhotos(context.mediaStorage, events, 'small');
  return renderPdf('report', language, { report, photos, verificationUrl });
}
