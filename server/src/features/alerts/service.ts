import type { AlertResolution } from '@patrol/domain/schemas/alerts';
import type { Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import type { Write } from '../../database/write.ts';
import { ApiError, createFieldError, createNotFoundError } from '../../http/api-error.ts';
import { getAlert, type StoredAlert } from './queries.ts';
import { selectAlertsForUpdate, updateAlert } from './transitions.ts';

async function lockUnresolvedAlert(write: Write, caller: Caller, id: string): Promise<StoredAlert> {
  const lockedRow = await selectAlertsForUpdate(write)
    .where(matchScope(caller, 'alerts'))
    .where('id', '=', id)
    .executeTakeFirst();
  if (lockedRow === undefined) throw createNotFoundError('alert', id);
  const alert = await getAlert(write, id);
  if (alert.status === 'resolved') {
    const handledByName = alert.resolvedByName;
    const message = `alert ${id} was already resolved by ${handledByName ?? 'the server'}`;
    throw new ApiError('alert_already_resolved', message, { handledByName });
  }
  return alert;
}

/** The guard's phone is refreshed but gets no push, because a sound could endanger a guard who is hiding. */
async function acknowledgeSosSignals(write: Write, { id, siteId, guardId }: StoredAlert): Promise<void> {
  await write.transaction
    .updateTable('sosSignals')
    .set({ acknowledgedBy: write.userId })
    .where('orgId', '=', write.orgId)
    .where('alertId', '=', id)
    .where('acknowledgedBy', 'is', null)
    .execute();
  write.publishChange({ topic: 'alerts', id, siteId, guardId });
}

export async function acknowledgeAlert(write: Write, caller: Caller, id: string): Promise<void> {
  const alert = await lockUnresolvedAlert(write, caller, id);
  if (alert.acknowledgedBy === caller.userId) return;
  if (alert.status === 'acknowledged') {
    const handledByName = alert.acknowledgedByName;
    const message = `alert ${id} was already acknowledged by ${handledByName}`;
    throw new ApiError('alert_already_acknowledged', message, { handledByName });
  }
  const values = { status: 'acknowledged', acknowledgedBy: caller.userId, escalatesAt: null } as const;
  await updateAlert(write, alert, values, { action: 'acknowledged' });
  if (alert.type === 'sos') await acknowledgeSosSignals(write, alert);
}

export async function resolveAlert(
  write: Write,
  caller: Caller,
  id: string,
  { note, sosCount }: AlertResolution,
): Promise<void> {
  const alert = await lockUnresolvedAlert(write, caller, id);
  if (alert.type === 'sos' && !note) throw createFieldError('note', 'sos_note_required');
  if (sosCount !== undefined && sosCount < alert.sosCount) {
    throw new ApiError('sos_repeated', `alert ${id} has sosCount ${alert.sosCount}, received ${sosCount}`);
  }
  const values = { status: 'resolved', resolvedBy: caller.userId, escalatesAt: null } as const;
  await updateAlert(write, alert, values, { action: 'resolved', note: note || null });
  if (alert.type === 'sos') await acknowledgeSosSignals(write, alert);
}
