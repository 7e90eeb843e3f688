import { hash } from 'node:crypto';
import type { MediaOwner } from '@patrol/domain/rules/media-keys';
import type { Caller } from '../../access/caller.ts';
import type { ServerContext } from '../../context.ts';
import { matchAny } from '../../database/conditions.ts';
import type { Database } from '../../database/connection.ts';
import { runWrite, type Write } from '../../database/write.ts';
import { ApiError, createNotFoundError } from '../../http/api-error.ts';
import { insertAuditEntry } from '../audit/entries.ts';
import { publishEventChange, updateEvent } from '../events/queries.ts';
import type { EventRow } from '../events/tables.ts';
import { authoriseMediaAccess } from './access.ts';
import { normalisePhoto } from './images.ts';

function listStoredPhotos(database: Database, orgId: string, keys: string[]) {
  return database
    .selectFrom('storedPhotos')
    .selectAll()
    .where('orgId', '=', orgId)
    .where(matchAny('key', keys))
    .execute();
}

/** The files of a report share are stored before the share is. */
export async function isFileStored(database: Database, owner: MediaOwner, key: string): Promise<boolean> {
  return owner.type === 'reportShare' || (await listStoredPhotos(database, owner.orgId, [key])).length > 0;
}

/** Returns false for a repeated upload. A concurrent one waits at the primary key until this transaction ends. */
async function claimPhotoKey({ transaction, orgId }: Write, key: string, uploadHash: string): Promise<boolean> {
  const inserted = await transaction
    .insertInto('storedPhotos')
    .values({ orgId, key, uploadHash })
    .onConflict((conflict) => conflict.doNothing())
    .returning('key')
    .executeTakeFirst();
  if (inserted !== undefined) return true;
  const [stored] = await listStoredPhotos(transaction, orgId, [key]);
  if (stored?.uploadHash !== uploadHash) throw new ApiError('photo_conflict', `key ${key} already holds another photo`);
  return false;
}

/** The lock orders an upload with the event's other uploads, and with an erasure that would not find its file. */
async function lockOwningEvent({ transaction, orgId }: Write, eventId: string, key: string): Promise<EventRow> {
  const event = await transaction
    .selectFrom('events')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('id', '=', eventId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!event?.photoKeys.includes(key)) throw createNotFoundError('file', key);
  return event;
}

async function updatePhotoPendingFlag(write: Write, event: EventRow): Promise<void> {
  const storedPhotos = await listStoredPhotos(write.transaction, write.orgId, event.photoKeys);
  if (storedPhotos.length < event.photoKeys.length) return;
  await updateEvent(write, event.id, { flags: event.flags.filter((flag) => flag !== 'photo_pending') });
  publishEventChange(write, event);
}

/** Returns false if this photo was already stored. */
export async function storePhoto(context: ServerContext, caller: Caller, key: string, body: unknown): Promise<boolean> {
  const owner = await authoriseMediaAccess(context.database, caller, { key, method: 'PUT' });
  if (!Buffer.isBuffer(body) || body.length === 0) throw new ApiError('invalid_image', 'the request body is empty');
  const jpeg = await normalisePhoto(body);
  return runWrite(context, caller, async (write) => {
    const event = owner.type === 'event' ? await lockOwningEvent(write, owner.id, key) : null;
    if (!(await claimPhotoKey(write, key, hash('sha256', body)))) return false;
    // After a crash before the commit, the retry keeps this file and completes the database write.
    await context.mediaStorage.storeFile(key, jpeg);
    await insertAuditEntry(write, { action: 'upload', entity: owner.type, entityId: owner.id });
    if (event !== null) await updatePhotoPendingFlag(write, event);
    return true;
  });
}
