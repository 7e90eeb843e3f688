import { UploadResponseSchema } from '@patrol/domain/schemas/media';
import type { PhotoStorage } from '../adapters/photo-storage.ts';
import type { RowChange } from '../adapters/row-storage.ts';
import type { ApiClient } from '../api/api-client.ts';
import { readJson } from '../api/http-client.ts';
import { getErrorCode, ResponseError } from '../app-error.ts';
import { defineTable, type LocalStore } from '../store/local-store.ts';
import { outboxTable } from './outbox.ts';

export interface PhotoUpload {
  /** The photo's id in PhotoStorage. */
  photoId: string;
  mediaKey: string;
  /** The operation that creates the photo's record. The upload waits until the server has it. */
  operationId: string;
  /** Why the photo was rejected. It then stays on the phone until the guard retries or removes it. */
  errorCode?: string;
}

export const photoUploadTable = defineTable<PhotoUpload>('photoUploads');

/** The ids of photos whose files are still to be deleted. A file cannot be deleted within a commit. */
const photoDeletionTable = defineTable<true>('photoDeletions');

const BASE_TIMEOUT_MS = 30_000;
const MIN_BITS_PER_SECOND = 100_000;
const REJECTION_STATUSES = [403, 404, 413, 422];

/** The change that queues a photo. Pass it in the `otherChanges` of its operation. */
export function buildUploadChange(upload: PhotoUpload): RowChange {
  return photoUploadTable.putRow(upload.photoId, upload);
}

export function isUploadRejected(upload: PhotoUpload): boolean {
  return upload.errorCode !== undefined;
}

export function retryUpload(store: LocalStore, upload: PhotoUpload): Promise<void> {
  return store.commitChanges(() => [buildUploadChange({ ...upload, errorCode: undefined })]);
}

async function deleteMarkedFiles(store: LocalStore, photoStorage: PhotoStorage): Promise<void> {
  // A file that cannot be deleted keeps its row, so the next run tries again.
  await Promise.allSettled(
    store.getRowIds(photoDeletionTable).map(async (photoId) => {
      await photoStorage.deletePhoto(photoId);
      await store.commitChanges(() => [photoDeletionTable.deleteRow(photoId)]);
    }),
  );
}

/** Deletes photos and their uploads. `otherChanges`, such as the deletion of their draft, are committed with that. */
export async function deletePhotos(
  store: LocalStore,
  photoStorage: PhotoStorage,
  photoIds: string[],
  otherChanges: RowChange[] = [],
): Promise<void> {
  await store.commitChanges(() => [
    ...photoIds.flatMap((photoId) => [photoUploadTable.deleteRow(photoId), photoDeletionTable.putRow(photoId, true)]),
    ...otherChanges,
  ]);
  await deleteMarkedFiles(store, photoStorage);
}

/** Removes a rejected operation from the outbox, together with the photos that waited for it. */
export function removeRejectedEntry(store: LocalStore, photoStorage: PhotoStorage, operationId: string): Promise<void> {
  const uploads = store.getRows(photoUploadTable).filter((upload) => upload.operationId === operationId);
  const photoIds = uploads.map(({ photoId }) => photoId);
  return deletePhotos(store, photoStorage, photoIds, [outboxTable.deleteRow(operationId)]);
}

function isUploadDue(store: LocalStore, upload: PhotoUpload): boolean {
  // An acknowledged entry leaves the outbox with the next cache refresh.
  const operationState = store.getRow(outboxTable, upload.operationId)?.state ?? 'acknowledged';
  return operationState === 'acknowledged' && !isUploadRejected(upload);
}

/** Returns null once the server has the photo, or the code of a rejection. It throws if a retry can succeed. */
async function sendPhoto(api: ApiClient, photoStorage: PhotoStorage, upload: PhotoUpload): Promise<string | null> {
  const bytes = await photoStorage.readPhoto(upload.photoId);
  if (bytes === null) return 'photo_missing';
  const timeoutMs = BASE_TIMEOUT_MS + Math.ceil((bytes.length * 8) / MIN_BITS_PER_SECOND) * 1000;
  try {
    await api.sendRequest(
      { method: 'PUT', path: `/media/${upload.mediaKey}`, file: { mimeType: 'image/jpeg', bytes }, timeoutMs },
      readJson(UploadResponseSchema),
    );
    return null;
  } catch (error) {
    if (error instanceof ResponseError && REJECTION_STATUSES.includes(error.status)) return getErrorCode(error);
    throw error;
  }
}

async function uploadPhoto(api: ApiClient, store: LocalStore, photoStorage: PhotoStorage, upload: PhotoUpload) {
  const errorCode = await sendPhoto(api, photoStorage, upload);
  if (errorCode === null) return deletePhotos(store, photoStorage, [upload.photoId]);
  // A run can outlast its session, and the guard's next session may have uploaded and deleted the photo since.
  await store.commitChanges(() =>
    store.getRow(photoUploadTable, upload.photoId) === undefined ? [] : [buildUploadChange({ ...upload, errorCode })],
  );
}

/** Uploads one photo at a time, so that each has the whole bandwidth that its timeout assumes. */
export async function uploadPhotos(api: ApiClient, store: LocalStore, photoStorage: PhotoStorage): Promise<void> {
  await deleteMarkedFiles(store, photoStorage);
  const errors: unknown[] = [];
  for (const upload of store.getRows(photoUploadTable).filter((row) => isUploadDue(store, row))) {
    // A failure can concern one photo only, such as a proxy's size limit, so the others are still tried.
    await uploadPhoto(api, store, photoStorage, upload).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}
