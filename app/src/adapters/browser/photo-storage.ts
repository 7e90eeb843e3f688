import type { PhotoStorage } from '../photo-storage.ts';

export const photoStorage: PhotoStorage = {};
