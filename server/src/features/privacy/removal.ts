import { type Expression, sql, type SqlBool } from 'kysely';
import type { MediaStorage } from '../../adapters/media-storage.ts';
import { matchAny } from '../../database/conditions.ts';
import type { Write } from '../../database/write.ts';

type Rows = { id: string }[];
type RejectionRows = { id: string; content: string }[];
type EventRows = { id: string; photoKeys: string[] }[];

const NO_COORDINATES = { lat: null, lng: null };
const NO_LOCATION = { ...NO_COORDINATES, accuracyM: null };

/** Matches the organisation's rows whose `column` is the id of one of `rows`. */
function matchIds({ orgId }: Write, column: string, rows: Rows): Expression<SqlBool> {
  const ids = rows.map(({ id }) => id);
  return sql`org_id = ${orgId} and ${matchAny(column, ids)}`;
}

export async function removeShiftCoordinates(write: Write, shifts: Rows): Promise<void> {
  const { transaction, orgId } = write;
  const isInShifts = matchIds(write, 'shiftId', shifts);
  // This locks the shifts first, so that no located record commits between it and the updates below.
  await transaction
    .updateTable('shifts')
    .set({
      startLat: null,
      startLng: null,
      endLat: null,
      endLng: null,
      lastLat: null,
      lastLng: null,
      lastPositionAt: null,
    })
    .where(matchIds(write, 'id', shifts))
    .execute();
  await transaction.updateTable('passes').set(NO_LOCATION).where(isInShifts).execute();
  await transaction.updateTable('welfareChecks').set(NO_LOCATION).where(isInShifts).execute();
  await transaction.updateTable('messages').set(NO_COORDINATES).where(isInShifts).execute();
  await transaction
    .updateTable('sosSignals')
    .set(NO_LOCATION)
    .where('orgId', '=', orgId)
    .where('alertId', 'in', transaction.selectFrom('alerts').select('id').where(isInShifts))
    .execute();
}

export async function removeEventCoordinates(write: Write, events: Rows): Promise<void> {
  const { transaction } = write;
  await transaction
    .updateTable('events')
    .set(NO_LOCATION)
    .where(matchIds(write, 'id', events))
    .execute();
  await transaction
    .updateTable('eventTimelineEntries')
    .set(NO_COORDINATES)
    .where(matchIds(write, 'eventId', events))
    .execute();
}

export async function removeTaskCoordinates(write: Write, tasks: Rows): Promise<void> {
  await write.transaction
    .updateTable('tasks')
    .set(NO_COORDINATES)
    .where(matchIds(write, 'id', tasks))
    .execute();
}

/** Sets `fields` to null wherever they occur in the JSON copies of rejected operations. */
async function removeRejectedFields(write: Write, copies: RejectionRows, fields: string[]): Promise<void> {
  for (const copy of copies) {
    const content = JSON.stringify(JSON.parse(copy.content), (key, value) => (fields.includes(key) ? null : value));
    await write.transaction
      .updateTable('rejectedOperations')
      .set({ content })
      .where(matchIds(write, 'id', [copy]))
      .execute();
  }
}

export function removeRejectedCoordinates(write: Write, copies: RejectionRows): Promise<void> {
  return removeRejectedFields(write, copies, ['lat', 'lng', 'accuracyM']);
}

export function removeRejectedVisitorNames(write: Write, copies: RejectionRows): Promise<void> {
  return removeRejectedFields(write, copies, ['visitorName', 'text']);
}

/** The operation's receipt stays, so a phone that sends it again is answered already_synced. */
export async function deleteRows(
  write: Write,
  table: 'events' | 'messages' | 'rejectedOperations',
  rows: Rows,
): Promise<void> {
  await write.transaction
    .deleteFrom(table)
    .where(matchIds(write, 'id', rows))
    .execute();
}

/** The files go before the commit. After a crash in between, the rows still lead the next attempt to them. */
async function deletePhotos(
  { transaction, orgId }: Write,
  mediaStorage: MediaStorage,
  events: EventRows,
): Promise<void> {
  const keys = events.flatMap(({ photoKeys }) => photoKeys);
  await transaction.deleteFrom('storedPhotos').where('orgId', '=', orgId).where(matchAny('key', keys)).execute();
  for (const key of keys) await mediaStorage.deleteFile(key);
}

export async function deleteEvents(write: Write, mediaStorage: MediaStorage, events: EventRows): Promise<void> {
  await deleteRows(write, 'events', events);
  await deletePhotos(write, mediaStorage, events);
}

/** The text, notes and photos of a visit identify the visitor too. Those of another event type are evidence, and stay. */
export async function removeVisitorNames(write: Write, mediaStorage: MediaStorage, events: Rows): Promise<void> {
  const { transaction } = write;
  const updatedEvents = await transaction
    .updateTable('events')
    .set({ visitorName: null })
    .where(matchIds(write, 'id', events))
    .returning(['id', 'type', 'photoKeys'])
    .execute();
  const visits = updatedEvents.filter(({ type }) => type === 'visit');
  await transaction
    .updateTable('events')
    .set({ text: '', photoKeys: [], flags: sql`array_remove(flags, 'photo_pending')` })
    .where(matchIds(write, 'id', visits))
    .execute();
  await transaction
    .updateTable('eventTimelineEntries')
    .set({ note: null })
    .where(matchIds(write, 'eventId', visits))
    .execute();
  await deletePhotos(write, mediaStorage, visits);
}
