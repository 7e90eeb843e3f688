import { useEffect, useImperativeHandle } from 'react';
import type { ViewfinderProps } from '../../src/adapters/photo-capture.ts';
import { JPEG_BYTES } from './jpeg.ts';

/** A test can replace `takePhoto` to return other bytes or to fail. */
export function createFakePhotoCapture() {
  const capture = { Viewfinder, takePhoto: async () => JPEG_BYTES };

  function Viewfinder({ ref, onReady }: ViewfinderProps) {
    useImperativeHandle(ref, () => ({ takePhoto: () => capture.takePhoto() }));
    useEffect(() => onReady(), [onReady]);
    return null;
  }

  return capture;
}
