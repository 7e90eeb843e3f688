import type { AuditEntity } from '@patrol/domain/schemas/audit';
import type { Write } from '../../database/write.ts';
import { ApiError } from '../../http/api-error.ts';

/** The records that can be assigned to a user who has done nothing yet. */
const ASSIGNMENTS = [
  ['shifts', 'guardId'],
  ['tasks', 'assigneeId'],
  ['accessChips', 'holderId'],
  ['devices', 'assignedTo'],
] as const;

/** The records that name whoever worked on them. Their audit entries are indexed by user, and they are not. */
const ATTRIBUTED_ENTITIES: AuditEntity[] = ['event', 'message', 'alert', 'reportShare'];

export async function assertUserUnreferenced({ transaction, orgId }: Write, userId: string): Promise<void> {
  for (const [table, column] of ASSIGNMENTS) {
    const record = await transaction
      .selectFrom(table)
      .select('id')
      .where('orgId', '=', orgId)
      .where(column, '=', userId)
      .where('deletedAt', 'is', null)
      .limit(1)
      .executeTakeFirst();
    if (record) throw new ApiError('user_in_use', `${table}.${column} of ${record.id} refers to user ${userId}`);
  }
  const entry = await transaction
    .selectFrom('auditEntries')
    .select(['entity', 'entityId'])
    .where('orgId', '=', orgId)
    .where('userId', '=', userId)
    .where('entity', 'in', ATTRIBUTED_ENTITIES)
    .limit(1)
    .executeTakeFirst();
  if (entry) throw new ApiError('user_in_use', `${entry.entity} ${entry.entityId} refers to user ${userId}`);
}
