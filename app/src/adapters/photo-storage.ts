/** Keeps JPEG photos until they are uploaded, outside the cache that the operating system may empty. */
export interface PhotoStorage {
  storePhoto(photoId: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Resolves to null if the photo does not exist. */
  readPhoto(photoId: string): Promise<Uint8Array<ArrayBuffer> | null>;
  /** A URI that an Image can show, or null if the photo does not exist. */
  getPhotoUri(photoId: string): Promise<string | null>;
  /** Also succeeds if the photo does not exist. */
  deletePhoto(photoId: string): Promise<void>;
}
