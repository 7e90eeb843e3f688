import type { FieldEvent } from '@patrol/domain/schemas/events';
import sharp from 'sharp';
import type { MediaStorage } from '../adapters/media-storage.ts';

export interface Photos {
  columnCount: number;
  /** By media key. A photo that has not been uploaded yet, or that is past the limit, is absent. */
  dataUrls: Map<string, string>;
}

const MAX_PHOTO_COUNT = 60;

/** Each gives at least 240 dpi in its grid. */
const PHOTO_SIZES = { small: { columnCount: 3, sizePx: 560 }, large: { columnCount: 2, sizePx: 1200 } };

/** Loads downscaled copies. If the photos do not all fit, those of the most severe events are kept. */
export async function loadPhotos(
  mediaStorage: MediaStorage,
  events: Pick<FieldEvent, 'severity' | 'photoKeys'>[],
  size: keyof typeof PHOTO_SIZES,
): Promise<Photos> {
  const { columnCount, sizePx } = PHOTO_SIZES[size];
  const keys = events.toSorted((first, second) => second.severity - first.severity).flatMap((event) => event.photoKeys);
  const dataUrls = new Map<string, string>();
  // One at a time, so that only one full-size image is in memory.
  for (const key of keys) {
    if (dataUrls.size === MAX_PHOTO_COUNT) break;
    const original = await mediaStorage.readFile(key);
    if (original === null) continue;
    const photo = await sharp(original)
      .resize(sizePx, sizePx, { fit: 'inside', withoutEnlargement: true })
      .jpeg()
      .toBuffer();
    dataUrls.set(key, `data:image/jpeg;base64,${photo.toString('base64')}`);
  }
  return { columnCount, dataUrls };
}
