import { matchAny } from '../../database/conditions.ts';
import type { Database } from '../../database/connection.ts';
import { joinById } from '../../database/joins.ts';

/** The devices on which these users are signed in, each joined with its user. A deactivated user has none. */
export function selectRecipientDevices(database: Database, orgId: string, userIds: string[]) {
  return database
    .selectFrom('devices')
    .innerJoin('users', (join) => join.on(joinById('users', 'devices.assignedTo')))
    .where('devices.orgId', '=', orgId)
    .where(matchAny('assignedTo', userIds))
    .where('pushId', 'is not', null)
    .where('sessionId', 'is not', null)
    .where('users.active', '=', true)
    .where('users.deletedAt', 'is', null);
}
