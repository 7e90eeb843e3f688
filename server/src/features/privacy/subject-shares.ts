import type { DataSubject, DataSubjectDetail } from '@patrol/domain/schemas/privacy';
import type { ReportType } from '@patrol/domain/schemas/reports';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import { matchAny, matchFilters, matchSearch } from '../../database/conditions.ts';
import type { Database } from '../../database/connection.ts';
import { readWallClock } from '../../wall-clock.ts';
import { selectAccessibleEvents } from '../events/queries.ts';
import { selectAccessiblePasses } from '../passes/queries.ts';
import type { ReportShareRow } from '../report-shares/tables.ts';
import { selectAccessibleShifts } from '../shifts/queries.ts';
import { matchVisitorName } from './data-subjects.ts';
import { isFullName } from './redaction.ts';

/** What decides whether a report lists an event or a shift. */
interface ReportedRecord {
  reportTypes: ReportType[];
  siteId: string;
  date: string;
}

async function findEvents(
  database: Database,
  caller: Caller,
  condition: Expression<SqlBool>,
): Promise<ReportedRecord[]> {
  const events = await selectAccessibleEvents(database, caller)
    .clearSelect()
    .select(['events.type', 'events.siteId', 'events.createdAt', 'timezone'])
    .where(condition)
    .execute();
  return events.map(({ type, siteId, createdAt, timezone }) => ({
    reportTypes: [type === 'visit' ? 'visitors' : 'incidents'],
    siteId,
    date: readWallClock(createdAt, timezone).date,
  }));
}

async function findShifts(
  database: Database,
  caller: Caller,
  condition: Expression<SqlBool>,
): Promise<ReportedRecord[]> {
  const shifts = await selectAccessibleShifts(database, caller)
    .select(['siteId', 'plannedStart', 'timezone'])
    .where(condition)
    .execute();
  return shifts.map(({ siteId, plannedStart, timezone }) => ({
    reportTypes: ['compliance', 'attendance'],
    siteId,
    date: readWallClock(plannedStart, timezone).date,
  }));
}

/** The records for which a report names the user only if it includes guard names. */
async function findRecordsOfGuard(database: Database, caller: Caller, userId: string): Promise<ReportedRecord[]> {
  return [
    ...(await findEvents(database, caller, matchFilters({ reporterId: userId }))),
    ...(await findShifts(database, caller, matchFilters({ guardId: userId }))),
  ];
}

/** The records that have `name` in a free text that reports print. */
async function findRecordsMentioning(database: Database, caller: Caller, name: string): Promise<ReportedRecord[]> {
  if (!isFullName(name)) return [];
  const passes = await selectAccessiblePasses(database, caller)
    .where(matchSearch(name, ['reason']))
    .execute();
  const shiftIds = passes.map(({ shiftId }) => shiftId);
  const isInReason = sql<SqlBool>`(${matchSearch(name, ['lateStartReason'])} or ${matchAny('id', shiftIds)})`;
  return [
    ...(await findEvents(database, caller, matchSearch(name, ['events.text']))),
    ...(await findShifts(database, caller, isInReason)),
  ];
}

function coversAnyRecord({ type, siteIds, from, to }: ReportShareRow, records: ReportedRecord[]): boolean {
  return records.some(
    ({ reportTypes, siteId, date }) =>
      from <= date && date <= to && reportTypes.includes(type) && siteIds.includes(siteId),
  );
}

export async function listSharesNamingSubject(
  database: Database,
  caller: Caller,
  { type, id, name }: DataSubject,
): Promise<DataSubjectDetail['reportShares']> {
  const guardRecords = type === 'user' ? await findRecordsOfGuard(database, caller, id) : [];
  const visits = type === 'visitor' ? await findEvents(database, caller, matchVisitorName(name)) : [];
  const mentions = await findRecordsMentioning(database, caller, name);
  const shares = await database
    .selectFrom('reportShares')
    .selectAll()
    .where(matchScope(caller, 'reportShares'))
    .where('deletedAt', 'is', null)
    .orderBy('createdAt', 'desc')
    .execute();
  return shares.filter(
    (share) =>
      (share.includeGuardNames && coversAnyRecord(share, guardRecords)) ||
      coversAnyRecord(share, visits) ||
      coversAnyRecord(share, mentions),
  );
}
