import type {
  AccessChip,
  AccessChipInput,
  AccessChipListItem,
  AccessChipListQuery,
  AccessChipPatch,
} from '@patrol/domain/schemas/access-chips';
import type { Page } from '@patrol/domain/schemas/lists';
import { sql } from 'kysely';
import type { Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import { matchFilters } from '../../database/conditions.ts';
import type { Database } from '../../database/connection.ts';
import { joinById } from '../../database/joins.ts';
import { matchTextOrReferredName } from '../../database/name-search.ts';
import { fetchPage } from '../../database/pagination.ts';
import type { Write } from '../../database/write.ts';
import { createFieldError } from '../../http/api-error.ts';
import {
  getAccessibleRecord,
  getAccessibleRecords,
  insertRecord,
  lockAccessibleRecord,
  matchUndeleted,
  softDeleteRecord,
  updateRecord,
} from '../records/queries.ts';

const SITE_NAMES = sql<string[]>`array(
  select name from sites where org_id = access_chips.org_id and id = any(access_chips.site_ids)
  order by get_name_sort_key(name))`;

export async function listAccessChips(
  database: Database,
  caller: Caller,
  query: AccessChipListQuery,
): Promise<Page<AccessChipListItem>> {
  const chips = database
    .selectFrom('accessChips')
    .leftJoin('users', (join) => join.on(joinById('users', 'accessChips.holderId')))
    .selectAll('accessChips')
    .select(['users.name as holderName', SITE_NAMES.as('siteNames')])
    .where(matchScope(caller, 'accessChips'))
    .where('accessChips.deletedAt', 'is', null)
    .where(matchFilters({ status: query.status }))
    .where(await matchTextOrReferredName(database, caller.orgId, query.search, ['code'], { holderId: 'users' }))
    .$if(query.siteId !== undefined, (builder) =>
      builder.where(sql<boolean>`${query.siteId} = any(access_chips.site_ids)`),
    );
  return fetchPage(chips, query, { table: 'accessChips', field: 'code' });
}

async function assertValidAccessChip(
  write: Write,
  caller: Caller,
  chip: AccessChipInput,
  current?: AccessChip,
): Promise<void> {
  // A chip whose holder was deleted must stay editable, so that it can be revoked.
  if (chip.holderId !== null && chip.holderId !== current?.holderId) {
    await getAccessibleRecord(write.transaction, caller, 'users', chip.holderId);
  }
  await getAccessibleRecords(write.transaction, caller, 'sites', chip.siteIds);
  const owner = await write.transaction
    .selectFrom('accessChips')
    .select('id')
    .where(matchUndeleted(write))
    .where(sql<boolean>`lower(code) = lower(${chip.code})`)
    .executeTakeFirst();
  if (owner !== undefined && owner.id !== current?.id) throw createFieldError('code', 'duplicate_chip_code');
}

export async function createAccessChip(write: Write, caller: Caller, input: AccessChipInput): Promise<AccessChip> {
  await assertValidAccessChip(write, caller, input);
  return insertRecord(write, 'accessChips', input);
}

export async function updateAccessChip(
  write: Write,
  caller: Caller,
  id: string,
  patch: AccessChipPatch,
): Promise<AccessChip> {
  const current = await getAccessibleRecord(write.transaction, caller, 'accessChips', id);
  await assertValidAccessChip(write, caller, { ...current, ...patch }, current);
  return updateRecord(write, 'accessChips', current, patch);
}

export async function deleteAccessChip(write: Write, caller: Caller, id: string): Promise<void> {
  await softDeleteRecord(write, 'accessChips', await lockAccessibleRecord(write, caller, 'accessChips', id));
}
