import { View } from 'react-native';
import type { QrScannerProps } from '../../src/adapters/camera.ts';
import { createFakePermission } from './permission.ts';

/** A test scans by firing `scan` on the element with the test id `qr-scanner`. */
function QrScanner(props: QrScannerProps) {
  return <View testID="qr-scanner" {...props} />;
}

export function createFakeCamera() {
  return { permission: createFakePermission(), QrScanner };
}
