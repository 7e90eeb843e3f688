import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { ViewfinderProps } from '../photo-capture.ts';
import type { CapturedPicture } from './photo-compression.ts';

interface CameraViewfinderProps extends ViewfinderProps {
  encodePicture(picture: CapturedPicture): Promise<Uint8Array<ArrayBuffer>>;
}

export function CameraViewfinder({ ref, isTorchOn, onReady, onError, encodePicture }: CameraViewfinderProps) {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      // A shutter sound would reveal a guard who photographs an intruder.
      const picture = await cameraRef.current?.takePictureAsync({ shutterSound: false });
      if (picture === undefined) throw new Error('takePictureAsync returned no picture');
      return encodePicture(picture);
    },
  }));
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
