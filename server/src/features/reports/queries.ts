import type { Instant } from '@patrol/domain/rules/time';
import type { EventType } from '@patrol/domain/schemas/events';
import type { ReportHeader } from '@patrol/domain/schemas/reports';
import type { Site } from '@patrol/domain/schemas/sites';
import { sql } from 'kysely';
import type { Caller } from '../../access/caller.ts';
import type { Database } from '../../database/connection.ts';
import { matchAny } from '../../database/lists.ts';
import { selectAccessibleEvents } from '../events/queries.ts';
import { selectAccessibleShifts } from '../shifts/queries.ts';
import type { ShiftRow } from '../shifts/tables.ts';
import { matchPeriodAtSites } from '../sites/periods.ts';
import type { ReadWallClock } from './wall-clock.ts';

/** What one report is computed from. */
export interface ReportSource {
  database: Database;
  caller: Caller;
  header: ReportHeader;
  sites: Site[];
  readWallClock: ReadWallClock;
}

interface SiteRecord {
  id: string;
  siteId: string;
  siteName: string;
  timezone: string;
  guardName: string | null;
}

function selectShiftsInPeriod({ database, caller, header, sites }: ReportSource) {
  return selectAccessibleShifts(database, caller).where(matchPeriodAtSites('shiftDetails', header, sites));
}

/** PostgreSQL formats the timestamps of a year several times faster than the driver's parser does. */
function selectInstant<Column extends keyof ShiftRow>(column: Column) {
  return sql<ShiftRow[Column]>`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`.as(
    column,
  );
}

export function selectReportShifts(source: ReportSource) {
  return selectShiftsInPeriod(source)
    .select(['id', 'siteId', 'siteName', 'timezone', 'guardName', 'status', 'flags', 'flaggedCount'])
    .select([selectInstant('plannedStart'), selectInstant('plannedEnd')])
    .select([selectInstant('actualStart'), selectInstant('actualEnd')])
    .where('cancelledAt', 'is', null)
    .orderBy('shiftDetails.plannedStart')
    .orderBy('siteName')
    .orderBy('id');
}

export async function countCancelledShifts(source: ReportSource): Promise<number> {
  const { count } = await selectShiftsInPeriod(source)
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('cancelledAt', 'is not', null)
    .executeTakeFirstOrThrow();
  return count;
}

export function listReportEvents(source: ReportSource, types: readonly EventType[]) {
  return selectAccessibleEvents(source.database, source.caller)
    .select('reporters.name as guardName')
    .where(matchPeriodAtSites('events', source.header, source.sites))
    .where(matchAny('events.type', types))
    .orderBy('events.createdAt')
    .orderBy('events.number')
    .execute();
}

/** The fields that a row of every report has. `instant` decides the date that the row belongs to. */
export function getRowFields({ header, readWallClock }: ReportSource, record: SiteRecord, instant: Instant) {
  return {
    id: record.id,
    siteId: record.siteId,
    siteName: record.siteName,
    timezone: record.timezone,
    date: readWallClock(instant, record.timezone).date,
    guardName: header.includeGuardNames ? record.guardName : undefined,
  };
}
