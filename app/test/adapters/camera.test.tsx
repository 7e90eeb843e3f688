import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { camera } from '../../src/adapters/native/camera.ts';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', Camera: { requestCameraPermissionsAsync: jest.fn() } }));

test('a code that stays in view is reported once', async () => {
  const onScan = jest.fn();
  await render(<camera.QrScanner isTorchOn={false} onScan={onScan} onError={jest.fn()} />);

  await fireEvent(screen.root, 'barcodeScanned', { data: 'gate-code' });
  await fireEvent(screen.root, 'barcodeScanned', { data: 'gate-code' });

  expect(onScan.mock.calls).toEqual([['gate-code']]);
});

test('a camera that cannot start is reported', async () => {
  const onError = jest.fn();
  await render(<camera.QrScanner isTorchOn={false} onScan={jest.fn()} onError={onError} />);

  await fireEvent(screen.root, 'mountError', { message: 'in use' });

  expect(onError).toHaveBeenCalled();
});

test('a permission that cannot be requested again is denied', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  expect(await camera.permission.requestPermission()).toBe('denied');
});
