import { EARLY_START_MINUTES } from '@patrol/domain/rules/shift-status';
import { addMinutes } from '@patrol/domain/rules/time';
import type { Shift } from '@patrol/domain/schemas/shifts';
import type { User } from '@patrol/domain/schemas/users';
import type { Database } from '../../src/database/connection.ts';
import { joinById } from '../../src/database/joins.ts';
import { getDemoUser, listSimulatedGuards } from './accounts.ts';
import type { DemoApi } from './demo-api.ts';
import { OPEN_DOOR_JPEG } from './photo.ts';
import { type ScriptedOperation, scriptShift } from './shift-script.ts';

/** Closes an event 45 min after it was reported. A more recent one is left for the user. */
async function handleEvent(api: DemoApi, supervisor: User, { id, occurredAt }: ScriptedOperation): Promise<void> {
  const path = `/events/${id}`;
  const closedAt = addMinutes(occurredAt, 45);
  if (closedAt > api.getNow()) return;
  await api.sendRequest(supervisor, 'PATCH', path, { status: 'acknowledged' }, addMinutes(occurredAt, 3));
  await api.sendRequest(supervisor, 'PATCH', path, { status: 'closed', note: 'Client informed.' }, closedAt);
}

/** Sends a batch after each event, so that the server receives the event at the time of its report. */
async function sendOperations(api: DemoApi, guard: User, supervisor: User, operations: ScriptedOperation[]) {
  let batch: ScriptedOperation[] = [];
  for (const operation of operations) {
    const { type, payload, occurredAt } = operation;
    batch.push(operation);
    if (type !== 'createEvent' && operation !== operations.at(-1)) continue;
    await api.sendRequest(guard, 'POST', '/sync', { deviceSentAt: occurredAt, operations: batch }, occurredAt);
    batch = [];
    for (const key of payload.photoKeys ?? []) {
      await api.sendRequest(guard, 'PUT', `/media/${key}`, OPEN_DOOR_JPEG, occurredAt);
    }
    if (type === 'createEvent' && payload.type !== 'visit') await handleEvent(api, supervisor, operation);
  }
}

/** A phone with signal sends each pass at once, but the demo batches them so that it starts quickly. */
async function backdatePassReceipts(database: Database, { id, orgId }: Shift): Promise<void> {
  // The audit entry of a pass is found by the pass's syncedAt, so the two have to move together.
  await database
    .updateTable('auditEntries')
    .from('passes')
    .set((builder) => ({ at: builder.ref('scannedAt') }))
    .where(joinById('passes', 'auditEntries.entityId'))
    .whereRef('at', '=', 'syncedAt')
    .where('passes.orgId', '=', orgId)
    .where('shiftId', '=', id)
    .execute();
  await database
    .updateTable('passes')
    .set((builder) => ({ syncedAt: builder.ref('scannedAt') }))
    .where('orgId', '=', orgId)
    .where('shiftId', '=', id)
    .execute();
}

/** Sends what the simulated guards have done since the previous call. */
export async function advancePatrols(database: Database, api: DemoApi): Promise<void> {
  const now = api.getNow();
  const guards = await listSimulatedGuards(database);
  const supervisor = await getDemoUser(database, 'supervisor');
  const checkpoints = await database
    .selectFrom('checkpoints')
    .selectAll()
    .where('orgId', '=', supervisor.orgId)
    .execute();
  const shifts = await database
    .selectFrom('shiftDetails')
    .selectAll()
    .where('status', 'in', ['planned', 'active'])
    .where('cancelledAt', 'is', null)
    .where('deletedAt', 'is', null)
    .where('plannedStart', '<', addMinutes(now, EARLY_START_MINUTES))
    .orderBy('plannedStart')
    .execute();

  for (const shift of shifts) {
    const guard = guards.find(({ id }) => id === shift.guardId);
    if (guard === undefined) continue;
    const routeCheckpoints = (shift.routePlan?.checkpointIds ?? []).flatMap((id) =>
      checkpoints.filter((checkpoint) => checkpoint.id === id),
    );
    const operations = scriptShift(shift, routeCheckpoints).filter(
      ({ occurredAt }) => occurredAt > (shift.lastRecordAt ?? '') && occurredAt <= now,
    );
    if (operations.length === 0) continue;
    await sendOperations(api, guard, supervisor, operations);
    await backdatePassReceipts(database, shift);
  }
}
