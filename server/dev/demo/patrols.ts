import { EARLY_START_MINUTES } from '@patrol/domain/rules/shift-status';
import { addDays, addMinutes, getSystemTime } from '@patrol/domain/rules/time';
import type { User } from '@patrol/domain/schemas/users';
import sharp from 'sharp';
import type { Database } from '../../src/database/connection.ts';
import type { DemoApi } from './demo-api.ts';
import { type ScriptedOperation, scriptShift } from './shift-script.ts';

const DOOR_DRAWING = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
  <radialGradient id="torch"><stop stop-color="#b9b49a"/><stop offset="1" stop-color="#14181f"/></radialGradient>
  <rect width="800" height="600" fill="url(#torch)"/><rect y="500" width="800" height="100" fill="#23262b"/>
  <rect x="300" y="130" width="200" height="370" fill="#07090c"/><path d="M300 130l160 25v365l-160-20z" fill="#4c6272"/>
  <rect x="420" y="330" width="30" height="8" fill="#d9d9d9"/></svg>`;

/** The supervisor has handled every report but those of the last day, which are left for the user. */
async function handleReport(
  api: DemoApi,
  guard: User,
  supervisor: User,
  { id, payload, occurredAt }: ScriptedOperation,
): Promise<void> {
  for (const key of payload.photoKeys ?? []) {
    await api.sendRequest(guard, 'PUT', `/media/${key}`, await sharp(Buffer.from(DOOR_DRAWING)).jpeg().toBuffer());
  }
  if (occurredAt > addDays(getSystemTime(), -1)) return;
  api.setTime(addMinutes(occurredAt, 3));
  await api.sendRequest(supervisor, 'PATCH', `/events/${id}`, { status: 'acknowledged' });
  api.setTime(addMinutes(occurredAt, 45));
  await api.sendRequest(supervisor, 'PATCH', `/events/${id}`, { status: 'closed', note: 'Client informed.' });
}

/** Sends what the simulated guards have done since the previous call. */
export async function advancePatrols(
  database: Database,
  api: DemoApi,
  guards: User[],
  supervisor: User,
): Promise<void> {
  const now = getSystemTime();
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
    const deviceSentAt = operations.at(-1)?.occurredAt;
    if (deviceSentAt === undefined) continue;
    api.setTime(deviceSentAt);
    await api.sendRequest(guard, 'POST', '/sync', { deviceSentAt, operations });
    for (const operation of operations) {
      if (operation.type === 'createEvent' && operation.payload.type !== 'visit') {
        await handleReport(api, guard, supervisor, operation);
      }
    }
    api.setTime(null);
  }
}
