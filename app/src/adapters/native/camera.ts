import { Camera as ExpoCamera } from 'expo-camera';
import type { Camera } from '../camera.ts';
import { toPermissionStatus } from '../permission.ts';
import { QrScanner } from '../shared/QrScanner.tsx';

export const camera: Camera = {
  permission: {
    getStatus: () => ExpoCamera.getCameraPermissionsAsync().then(toPermissionStatus),
    requestPermission: () => ExpoCamera.requestCameraPermissionsAsync().then(toPermissionStatus),
  },
  QrScanner,
};
