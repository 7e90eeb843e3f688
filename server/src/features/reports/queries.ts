import type { Instant } from '@patrol/domain/rules/time';
import type { EventType } from '@patrol/domain/schemas/events';
import type { ReportHeader } from '@patrol/domain/schemas/reports';
import type { Site } from '@patrol/domain/schemas/sites';
import { type Expression, sql } from 'kysely';
import type { Caller } from '../../access/caller.ts';
import { matchAny } from '../../database/conditions.ts';
import type { Database } from '../../database/connection.ts';
import { readWallClock } from '../../wall-clock.ts';
import { selectAccessibleEvents } from '../events/queries.ts';
import { selectAccessibleShifts } from '../shifts/queries.ts';
import { matchPeriodAtSites } from '../sites/periods.ts';

/** What one report is computed from. */
export interface ReportSource {
  transaction: Database;
  caller: Caller;
  header: ReportHeader;
  /** Sorted by name. */
  sites: Site[];
}

interface SiteRecord {
  id: string;
  siteId: string;
  siteName: string;
  timezone: string;
  guardName: string | null;
}

/** PostgreSQL formats the timestamps of a year several times faster than the driver's parser does. */
export function formatInstant<Value extends Instant | null>(column: Expression<Value>) {
  return sql<Value>`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function selectShiftsInPeriod({ transaction, caller, header, sites }: ReportSource) {
  return selectAccessibleShifts(transaction, caller).where(matchPeriodAtSites('shiftDetails', header, sites));
}

export function selectReportShifts(source: ReportSource) {
  // Per row, a lookup in an object costs far less than a sort key of the name or a search in an array.
  const siteIndexesById = Object.fromEntries(source.sites.map(({ id }, index) => [id, index]));
  return selectShiftsInPeriod(source)
    .select(['id', 'siteId', 'siteName', 'timezone', 'guardName', 'status', 'flags', 'flaggedCount'])
    .select(({ ref }) => [
      formatInstant(ref('plannedStart')).as('plannedStart'),
      formatInstant(ref('plannedEnd')).as('plannedEnd'),
      formatInstant(ref('actualStart')).as('actualStart'),
      formatInstant(ref('actualEnd')).as('actualEnd'),
    ])
    .where('cancelledAt', 'is', null)
    .orderBy('shiftDetails.plannedStart')
    .orderBy(sql`(${siteIndexesById}::jsonb -> site_id)::integer`)
    .orderBy('id');
}

export async function countCancelledShifts(source: ReportSource): Promise<number> {
  const { count } = await selectShiftsInPeriod(source)
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('cancelledAt', 'is not', null)
    .executeTakeFirstOrThrow();
  return count;
}

export function selectReportEvents({ transaction, caller, header, sites }: ReportSource, types: readonly EventType[]) {
  return selectAccessibleEvents(transaction, caller)
    .clearSelect()
    .select(['events.id', 'events.siteId', 'events.number', 'events.text'])
    .select(['sites.name as siteName', 'sites.timezone', 'reporters.name as guardName'])
    .select(({ ref }) => formatInstant(ref('events.createdAt')).as('createdAt'))
    .where(matchPeriodAtSites('events', header, sites))
    .where(matchAny('events.type', types))
    .orderBy('events.createdAt')
    .orderBy('events.number');
}

/** The fields that a row of every report has. `instant` decides the date that the row belongs to. */
export function getRowFields({ header }: ReportSource, record: SiteRecord, instant: Instant) {
  return {
    id: record.id,
    siteId: record.siteId,
    siteName: record.siteName,
    timezone: record.timezone,
    date: readWallClock(instant, record.timezone).date,
    guardName: header.includeGuardNames ? record.guardName : undefined,
  };
}
