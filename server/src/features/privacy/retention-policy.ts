import type { RetentionPatch, RetentionPolicy } from '@patrol/domain/schemas/privacy';
import type { Database } from '../../database/connection.ts';
import type { Write } from '../../database/write.ts';
import { createStaleVersionError } from '../../http/api-error.ts';
import { getChanges, insertAuditEntry } from '../audit/entries.ts';
import { lockOrganisation } from '../organisation/queries.ts';

const INITIAL_POLICY: RetentionPolicy = {
  coordinateMonths: null,
  visitorNameMonths: null,
  eventMonths: null,
  version: 1,
  isChosen: false,
};

export async function getRetentionPolicy(database: Database, orgId: string): Promise<RetentionPolicy> {
  const policy = await database
    .selectFrom('retentionPolicies')
    .selectAll()
    .where('orgId', '=', orgId)
    .executeTakeFirst();
  return policy === undefined ? INITIAL_POLICY : { ...policy, isChosen: true };
}

export async function setRetentionPolicy(
  write: Write,
  { version, ...periods }: RetentionPatch,
): Promise<RetentionPolicy> {
  const { transaction, orgId } = write;
  await lockOrganisation(write);
  const current = await getRetentionPolicy(transaction, orgId);
  if (current.version !== version) throw createStaleVersionError('retentionPolicy', orgId, version);
  const values = { ...periods, version: version + 1 };
  await transaction
    .insertInto('retentionPolicies')
    .values({ ...values, orgId })
    .onConflict((conflict) => conflict.column('orgId').doUpdateSet(values))
    .execute();
  await insertAuditEntry(write, {
    action: 'update',
    entity: 'organisation',
    entityId: orgId,
    changes: getChanges(current, periods),
  });
  return { ...values, isChosen: true };
}
