import type { Device, DeviceInput, DevicePatch } from '@patrol/domain/schemas/devices';
import type { ListQuery, Page } from '@patrol/domain/schemas/lists';
import type { Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import type { Database } from '../../database/connection.ts';
import { joinById } from '../../database/joins.ts';
import { matchTextOrReferredName } from '../../database/name-search.ts';
import { fetchPage } from '../../database/pagination.ts';
import type { Write } from '../../database/write.ts';
import { createFieldError, createNotFoundError } from '../../http/api-error.ts';
import { getAccessibleRecord, insertRecord, softDeleteRecord, updateRecord } from '../records/queries.ts';
import { deletePushIds } from './registration.ts';

/** Besides the devices in scope, a caller reaches the one that their session registered. */
function selectAccessibleDevices(database: Database, caller: Caller) {
  return database
    .selectFrom('devices')
    .leftJoin('users', (join) => join.on(joinById('users', 'devices.assignedTo')))
    .select(['devices.id', 'devices.orgId', 'devices.version', 'devices.createdAt', 'label', 'platform', 'assignedTo'])
    .select((eb) => [
      'users.name as assigneeName',
      eb.case().when('sessionId', '=', caller.sessionId).then(eb.ref('pushId')).end().as('pushId'),
      eb('sessionId', 'is not', null).and('users.active', 'is', true).$castTo<boolean>().as('receivesPush'),
    ])
    .where('devices.orgId', '=', caller.orgId)
    .where((eb) => eb.or([matchScope(caller, 'devices'), eb('sessionId', '=', caller.sessionId)]))
    .where('devices.deletedAt', 'is', null);
}

export async function listDevices(database: Database, caller: Caller, query: ListQuery): Promise<Page<Device>> {
  const devices = selectAccessibleDevices(database, caller).where(
    await matchTextOrReferredName(database, caller.orgId, query.search, ['label'], { assignedTo: 'users' }),
  );
  return fetchPage(devices, query, { table: 'devices', field: 'label' });
}

export async function getAccessibleDevice(database: Database, caller: Caller, id: string): Promise<Device> {
  const device = await selectAccessibleDevices(database, caller).where('devices.id', '=', id).executeTakeFirst();
  if (device === undefined) throw createNotFoundError('device', id);
  return device;
}

/** Returns the id of the new device. */
export async function createDevice(write: Write, caller: Caller, input: DeviceInput): Promise<string> {
  if (caller.role !== 'admin') throw createFieldError('pushId', 'required');
  if (input.assignedTo) await getAccessibleRecord(write.transaction, caller, 'users', input.assignedTo);
  return (await insertRecord(write, 'devices', input)).id;
}

export async function updateDevice(write: Write, caller: Caller, id: string, patch: DevicePatch): Promise<Device> {
  const device = await getAccessibleDevice(write.transaction, caller, id);
  const isReassigned = patch.assignedTo !== undefined && patch.assignedTo !== device.assignedTo;
  // The phone would show one user's notifications to another.
  if (isReassigned && device.receivesPush) throw createFieldError('assignedTo', 'device_in_use');
  if (isReassigned && patch.assignedTo) await getAccessibleRecord(write.transaction, caller, 'users', patch.assignedTo);
  const { pushId } = await updateRecord(write, 'devices', device, patch);
  if (isReassigned && pushId !== null) await deletePushIds(write.transaction, [pushId]);
  return getAccessibleDevice(write.transaction, caller, id);
}

export async function deleteDevice(write: Write, caller: Caller, id: string): Promise<void> {
  const device = await getAccessibleRecord(write.transaction, caller, 'devices', id);
  await softDeleteRecord(write, 'devices', device);
  if (device.pushId !== null) await deletePushIds(write.transaction, [device.pushId]);
}
