import type { Page, ShiftRecordListQuery } from '@patrol/domain/schemas/lists';
import type { Pass } from '@patrol/domain/schemas/passes';
import type { Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import { matchFilters } from '../../database/conditions.ts';
import type { Database } from '../../database/connection.ts';
import { joinById } from '../../database/joins.ts';
import { fetchPage } from '../../database/pagination.ts';
import { createNotFoundError } from '../../http/api-error.ts';

export function selectAccessiblePasses(database: Database, caller: Caller) {
  return database
    .selectFrom('passes')
    .innerJoin('shifts', (join) => join.on(joinById('shifts', 'passes.shiftId')))
    .innerJoin('checkpoints', (join) => join.on(joinById('checkpoints', 'passes.checkpointId')))
    .selectAll('passes')
    .select('checkpoints.name as checkpointName')
    .where(matchScope(caller, 'shifts'));
}

export async function getAccessiblePass(database: Database, caller: Caller, id: string): Promise<Pass> {
  const pass = await selectAccessiblePasses(database, caller).where('passes.id', '=', id).executeTakeFirst();
  if (pass === undefined) throw createNotFoundError('pass', id);
  return pass;
}

/** The passes of one shift are in time order. Passes of several shifts are grouped by shift, which an index supports. */
export function listPasses(database: Database, caller: Caller, query: ShiftRecordListQuery): Promise<Page<Pass>> {
  const passes = selectAccessiblePasses(database, caller).where(
    matchFilters({ 'shifts.id': query.shiftId, 'shifts.siteId': query.siteId }),
  );
  return fetchPage(passes, query, { table: 'passes', field: query.shiftId === undefined ? 'shiftId' : 'scannedAt' });
}
