import { File, Paths } from 'expo-file-system';
import type { PhotoStorage } from '../photo-storage.ts';

/** The path is resolved at each use, because an iOS update moves the app's container. */
function getPhotoFile(photoId: string): File {
  return new File(Paths.document, 'photos', `${photoId}.jpg`);
}

export const photoStorage: PhotoStorage = {
  async storePhoto(photoId, bytes) {
    const file = getPhotoFile(photoId);
    file.create({ intermediates: true });
    try {
      await file.write(bytes);
    } catch (error) {
      file.delete();
      throw error;
    }
  },
  async readPhoto(photoId) {
    const file = getPhotoFile(photoId);
    return file.exists ? file.bytes() : null;
  },
  async getPhotoUri(photoId) {
    const file = getPhotoFile(photoId);
    return file.exists ? file.uri : null;
  },
  async deletePhoto(photoId) {
    const file = getPhotoFile(photoId);
    if (file.exists) file.delete();
  },
};
