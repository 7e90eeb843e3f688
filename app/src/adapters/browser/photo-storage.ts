import { type DBSchema, openDB } from 'idb';
import type { PhotoStorage } from '../photo-storage.ts';

interface PhotoDatabase extends DBSchema {
  photos: { key: string; value: Uint8Array<ArrayBuffer> };
}

const FORMAT_VERSION = 1;

const objectUrls = new Map<string, string>();

function openPhotoDatabase() {
  return openDB<PhotoDatabase>('patrol-photos', FORMAT_VERSION, {
    upgrade: (database) => database.createObjectStore('photos'),
  });
}

async function readPhoto(photoId: string) {
  const database = await openPhotoDatabase();
  return (await database.get('photos', photoId).finally(() => database.close())) ?? null;
}

export const photoStorage: PhotoStorage = {
  readPhoto,
  async storePhoto(photoId, bytes) {
    const database = await openPhotoDatabase();
    const { store, done } = database.transaction('photos', 'readwrite', { durability: 'strict' });
    await Promise.all([store.put(bytes, photoId), done]).finally(() => database.close());
  },
  async getPhotoUri(photoId) {
    const bytes = await readPhoto(photoId);
    if (bytes === null) return null;
    const url = objectUrls.get(photoId) ?? URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' }));
    objectUrls.set(photoId, url);
    return url;
  },
  async deletePhoto(photoId) {
    const database = await openPhotoDatabase();
    await database.delete('photos', photoId).finally(() => database.close());
    URL.revokeObjectURL(objectUrls.get(photoId) ?? '');
    objectUrls.delete(photoId);
  },
};
