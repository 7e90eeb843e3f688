import type { GuardSignal } from '@patrol/domain/schemas/alerts';
import type { Page, PageQuery } from '@patrol/domain/schemas/lists';
import type { Operation } from '@patrol/domain/schemas/sync';
import type { Caller } from '../../access/caller.ts';
import type { Database } from '../../database/connection.ts';
import { fetchPage } from '../../database/lists.ts';
import type { Write } from '../../database/write.ts';
import { insertAuditEntry } from '../audit/entries.ts';
import { getAccessibleShift, lockAccessibleShift, recordShiftActivity } from '../shifts/queries.ts';
import type { OperationSource } from '../sync/operation.ts';

export async function createWelfareCheck(
  write: Write,
  { caller }: OperationSource,
  { id, payload }: Operation<'createWelfareCheck'>,
): Promise<void> {
  const { shiftId, occurredAt, lat, lng, accuracyM } = payload;
  const shift = await lockAccessibleShift(write, caller, shiftId);
  await write.transaction
    .insertInto('welfareChecks')
    .values({ orgId: write.orgId, id, shiftId, occurredAt, lat, lng, accuracyM })
    .execute();
  await recordShiftActivity(write, shift, payload);
  await insertAuditEntry(write, { action: 'create', entity: 'welfareCheck', entityId: id });
}

export async function listWelfareChecks(
  database: Database,
  caller: Caller,
  shiftId: string,
  query: PageQuery,
): Promise<Page<GuardSignal>> {
  await getAccessibleShift(database, caller, shiftId);
  const welfareChecks = database
    .selectFrom('welfareChecks')
    .selectAll()
    .where('orgId', '=', caller.orgId)
    .where('shiftId', '=', shiftId);
  return fetchPage(welfareChecks, query, { table: 'welfareChecks', field: 'occurredAt' });
}
