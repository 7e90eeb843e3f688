import type { Caller } from '../../access/caller.ts';
import { acquireAdvisoryLock } from '../../database/advisory-lock.ts';
import { matchAny, matchFilters } from '../../database/conditions.ts';
import type { Database } from '../../database/connection.ts';
import type { Write } from '../../database/write.ts';
import { insertRecord, matchUndeleted, updateRecord } from '../records/queries.ts';

interface Registration {
  label: string;
  platform: string;
  pushId: string;
}

/** Applies to every organisation, because a token identifies a phone. */
export async function deletePushIds(database: Database, pushIds: string[]): Promise<void> {
  if (pushIds.length === 0) return;
  await database
    .updateTable('devices')
    .set({ pushId: null, sessionId: null })
    .where(matchAny('pushId', pushIds))
    .execute();
}

/** The row with this token, or else the user's row of the same name that has lost its token or never had one. */
function findKnownDevice(write: Write, userId: string, { label, platform, pushId }: Registration) {
  return write.transaction
    .selectFrom('devices')
    .selectAll()
    .where(matchUndeleted(write))
    .where((eb) =>
      eb('pushId', '=', pushId).or(eb('pushId', 'is', null).and(matchFilters({ assignedTo: userId, label, platform }))),
    )
    .orderBy('pushId', (order) => order.asc().nullsLast())
    .forUpdate()
    .executeTakeFirst();
}

/** Gives the token to the caller's session, whoever had it before, and returns the id of the device. */
export async function registerDevice(write: Write, caller: Caller, registration: Registration): Promise<string> {
  const { label, platform, pushId } = registration;
  const assignedTo = caller.userId;
  // Concurrent registrations of a new token have no row to lock.
  await acquireAdvisoryLock(write, `push token ${pushId}`);
  const device =
    (await findKnownDevice(write, assignedTo, registration)) ??
    (await insertRecord(write, 'devices', { label, platform, assignedTo }));
  if (device.assignedTo !== assignedTo) {
    await updateRecord(write, 'devices', device, { version: device.version, assignedTo });
  }
  await deletePushIds(write.transaction, [pushId]);
  // updateRecord would copy the token into the audit log.
  await write.transaction
    .updateTable('devices')
    .set({ pushId, sessionId: caller.sessionId })
    .where('orgId', '=', write.orgId)
    .where('id', '=', device.id)
    .execute();
  return device.id;
}
