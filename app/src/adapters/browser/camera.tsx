import { lazy } from 'react';
import type { Camera } from '../camera.ts';
import { createBrowserPermission } from './permission.ts';

async function openCameraOnce(): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia({ video: true });
  for (const track of stream.getTracks()) track.stop();
}

export const camera: Camera = {
  permission: createBrowserPermission('camera', openCameraOnce),
  QrScanner: lazy(async () => {
    const [{ prepareZXingModule }, { QrScanner }] = await Promise.all([
      import('barcode-detector'),
      import('../shared/QrScanner.tsx'),
    ]);
    // By default the decoder comes from a CDN.
    prepareZXingModule({ overrides: { locateFile: (fileName: string) => `/vendor/${fileName}` } });
    return { default: QrScanner };
  }),
};
