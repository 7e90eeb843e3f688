import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { launchOnDuty, pressButton } from './support/actions.ts';
import { setUpBackend } from './support/backend.ts';
import { draftIncident, sendReport, takePhoto } from './support/report-actions.ts';

const backend = setUpBackend();

async function openReportForm() {
  const { phone } = await launchOnDuty(backend);
  await draftIncident();
  return phone;
}

test('a sixth photo is not offered', async () => {
  await openReportForm();

  for (let count = 0; count < 5; count += 1) await takePhoto();

  expect(await screen.findByText('5 of 5')).toBeOnTheScreen();
  expect(screen.queryByText('Add photo')).not.toBeOnTheScreen();
});

test('removing a photo deletes its file', async () => {
  const phone = await openReportForm();
  await takePhoto();

  await pressButton('Photo 1');
  await pressButton('Remove photo');

  expect(await screen.findByText('0 of 5')).toBeOnTheScreen();
  await waitFor(() => expect(phone.photoStorage.photos.size).toBe(0));
});

test('a denied camera permission leads to the system settings', async () => {
  const phone = await openReportForm();
  phone.camera.permission.status = 'denied';

  await pressButton('Add photo');
  await pressButton('Open settings');

  expect(phone.system.openAppSettings).toHaveBeenCalled();
});

test('a photo that cannot be stored is shown as a failure and not attached', async () => {
  const phone = await openReportForm();
  phone.photoStorage.isFull = true;

  await pressButton('Add photo');
  await pressButton('Take photo');

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  expect(screen.getByText('0 of 5')).toBeOnTheScreen();
});

test('a failed capture is explained in the camera', async () => {
  const phone = await openReportForm();
  phone.photoCapture.takePhoto = () => Promise.reject(new Error('camera disconnected'));

  await pressButton('Add photo');
  await pressButton('Take photo');

  expect(await screen.findByText('The photo could not be taken. Try again.')).toBeOnTheScreen();
});

test('a rejected photo is listed with its reason', async () => {
  const phone = await openReportForm();
  phone.photoCapture.takePhoto = async () => new Uint8Array([1, 2, 3]);
  await takePhoto();
  await sendReport();

  await act(() => router.push('/guard/needs-attention'));

  expect(await screen.findByText('The file is not a readable JPEG, PNG or WebP image.')).toBeOnTheScreen();
});
