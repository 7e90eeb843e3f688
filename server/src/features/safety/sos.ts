import { getEscalationTime } from '@patrol/domain/rules/alerts';
import type { Instant } from '@patrol/domain/rules/time';
import type { Operation } from '@patrol/domain/schemas/sync';
import { joinById } from '../../database/joins.ts';
import type { Write } from '../../database/write.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { pushAlert } from '../alerts/notifications.ts';
import { insertAlert, selectAlertsForUpdate, updateAlert } from '../alerts/transitions.ts';
import { insertAuditEntry } from '../audit/entries.ts';
import { lockAccessibleShift, recordShiftActivity } from '../shifts/state.ts';
import type { ShiftRow } from '../shifts/tables.ts';
import type { OperationSource } from '../sync/operation.ts';

/** A shift has one unresolved SOS alert. A further SOS opens it again, so that it needs a new acknowledgement. */
async function openSosAlert(write: Write, shift: ShiftRow, occurredAt: Instant): Promise<string> {
  const alert = await selectAlertsForUpdate(write)
    .where('shiftId', '=', shift.id)
    .where('type', '=', 'sos')
    .where('status', '!=', 'resolved')
    .executeTakeFirst();
  if (alert === undefined) return insertAlert(write, shift, { type: 'sos', since: occurredAt, roundIndex: null });
  const escalatesAt = alert.escalatesAt ?? getEscalationTime('sos', write.now);
  await updateAlert(write, alert, { status: 'open', acknowledgedBy: null, escalatesAt }, { action: 'repeated' });
  return alert.id;
}

/** The shift's status is not checked: an SOS is sent ahead of a queued Start, and may follow the End. */
export async function triggerSos(
  write: Write,
  { caller }: OperationSource,
  { id, payload }: Operation<'triggerSos'>,
): Promise<void> {
  const { shiftId, occurredAt, lat, lng, accuracyM } = payload;
  const shift = await lockAccessibleShift(write, caller, shiftId);
  const alertId = await openSosAlert(write, shift, occurredAt);
  await write.transaction
    .insertInto('sosSignals')
    .values({ orgId: write.orgId, id, alertId, occurredAt, lat, lng, accuracyM })
    .execute();
  await recordShiftActivity(write, shift, payload);
  await pushAlert(write, alertId);
}

export async function addSosLocation(
  write: Write,
  { caller }: OperationSource,
  { payload }: Operation<'addSosLocation'>,
): Promise<void> {
  const { shiftId, sosId, lat, lng, accuracyM } = payload;
  const shift = await lockAccessibleShift(write, caller, shiftId);
  const signal = await write.transaction
    .updateTable('sosSignals')
    .from('alerts')
    .set({ lat, lng, accuracyM })
    .where(joinById('alerts', 'sosSignals.alertId'))
    .where('alerts.shiftId', '=', shiftId)
    .where('sosSignals.orgId', '=', write.orgId)
    .where('sosSignals.id', '=', sosId)
    .where('lat', 'is', null)
    .returning('alertId')
    .executeTakeFirst();
  if (signal === undefined) throw createNotFoundError('SOS without a location', sosId);
  await recordShiftActivity(write, shift, payload);
  await insertAuditEntry(write, { action: 'update', entity: 'alert', entityId: signal.alertId });
  write.publishChange({ topic: 'alerts', id: signal.alertId, siteId: shift.siteId, guardId: null });
}
