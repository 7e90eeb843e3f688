import { addDays, addMinutes, type Instant } from '@patrol/domain/rules/time';
import type { UrgentReason } from '@patrol/domain/schemas/dashboard';
import { sql } from 'kysely';
import type { Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import type { Database } from '../../database/connection.ts';
import { joinById } from '../../database/joins.ts';
import { getNameSortKey } from '../../database/pagination.ts';
import { matchPlannedEndAfter, selectAccessibleShifts } from '../shifts/queries.ts';

const DUE_WITHIN_MINUTES = 120;
const UNASSIGNED_WITHIN_DAYS = 2;
const REJECTED_WITHIN_DAYS = 1;

const SHIFT_COLUMNS = ['id', 'siteId', 'siteName', 'timezone', 'guardName', 'plannedStart', 'plannedEnd'] as const;

export function listActiveShifts(database: Database, caller: Caller) {
  return selectAccessibleShifts(database, caller)
    .select(SHIFT_COLUMNS)
    .select(['status', 'actualStart', 'actualEnd', 'flags', 'routePlan', 'passGrid', 'flaggedCount'])
    .select(['lastContactAt', 'lastLat', 'lastLng', 'lastPositionAt'])
    .where('status', '=', 'active')
    .where('cancelledAt', 'is', null)
    .orderBy(getNameSortKey(sql.ref('siteName')))
    .orderBy('id')
    .execute();
}

/** Includes missed shifts until their planned end, because their sites still lack a guard. */
export function listUpcomingShifts(database: Database, caller: Caller, now: Instant) {
  return selectAccessibleShifts(database, caller)
    .select(SHIFT_COLUMNS)
    .where('status', 'in', ['planned', 'missed'])
    .where('cancelledAt', 'is', null)
    .where(matchPlannedEndAfter(now))
    .where('plannedStart', '<=', addDays(now, UNASSIGNED_WITHIN_DAYS))
    .where((eb) => eb('guardId', 'is', null).or('plannedStart', '<=', addMinutes(now, DUE_WITHIN_MINUTES)))
    .orderBy('plannedStart')
    .orderBy('id')
    .execute();
}

/** SOS alerts, welfare alerts and urgent events that are open or acknowledged, last received first. */
export function listUrgentRecords(database: Database, caller: Caller) {
  const alerts = database
    .selectFrom('alerts')
    .innerJoin('sites', (join) => join.on(joinById('sites', 'alerts.siteId')))
    .select(['alerts.id', 'siteId', 'shiftId', 'sites.name as siteName', 'alerts.createdAt as receivedAt'])
    .select([sql<UrgentReason>`type`.as('reason'), sql<boolean>`status = 'open'`.as('isOpen')])
    .where(matchScope(caller, 'alerts'))
    .where('type', 'in', ['sos', 'welfare_check_overdue'])
    .where('status', '!=', 'resolved');
  return database
    .selectFrom('events')
    .innerJoin('sites', (join) => join.on(joinById('sites', 'events.siteId')))
    .select(['events.id', 'siteId', 'shiftId', 'sites.name as siteName', 'events.syncedAt as receivedAt'])
    .select([sql<UrgentReason>`'urgent_event'`.as('reason'), sql<boolean>`status = 'open'`.as('isOpen')])
    .where(matchScope(caller, 'events'))
    .where('isUrgent', '=', true)
    .where('status', '!=', 'closed')
    .unionAll(alerts)
    .orderBy('receivedAt', 'desc')
    .execute();
}

export function listSiteLocations(database: Database, caller: Caller) {
  return database
    .selectFrom('sites')
    .select(['id', 'name', 'lat', 'lng'])
    .where(matchScope(caller, 'sites'))
    .where('deletedAt', 'is', null)
    .where('archived', '=', false)
    .orderBy('name')
    .orderBy('id')
    .execute();
}

export async function countRecentRejections(database: Database, caller: Caller, now: Instant): Promise<number> {
  const { rowCount } = await database
    .selectFrom('rejectedOperations')
    .select(({ fn }) => fn.countAll<number>().as('rowCount'))
    .where(matchScope(caller, 'rejectedOperations'))
    .where('receivedAt', '>', addDays(now, -REJECTED_WITHIN_DAYS))
    .executeTakeFirstOrThrow();
  return rowCount;
}
