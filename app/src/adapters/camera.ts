import type { ComponentType } from 'react';
import type { Permission } from './permission.ts';

export interface QrScannerProps {
  isTorchOn: boolean;
  /** Called once, with the first code that the mounted scanner reads. */
  onScan(value: string): void;
  onError(): void;
}

export interface Camera {
  permission: Permission;
  QrScanner: ComponentType<QrScannerProps>;
}
