import { compareByName } from '@patrol/domain/rules/names';
import type { Period } from '@patrol/domain/rules/report-periods';
import type { Instant } from '@patrol/domain/rules/time';
import { type Report, type ReportRow, ReportSchema, type ReportType } from '@patrol/domain/schemas/reports';
import type { Site } from '@patrol/domain/schemas/sites';
import pLimit from 'p-limit';
import * as v from 'valibot';
import { assertModuleEnabled, type Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { ApiError } from '../../http/api-error.ts';
import { getOrganisation } from '../organisation/queries.ts';
import { getAccessibleRecord, getAccessibleRecords } from '../records/queries.ts';
import { computeAttendanceReport } from './attendance.ts';
import { computeComplianceReport } from './compliance.ts';
import { computeIncidentReport } from './incidents.ts';
import type { ReportSource } from './queries.ts';
import { createRowCollector, type RowCollector, type WriteRows } from './row-collector.ts';
import { computeVisitorReport } from './visitors.ts';

export interface ReportRequest<Type extends ReportType = ReportType> extends Period {
  type: Type;
  /** Undefined means all of the caller's sites. */
  siteIds: string[] | undefined;
  includeGuardNames: boolean;
  signal?: AbortSignal;
}

const COMPUTE_BY_TYPE: {
  [Type in ReportType]: (source: ReportSource, collector: RowCollector<ReportRow<Type>>) => Promise<Report>;
} = {
  compliance: computeComplianceReport,
  attendance: computeAttendanceReport,
  incidents: computeIncidentReport,
  visitors: computeVisitorReport,
};

// A report holds a database connection for up to seconds, so reports must not take the whole pool.
const limitConcurrency = pLimit(4);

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
  return sites.sort(compareByName);
}

async function getCommonClientName(database: Database, caller: Caller, sites: Site[]): Promise<string | null> {
  const [clientId, ...otherClientIds] = new Set(sites.map((site) => site.clientId));
  if (!clientId || otherClientIds.length > 0) return null;
  return (await getAccessibleRecord(database, caller, 'clients', clientId)).name;
}

async function loadSource(
  transaction: Database,
  caller: Caller,
  { from, to, siteIds, includeGuardNames }: ReportRequest,
  generatedAt: Instant,
): Promise<ReportSource> {
  const sites = await listReportSites(transaction, caller, siteIds);
  const header = {
    from,
    to,
    generatedAt,
    organisationName: (await getOrganisation(transaction, caller.orgId)).name,
    clientName: await getCommonClientName(transaction, caller, sites),
    sites: sites.map(({ id, name, timezone }) => ({ id, name, timezone })),
    includeGuardNames,
  };
  return { transaction, caller, header, sites };
}

/** The result has only the first rows. `writeRows` gets all of them, a batch at a time, within a transaction. */
export async function computeReport<Type extends ReportType>(
  context: ServerContext,
  caller: Caller,
  request: ReportRequest<Type>,
  writeRows?: WriteRows<ReportRow<Type>>,
): Promise<Report> {
  if (request.type === 'visitors') assertModuleEnabled(caller, 'visitors');
  const collector = createRowCollector<ReportRow<Type>>(async (rows) => {
    if (request.signal?.aborted) throw new ApiError('bad_request', 'the client aborted the request');
    await writeRows?.(rows);
  });
  // One snapshot for all queries, so that a sync between two of them cannot make the report contradict itself.
  const snapshot = context.database.transaction().setIsolationLevel('repeatable read');
  const report = await limitConcurrency(() =>
    snapshot.execute(async (transaction) => {
      const source = await loadSource(transaction, caller, request, context.getNow());
      return COMPUTE_BY_TYPE[request.type](source, collector);
    }),
  );
  // Parsing drops every column that is not meant for the reader.
  return v.parse(ReportSchema, report);
}
