import { matchAny } from '../../database/conditions.ts';
import type { Database } from '../../database/connection.ts';
import type { CacheScope } from '../guard-cache/cache-scope.ts';

export async function loadShiftSections(database: Database, { caller, shifts, shiftIds, siteIds }: CacheScope) {
  const checkpointIds = shifts.flatMap((shift) => shift.routePlan?.checkpointIds ?? []);
  const sites = await database
    .selectFrom('sites')
    .selectAll()
    .where('orgId', '=', caller.orgId)
    .where(matchAny('id', siteIds))
    .orderBy('id')
    .execute();
  const checkpoints = await database
    .selectFrom('checkpoints')
    .selectAll()
    .where('orgId', '=', caller.orgId)
    .where(matchAny('id', checkpointIds))
    .orderBy('id')
    .execute();
  const passes = await database
    .selectFrom('passes')
    .select(['id', 'shiftId', 'checkpointId', 'scannedAt', 'flags'])
    .where('orgId', '=', caller.orgId)
    .where(matchAny('shiftId', shiftIds))
    .orderBy('syncedAt')
    .orderBy('scannedAt')
    .orderBy('id')
    .execute();
  return { shifts, sites, checkpoints, passes };
}
