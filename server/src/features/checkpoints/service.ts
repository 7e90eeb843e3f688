import { findCheckpointError } from '@patrol/domain/rules/record-errors';
import type {
  Checkpoint,
  CheckpointInput,
  CheckpointListItem,
  CheckpointPatch,
} from '@patrol/domain/schemas/checkpoints';
import type { ArchivableListQuery, Page } from '@patrol/domain/schemas/lists';
import { sql } from 'kysely';
import type { Caller } from '../../access/caller.ts';
import type { Database } from '../../database/connection.ts';
import { joinById } from '../../database/joins.ts';
import { matchTextOrReferredName } from '../../database/name-search.ts';
import { fetchPage } from '../../database/pagination.ts';
import type { Write } from '../../database/write.ts';
import { ApiError, createFieldError } from '../../http/api-error.ts';
import {
  insertRecord,
  lockAccessibleRecord,
  matchUndeleted,
  softDeleteRecord,
  updateRecord,
} from '../records/queries.ts';
import {
  assertNoFieldError,
  assertSiteAllowsEdit,
  assertUnreferenced,
  assertUsableSite,
} from '../records/validation.ts';
import { matchSiteRecords, publishSiteChange } from '../sites/queries.ts';

export async function listCheckpoints(
  database: Database,
  caller: Caller,
  query: ArchivableListQuery,
): Promise<Page<CheckpointListItem>> {
  const checkpoints = database
    .selectFrom('checkpoints')
    .innerJoin('sites', (join) => join.on(joinById('sites', 'checkpoints.siteId')))
    .selectAll('checkpoints')
    .select('sites.name as siteName')
    .where(matchSiteRecords(caller, 'checkpoints', query))
    .where(
      await matchTextOrReferredName(database, caller.orgId, query.search, ['checkpoints.name'], { siteId: 'sites' }),
    );
  return fetchPage(checkpoints, query, { table: 'checkpoints', field: 'name', thenBySite: true });
}

async function assertValidCheckpoint(write: Write, checkpoint: CheckpointInput & { id?: string }): Promise<void> {
  assertNoFieldError(findCheckpointError(checkpoint));
  for (const field of ['nfcUid', 'qrValue'] as const) {
    const owner = await write.transaction
      .selectFrom('checkpoints')
      .select('id')
      .where(matchUndeleted(write))
      .where(field, '=', checkpoint[field])
      .executeTakeFirst();
    if (owner !== undefined && owner.id !== checkpoint.id) throw createFieldError(field, 'duplicate_tag');
  }
}

/** Leaving an archived checkpoint on a route would count it as missed, and removing it would silently change the route. */
async function assertNotOnActiveRoute(write: Write, id: string): Promise<void> {
  const route = await write.transaction
    .selectFrom('routes')
    .select('id')
    .where(matchUndeleted(write))
    .where('archived', '=', false)
    .where(sql<boolean>`${id} = any(checkpoint_ids)`)
    .executeTakeFirst();
  if (route !== undefined) {
    throw new ApiError('checkpoint_on_route', `checkpoint ${id} is on route ${route.id}`);
  }
}

export async function createCheckpoint(write: Write, caller: Caller, input: CheckpointInput): Promise<Checkpoint> {
  await assertUsableSite(write, caller, input.siteId);
  await assertValidCheckpoint(write, input);
  return insertRecord(write, 'checkpoints', input);
}

export async function updateCheckpoint(
  write: Write,
  caller: Caller,
  id: string,
  patch: CheckpointPatch,
): Promise<Checkpoint> {
  const current = await lockAccessibleRecord(write, caller, 'checkpoints', id);
  const edited = { ...current, ...patch };
  await assertSiteAllowsEdit(write, caller, current, edited);
  await assertValidCheckpoint(write, edited);
  if (edited.archived) await assertNotOnActiveRoute(write, id);
  await publishSiteChange(write, current.siteId);
  return updateRecord(write, 'checkpoints', current, patch);
}

export async function deleteCheckpoint(write: Write, caller: Caller, id: string): Promise<void> {
  const checkpoint = await lockAccessibleRecord(write, caller, 'checkpoints', id);
  // A pass is stored only for a checkpoint of a route version, so this query covers the passes too.
  const routes = write.transaction
    .selectFrom('routeVersions')
    .innerJoin('routes', (join) => join.on(joinById('routes', 'routeVersions.routeId')))
    .where('routes.orgId', '=', write.orgId)
    .where('routes.deletedAt', 'is', null)
    .where(sql<boolean>`plan -> 'checkpointIds' ? ${id}`);
  await assertUnreferenced(write, id, { routes });
  await softDeleteRecord(write, 'checkpoints', checkpoint);
}
