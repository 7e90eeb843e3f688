import { MAX_SHIFT_MINUTES } from '@patrol/domain/limits';
import { getShiftSummary } from '@patrol/domain/rules/progress';
import { addMinutes, type Instant } from '@patrol/domain/rules/time';
import type { Page } from '@patrol/domain/schemas/lists';
import type { ShiftDetail, ShiftListQuery } from '@patrol/domain/schemas/shifts';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import { matchFilters } from '../../database/conditions.ts';
import type { Database } from '../../database/connection.ts';
import { matchReferredName } from '../../database/name-search.ts';
import { fetchPage } from '../../database/pagination.ts';
import type { Write } from '../../database/write.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { matchPeriodAtAllSites } from '../sites/periods.ts';
import type { ShiftRow } from './tables.ts';

export function addSummary(shift: ShiftRow, now: Instant): ShiftDetail {
  return { ...shift, summary: getShiftSummary(shift, now) };
}

/** The bound on `plannedStart` follows from the maximum length of a shift, and only it can use an index. */
export function matchPlannedEndAfter(instant: Instant): Expression<SqlBool> {
  return sql`planned_end > ${instant} and planned_start > ${addMinutes(instant, -MAX_SHIFT_MINUTES)}`;
}

/** Applies no scope, and finds a deleted shift too. */
export function getShift({ transaction, orgId }: Write, id: string): Promise<ShiftRow> {
  return transaction
    .selectFrom('shiftDetails')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

/** A guard also reaches a deleted shift, because a phone may have started it offline. */
export function selectAccessibleShifts(database: Database, caller: Caller) {
  const shifts = database.selectFrom('shiftDetails').where(matchScope(caller, 'shiftDetails'));
  return caller.role === 'guard' ? shifts : shifts.where('deletedAt', 'is', null);
}

export async function getAccessibleShift(database: Database, caller: Caller, id: string): Promise<ShiftRow> {
  const shift = await selectAccessibleShifts(database, caller).selectAll().where('id', '=', id).executeTakeFirst();
  if (shift === undefined) throw createNotFoundError('shift', id);
  return shift;
}

export async function getShiftDetail(
  database: Database,
  caller: Caller,
  id: string,
  now: Instant,
): Promise<ShiftDetail> {
  return addSummary(await getAccessibleShift(database, caller, id), now);
}

export async function listShifts(database: Database, caller: Caller, query: ShiftListQuery): Promise<Page<ShiftRow>> {
  let shifts = selectAccessibleShifts(database, caller)
    .selectAll()
    .where('deletedAt', 'is', null)
    .where('cancelledAt', query.cancelled ? 'is not' : 'is', null)
    .where(matchFilters({ siteId: query.siteId, guardId: query.guardId, status: query.status }))
    .where(await matchReferredName(database, caller.orgId, query.search, { siteId: 'sites', guardId: 'users' }));
  if (query.date !== undefined) {
    const period = { from: query.date, to: query.date };
    shifts = shifts.where(await matchPeriodAtAllSites(database, caller.orgId, 'shiftDetails', period));
  }
  if (query.startsFrom !== undefined) shifts = shifts.where('plannedStart', '>=', query.startsFrom);
  if (query.startsBefore !== undefined) shifts = shifts.where('plannedStart', '<', query.startsBefore);
  return fetchPage(shifts, query, { table: 'shiftDetails', field: 'plannedStart', direction: 'desc' });
}
