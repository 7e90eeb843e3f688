import { CameraView } from 'expo-camera';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { QrScannerProps } from '../camera.ts';

export function QrScanner({ isTorchOn, onScan, onError }: QrScannerProps) {
  // The camera reports a code for as long as it is in view.
  const hasScannedRef = useRef(false);
  // In a browser, CameraView keeps the first callback that it was given.
  const onScanRef = useRef(onScan);
  useEffect(() => {
    onScanRef.current = onScan;
  });

  function handleBarcode({ data }: { data: string }) {
    if (hasScannedRef.current) return;
    hasScannedRef.current = true;
    onScanRef.current(data);
  }

  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={handleBarcode}
      onMountError={onError}
    />
  );
}
