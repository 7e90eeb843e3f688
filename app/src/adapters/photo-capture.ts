import type { ComponentType, Ref } from 'react';

export interface ViewfinderHandle {
  /** Resolves to an upright JPEG of at most MAX_PHOTO_BYTES. Call it only after `onReady`. */
  takePhoto(): Promise<Uint8Array<ArrayBuffer>>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isTorchOn: boolean;
  onReady(): void;
  onError(): void;
}

/** It needs the permission of the Camera adapter. */
export interface PhotoCapture {
  Viewfinder: ComponentType<ViewfinderProps>;
}
