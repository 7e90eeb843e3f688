/** `photos` holds the stored bytes by photo id. Setting `isFull` makes every write fail. */
export function createFakePhotoStorage() {
  const photos = new Map<string, Uint8Array<ArrayBuffer>>();
  const storage = {
    photos,
    isFull: false,
    async storePhoto(photoId: string, bytes: Uint8Array<ArrayBuffer>) {
      if (storage.isFull) throw new Error('ENOSPC: no space left on device');
      photos.set(photoId, bytes);
    },
    readPhoto: async (photoId: string) => photos.get(photoId) ?? null,
    getPhotoUri: async (photoId: string) => (photos.has(photoId) ? `file:///documents/photos/${photoId}.jpg` : null),
    deletePhoto: async (photoId: string) => void photos.delete(photoId),
  };
  return storage;
}
