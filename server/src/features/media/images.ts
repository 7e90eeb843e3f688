import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from '@patrol/domain/limits';
import sharp from 'sharp';
import { ApiError } from '../../http/api-error.ts';

const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];

// An upload that was compressed harder than the first quality grows when it is encoded again.
const JPEG_QUALITIES = [80, 50, 20];

function rejectImage(error: Error): never {
  throw new ApiError('invalid_image', `the request body is not a readable image: ${error.message}`);
}

/** Returns an upright JPEG without metadata. */
export async function normalisePhoto(bytes: Buffer): Promise<Buffer> {
  // This reads only the header, so an oversized image is rejected before it is decoded.
  const { format, width, height } = await sharp(bytes, { limitInputPixels: false }).metadata().catch(rejectImage);
  if (!PHOTO_FORMATS.includes(format)) {
    throw new ApiError('invalid_image', `format ${format} is not one of ${PHOTO_FORMATS.join(', ')}`);
  }
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new ApiError(
      'photo_too_large',
      `${width}×${height} exceeds the limit of ${MAX_PHOTO_PIXELS / 1e6} megapixels`,
    );
  }
  for (const quality of JPEG_QUALITIES) {
    const image = sharp(bytes).autoOrient().flatten({ background: 'white' });
    const jpeg = await image.jpeg({ quality }).toBuffer().catch(rejectImage);
    if (jpeg.length <= MAX_PHOTO_BYTES) return jpeg;
  }
  throw new ApiError('photo_too_large', `as a JPEG the image exceeds the limit of ${MAX_PHOTO_BYTES} bytes`);
}
