import type { Route, RouteInput, RoutePatch } from '@patrol/domain/schemas/routes';
import type { Caller } from '../../access/caller.ts';
import type { Write } from '../../database/write.ts';
import { createFieldError } from '../../http/api-error.ts';
import { assertNotArchived, getAccessibleRecord, insertRecord, updateRecord } from '../records/queries.ts';

function assertValidTiming({ maxMinutes, repeatEveryMinutes }: RouteInput): void {
  if (repeatEveryMinutes !== null && repeatEveryMinutes < maxMinutes) {
    throw createFieldError('repeatEveryMinutes', 'invalid_repeat_interval');
  }
}

async function assertUsableCheckpoints(write: Write, caller: Caller, siteId: string, ids: string[]): Promise<void> {
  for (const id of ids) {
    const checkpoint = await getAccessibleRecord(write.transaction, caller, 'checkpoints', id);
    if (checkpoint.siteId !== siteId) throw createFieldError('checkpointIds', 'other_site');
    assertNotArchived(checkpoint, 'checkpointIds');
  }
}

/** Shifts refer to a stored version, so that an edit never changes a past KPI. */
async function insertRouteVersion(write: Write, route: Route): Promise<void> {
  const { version, checkpointIds, maxMinutes, repeatEveryMinutes } = route;
  const plan = { version, checkpointIds, maxMinutes, repeatEveryMinutes };
  await write.transaction
    .insertInto('routeVersions')
    .values({ orgId: write.orgId, routeId: route.id, version, plan })
    .execute();
}

export async function createRoute(write: Write, caller: Caller, input: RouteInput): Promise<Route> {
  assertNotArchived(await getAccessibleRecord(write.transaction, caller, 'sites', input.siteId), 'siteId');
  assertValidTiming(input);
  await assertUsableCheckpoints(write, caller, input.siteId, input.checkpointIds);
  const route = await insertRecord(write, 'routes', input);
  await insertRouteVersion(write, route);
  return route;
}

export async function updateRoute(write: Write, caller: Caller, id: string, patch: RoutePatch): Promise<Route> {
  const current = await getAccessibleRecord(write.transaction, caller, 'routes', id);
  const edited = { ...current, ...patch };
  if (edited.siteId !== current.siteId) throw createFieldError('siteId', 'site_immutable');
  assertValidTiming(edited);
  const addedIds = edited.checkpointIds.filter((checkpointId) => !current.checkpointIds.includes(checkpointId));
  await assertUsableCheckpoints(write, caller, current.siteId, addedIds);
  const route = await updateRecord(write, 'routes', current, patch);
  await insertRouteVersion(write, route);
  return route;
}
