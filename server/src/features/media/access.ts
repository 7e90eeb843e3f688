import { type MediaOwner, parseMediaKey } from '@patrol/domain/rules/media-keys';
import type { MediaLinkQuery } from '@patrol/domain/schemas/media';
import { assertRole, type Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import type { Database } from '../../database/connection.ts';
import { ApiError, createNotFoundError } from '../../http/api-error.ts';

/** Disabled modules and deleted tasks are not excluded, because a phone may have taken the photo offline. */
async function hasAccessibleOwner(
  database: Database,
  caller: Caller,
  key: string,
  owner: MediaOwner,
): Promise<boolean> {
  switch (owner.type) {
    case 'event': {
      const events = database.selectFrom('events').where(matchScope(caller, 'events'));
      const event = await events.select('photoKeys').where('id', '=', owner.id).executeTakeFirst();
      return event?.photoKeys.includes(key) ?? false;
    }
    case 'task': {
      const tasks = database.selectFrom('tasks').where(matchScope(caller, 'tasks'));
      const task = await tasks.select('photoKey').where('id', '=', owner.id).executeTakeFirst();
      return task?.photoKey === key;
    }
    case 'reportShare': {
      const shares = database.selectFrom('reportShares').where(matchScope(caller, 'reportShares'));
      const share = await shares.select('deletedAt').where('id', '=', owner.id).executeTakeFirst();
      return share?.deletedAt === null;
    }
  }
}

/** Throws unless the caller may use `method` on the file. Returns the record that owns it. */
export async function authoriseMediaAccess(
  database: Database,
  caller: Caller,
  { key, method }: MediaLinkQuery,
): Promise<MediaOwner> {
  const owner = parseMediaKey(key);
  if (owner === null) throw new ApiError('invalid_media_key', `key ${JSON.stringify(key)} has none of the valid forms`);
  if (owner.orgId !== caller.orgId || !(await hasAccessibleOwner(database, caller, key, owner))) {
    throw createNotFoundError('file', key);
  }
  // A guard reaches no report share, so those files are read-only.
  if (method === 'PUT') assertRole(caller, ['guard']);
  return owner;
}
