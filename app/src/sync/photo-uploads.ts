import type { RowChange } from '../adapters/row-storage.ts';
import type { PhotoStorage } from '../adapters/photo-storage.ts';
import type { ApiClient } from '../api/api-client.ts';
import { defineTable, type LocalStore } from '../store/local-store.ts';

export interface PhotoUpload {
  /** The photo's id in PhotoStorage. */
  photoId: string;
  mediaKey: string;
  /** The operation that creates the photo's record. The upload waits until the server has it. */
  operationId: string;
}

export const photoUploadTable = defineTable<PhotoUpload>('photoUploads');

/** The change that queues a photo. Pass it in the `otherChanges` of its operation. */
export function buildUploadChange(upload: PhotoUpload): RowChange {
  return photoUploadTable.putRow(upload.photoId, upload);
}

export async function uploadPhotos(_api: ApiClient, _store: LocalStore, _photoStorage: PhotoStorage): Promise<void> {}
