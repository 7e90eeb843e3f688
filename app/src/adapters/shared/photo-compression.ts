import { MAX_PHOTO_BYTES } from '@patrol/domain/limits';

export interface ImageSize {
  width: number;
  height: number;
}

export type CapturedPicture = ImageSize & { uri: string };

/** `quality` ranges from 0 to 1. */
type EncodeJpeg = (uri: string, size: ImageSize, quality: number) => Promise<Uint8Array<ArrayBuffer>>;

// The first keeps a number plate legible. The second is for sensor noise at night, which compresses badly.
const ENCODINGS = [
  { maxEdgePixels: 2048, quality: 0.7 },
  { maxEdgePixels: 1280, quality: 0.5 },
];

export async function compressPicture(picture: CapturedPicture, encodeJpeg: EncodeJpeg) {
  for (const { maxEdgePixels, quality } of ENCODINGS) {
    const scale = Math.min(1, maxEdgePixels / Math.max(picture.width, picture.height));
    const size = { width: Math.round(picture.width * scale), height: Math.round(picture.height * scale) };
    const bytes = await encodeJpeg(picture.uri, size, quality);
    if (bytes.length <= MAX_PHOTO_BYTES) return bytes;
  }
  throw new RangeError(`no encoding of the ${picture.width}×${picture.height} picture fits ${MAX_PHOTO_BYTES} bytes`);
}
