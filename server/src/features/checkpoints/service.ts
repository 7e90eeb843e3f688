import type { Checkpoint, CheckpointInput } from '@patrol/domain/schemas/checkpoints';
import type { Caller } from '../../access/caller.ts';
import type { Write } from '../../database/write.ts';
import { createFieldError } from '../../http/api-error.ts';
import { assertNotArchived, getAccessibleRecord, insertRecord } from '../records/queries.ts';

async function assertValidCheckpoint(write: Write, checkpoint: CheckpointInput & { id?: string }): Promise<void> {
  if (checkpoint.nfcUid === null && checkpoint.qrValue === null) throw createFieldError('qrValue', 'tag_required');
  if ((checkpoint.lat === null) !== (checkpoint.lng === null)) throw createFieldError('lat', 'incomplete_coordinates');
  for (const field of ['nfcUid', 'qrValue'] as const) {
    const owner = await write.transaction
      .selectFrom('checkpoints')
      .select('id')
      .where('orgId', '=', write.orgId)
      .where('deletedAt', 'is', null)
      .where(field, '=', checkpoint[field])
      .executeTakeFirst();
    if (owner !== undefined && owner.id !== checkpoint.id) throw createFieldError(field, 'duplicate_tag');
  }
}

export async function createCheckpoint(write: Write, caller: Caller, input: CheckpointInput): Promise<Checkpoint> {
  assertNotArchived(await getAccessibleRecord(write.transaction, caller, 'sites', input.siteId), 'siteId');
  await assertValidCheckpoint(write, input);
  return insertRecord(write, 'checkpoints', input);
}
