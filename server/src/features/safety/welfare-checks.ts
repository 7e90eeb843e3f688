import type { Operation } from '@patrol/domain/schemas/sync';
import type { Write } from '../../database/write.ts';
import { insertAuditEntry } from '../audit/entries.ts';
import { lockAccessibleShift, recordShiftActivity } from '../shifts/state.ts';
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
