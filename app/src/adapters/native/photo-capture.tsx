import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { PhotoCapture } from '../photo-capture.ts';
import { CameraViewfinder } from '../shared/CameraViewfinder.tsx';
import { type CapturedPicture, compressPicture, type ImageSize } from '../shared/photo-compression.ts';

async function encodeJpeg(uri: string, { width }: ImageSize, quality: number) {
  const context = ImageManipulator.manipulate(uri).resize({ width });
  // A decoded picture takes tens of megabytes that the garbage collector does not see.
  const image = await context.renderAsync().finally(() => context.release());
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality }).finally(() => image.release());
  const file = new File(result.uri);
  return file.bytes().finally(() => file.delete());
}

function encodePicture(picture: CapturedPicture) {
  return compressPicture(picture, encodeJpeg).finally(() => new File(picture.uri).delete());
}

export const photoCapture: PhotoCapture = {
  Viewfinder: (props) => <CameraViewfinder {...props} encodePicture={encodePicture} />,
};
