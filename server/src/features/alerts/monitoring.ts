import { getNewAlertCauses, hasCauseEnded } from '@patrol/domain/rules/alerts';
import type { Instant } from '@patrol/domain/rules/time';
import type { ServerContext } from '../../context.ts';
import { matchAny } from '../../database/conditions.ts';
import type { Database } from '../../database/connection.ts';
import { joinById } from '../../database/joins.ts';
import type { Write } from '../../database/write.ts';
import { runRecordWrites } from '../../jobs/record-writes.ts';
import { matchPlannedEndAfter } from '../shifts/queries.ts';
import { lockShift } from '../shifts/state.ts';
import { pushAlert } from './notifications.ts';
import { getMonitoredShift, selectMonitoredShifts } from './queries.ts';
import { resolveShiftAlerts } from './resolution.ts';
import { insertAlert } from './transitions.ts';

/** The shifts of all organisations that are running, should be running, or have an unresolved alert. */
function listCandidateShifts(database: Database, now: Instant) {
  const shifts = database.selectFrom('shifts').select(['orgId', 'id as shiftId']).where('cancelledAt', 'is', null);
  const candidates = shifts
    .where('status', '=', 'active')
    .union(shifts.where('actualStart', 'is', null).where('plannedStart', '<=', now).where(matchPlannedEndAfter(now)))
    .union(database.selectFrom('alerts').select(['orgId', 'shiftId']).where('status', '!=', 'resolved'));
  return selectMonitoredShifts(database)
    .innerJoin(candidates.as('candidates'), (join) => join.on(joinById('shift', 'candidates.shiftId')))
    .execute();
}

function selectCauses(database: Database) {
  return database.selectFrom('alerts').select(['shiftId', 'type', 'status', 'since', 'roundIndex']);
}

/** Evaluates the shift again under its lock, because a sync or another instance may have changed it or its alerts. */
async function reconcileAlerts(write: Write, shiftId: string): Promise<void> {
  const { transaction, orgId, now } = write;
  await lockShift(write, shiftId);
  await resolveShiftAlerts(write, shiftId);
  const shift = await getMonitoredShift(write, shiftId);
  const alerts = await selectCauses(transaction).where('orgId', '=', orgId).where('shiftId', '=', shiftId).execute();
  for (const cause of getNewAlertCauses(shift, alerts, now)) {
    await pushAlert(write, await insertAlert(write, shift, cause));
  }
}

/** Evaluates all shifts from two queries, and opens a transaction only for a shift whose alerts change. */
export async function monitorShifts(context: ServerContext): Promise<void> {
  const now = context.getNow();
  const shifts = await listCandidateShifts(context.database, now);
  const shiftIds = shifts.map(({ id }) => id);
  const allAlerts = await selectCauses(context.database).where(matchAny('shiftId', shiftIds)).execute();
  const alertsByShiftId = Map.groupBy(allAlerts, ({ shiftId }) => shiftId);

  const changedShifts = shifts.filter((shift) => {
    const alerts = alertsByShiftId.get(shift.id) ?? [];
    const hasEndedCause = alerts.some((alert) => alert.status !== 'resolved' && hasCauseEnded(shift, alert, now));
    return hasEndedCause || getNewAlertCauses(shift, alerts, now).length > 0;
  });
  await runRecordWrites(context, changedShifts, reconcileAlerts);
}
