import { lazy } from 'react';
import type { PhotoCapture } from '../photo-capture.ts';
import { compressPicture, type ImageSize } from '../shared/photo-compression.ts';

const CameraViewfinder = lazy(async () => {
  const viewfinderModule = await import('../shared/CameraViewfinder.tsx');
  return { default: viewfinderModule.CameraViewfinder };
});

async function encodeJpeg(uri: string, { width, height }: ImageSize, quality: number) {
  const image = new Image();
  image.src = uri;
  await image.decode();
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return new Uint8Array(await blob.arrayBuffer());
}

export const photoCapture: PhotoCapture = {
  Viewfinder: (props) => (
    <CameraViewfinder {...props} encodePicture={(picture) => compressPicture(picture, encodeJpeg)} />
  ),
};
