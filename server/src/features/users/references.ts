import type { AuditEntity } from '@patrol/domain/schemas/audit';
import type { Write } from '../../database/write.ts';
import { ApiError } from '../../http/api-error.ts';

/**
 * The records that can be assigned to a user who has done nothing yet. The phone may hold operations for a deleted
 * shift or task, and only this profile can send them.
 */
const ASSIGNMENTS = [
  { table: 'shifts', column: 'guardId', includesDeleted: true },
  { table: 'tasks', column: 'assigneeId', includesDeleted: true },
  { table: 'accessChips', column: 'holderId', includesDeleted: false },
  { table: 'devices', column: 'assignedTo', includesDeleted: false },
] as const;

/** The records that name whoever worked on them. Their audit entries are indexed by user, and they are not. */
const ATTRIBUTED_ENTITIES: AuditEntity[] = ['event', 'message', 'alert', 'reportShare'];

export async function assertUserUnreferenced({ transaction, orgId }: Write, userId: string): Promise<void> {
  for (const { table, column, includesDeleted } of ASSIGNMENTS) {
    const record = await transaction
      .selectFrom(table)
      .select('id')
      .where('orgId', '=', orgId)
      .where(column, '=', userId)
      .$if(!includesDeleted, (query) => query.where('deletedAt', 'is', null))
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
