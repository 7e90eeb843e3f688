import { AUTO_END_AFTER_MINUTES, MISSED_AFTER_MINUTES, setShiftFlag } from '@patrol/domain/rules/shift-status';
import { addMinutes, getLater, type Instant } from '@patrol/domain/rules/time';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import type { Tables } from '../../database/tables.ts';
import type { Write } from '../../database/write.ts';
import { EVERY_MINUTE, type ScheduledJob } from '../../jobs/definitions.ts';
import { runRecordWrites } from '../../jobs/record-writes.ts';
import { insertAuditEntry } from '../audit/entries.ts';
import { lockShift, updateShiftState } from './state.ts';
import type { ShiftRow } from './tables.ts';

type SelectDueShifts = (database: Database) => SelectQueryBuilder<Tables, 'shiftDetails', object>;

/** Each shift is selected again under its lock, because a sync may have changed it since the first query. */
async function updateDueShifts(
  context: ServerContext,
  selectDueShifts: SelectDueShifts,
  updateShift: (write: Write, shift: ShiftRow) => Promise<void>,
): Promise<void> {
  const dueShifts = await selectDueShifts(context.database).select(['orgId', 'id']).execute();
  await runRecordWrites(context, dueShifts, async (write, id) => {
    await lockShift(write, id);
    const shift = await selectDueShifts(write.transaction)
      .selectAll()
      .where('orgId', '=', write.orgId)
      .where('id', '=', id)
      .executeTakeFirst();
    if (shift !== undefined) await updateShift(write, shift);
  });
}

function markMissedShifts(context: ServerContext): Promise<void> {
  const cutoff = addMinutes(context.getNow(), -MISSED_AFTER_MINUTES);
  const selectDueShifts: SelectDueShifts = (database) =>
    database
      .selectFrom('shiftDetails')
      .where('status', '=', 'planned')
      .where('cancelledAt', 'is', null)
      .where('deletedAt', 'is', null)
      .where('plannedStart', '<', cutoff);
  return updateDueShifts(context, selectDueShifts, async (write, shift) => {
    await updateShiftState(write, shift, { status: 'missed', routeVersion: shift.routePlan?.version });
    await insertAuditEntry(write, { action: 'miss', entity: 'shift', entityId: shift.id });
  });
}

async function endAtLastRecord(write: Write, shift: ShiftRow): Promise<void> {
  await updateShiftState(write, shift, {
    status: 'ended',
    actualEnd: getLater(shift.actualStart ?? shift.plannedStart, shift.lastRecordAt),
    flags: setShiftFlag(shift.flags, 'auto_ended', true),
  });
  await insertAuditEntry(write, { action: 'end', entity: 'shift', entityId: shift.id });
}

function endInactiveShifts(context: ServerContext): Promise<void> {
  const cutoff = addMinutes(context.getNow(), -AUTO_END_AFTER_MINUTES);
  const selectDueShifts: SelectDueShifts = (database) =>
    database
      .selectFrom('shiftDetails')
      .where('status', '=', 'active')
      .where('cancelledAt', 'is', null)
      .where(({ eb, fn }) => eb(fn('greatest', ['plannedEnd', 'lastRecordAt']), '<=', cutoff));
  return updateDueShifts(context, selectDueShifts, endAtLastRecord);
}

/** Moves an automatic end to a later record that waited on a phone without signal. */
function updateAutomaticEnds(context: ServerContext): Promise<void> {
  // An SOS off duty is stored in the nearest shift, and must not add hours to it.
  const latestEnd = sql<Instant>`planned_end + make_interval(mins => ${AUTO_END_AFTER_MINUTES})`;
  const selectDueShifts: SelectDueShifts = (database) =>
    database
      .selectFrom('shiftDetails')
      .where(sql<boolean>`'auto_ended' = any(flags)`)
      .whereRef('lastRecordAt', '>', 'actualEnd')
      .where('lastRecordAt', '<=', latestEnd);
  return updateDueShifts(context, selectDueShifts, endAtLastRecord);
}

export const SHIFT_SCHEDULED_JOBS: ScheduledJob[] = [
  { name: 'mark-missed-shifts', cron: EVERY_MINUTE, run: markMissedShifts },
  { name: 'end-inactive-shifts', cron: EVERY_MINUTE, run: endInactiveShifts },
  { name: 'update-automatic-ends', cron: EVERY_MINUTE, run: updateAutomaticEnds },
];
