import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { registerPushDevice } from '../../server/test/support/push.ts';
import { fillField, launchOnDuty, openTab, pressButton, scanCheckpoint } from './support/actions.ts';
import { setUpBackend } from './support/backend.ts';
import { createPhone, launchApp } from './support/phone.tsx';
import { draftIncident, sendReport, takePhoto } from './support/report-actions.ts';

const backend = setUpBackend();

async function listEvents(user) {
  return (await user.get('/events')).items;
}

test('an incident with a photo takes six taps', async () => {
  const { admin, phone } = await launchOnDuty(backend);

  await pressButton('Report incident');
  await pressButton('Damage', 'radio');
  await pressButton('2 · Medium', 'radio');
  await pressButton('Add photo');
  await pressButton('Take photo');
  await screen.findByText('1 of 5');
  await pressButton('Send report');

  await waitFor(() => expect(phone.photoStorage.photos.size).toBe(0));
  expect(await listEvents(admin)).toMatchObject([
    { category: 'damage', severity: 2, photoKeys: [expect.stringMatching(/1\.jpg$/)], flags: [] },
  ]);
});

test('acceptance 4: two scans and an incident made offline sync once with their original times', async () => {
  const { admin, phone, shift, checkpoints } = await launchOnDuty(backend);
  const capturedAt = backend.server.clock.getNow();
  backend.server.clock.setTime(capturedAt);
  phone.network.goOffline();
  await pressButton('Scan checkpoints');
  for (const checkpoint of checkpoints.slice(0, 2)) await scanCheckpoint(checkpoint);
  await act(() => router.back());
  await draftIncident();
  await sendReport();
  await screen.findByText(/3 waiting to send/);

  backend.server.clock.advanceMinutes(40);
  phone.network.goOnline();

  await screen.findByText('Everything sent');
  expect((await admin.get(`/passes?shiftId=${shift.id}`)).items).toMatchObject([
    { scannedAt: capturedAt },
    { scannedAt: capturedAt },
  ]);
  expect(await listEvents(admin)).toMatchObject([{ text: 'Fence cut', createdAt: capturedAt, flags: [] }]);
});

test('acceptance 7: a severity 3 incident is pushed to the supervisor and opens as open', async () => {
  const { supervisor } = await launchOnDuty(backend);
  const getPushes = await registerPushDevice(backend.server, supervisor);
  await draftIncident('Forced entry');
  await sendReport();
  await waitFor(() => expect(getPushes()).toMatchObject([{ title: 'Incident S3' }]));

  const supervisorPhone = createPhone(backend);
  supervisorPhone.pushNotifications.tapNotification(getPushes()[0].data);
  await launchApp(supervisorPhone, { signedInAs: supervisor });

  expect(await screen.findByText('Reported by Gina Guard')).toBeOnTheScreen();
  expect(screen.getByText('Forced entry')).toBeOnTheScreen();
  expect(screen.getByText('Open')).toBeOnTheScreen();
});

test('scenario 5: sign-out warns of a queued incident and photo, and both are sent after sign-in', async () => {
  const { admin, guard, phone } = await launchOnDuty(backend);
  phone.network.goOffline();
  await draftIncident();
  await takePhoto();
  await sendReport();
  await openTab('Settings');
  await pressButton('Sign out');
  expect(await screen.findByText('2 records have not been sent')).toBeOnTheScreen();
  await pressButton('Sign out anyway');
  await screen.findByLabelText('Email');

  phone.network.goOnline();
  await launchApp(phone, { signedInAs: guard });

  const [{ photoKeys }] = await listEvents(admin);
  expect((await admin.request('GET', `/media/${photoKeys[0]}`)).status).toBe(200);
});

test('scenario 11: text and photos survive termination while the camera is open', async () => {
  const { phone } = await launchOnDuty(backend);
  await draftIncident();
  await takePhoto();
  await pressButton('Add photo');
  await screen.findByText('Take photo');

  await launchApp(phone);
  await pressButton('Continue');

  expect(await screen.findByDisplayValue('Fence cut')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Photo')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Break-in' })).toBeChecked();
});

test('the guard sees when control acknowledges a report', async () => {
  const { supervisor } = await launchOnDuty(backend);
  await draftIncident();
  await sendReport();
  await screen.findByText('Sent');
  const [{ id }] = await listEvents(supervisor);

  await supervisor.patch(`/events/${id}`, { status: 'acknowledged' });

  expect(await screen.findByText('Acknowledged')).toBeOnTheScreen();
});

test('a missing category is reported at its field and above the submit button', async () => {
  await launchOnDuty(backend);
  await pressButton('Report incident');

  await pressButton('Send report');

  expect(await screen.findAllByText('Choose a category.')).toHaveLength(2);
});

test('End is rejected while a draft is open', async () => {
  await launchOnDuty(backend);
  await draftIncident();
  await act(() => router.back());
  await pressButton('End shift');

  await pressButton('End shift now');

  expect(await screen.findByText('Send or discard your unfinished reports first.')).toBeOnTheScreen();
});

test('End no longer asks for drafts once the last one is sent', async () => {
  await launchOnDuty(backend);
  await draftIncident();
  await act(() => router.back());
  await pressButton('End shift');
  await pressButton('End shift now');

  await pressButton('Continue');
  await pressButton('Send report');

  await screen.findByRole('button', { name: 'End shift now' });
  expect(screen.queryByText('Send or discard your unfinished reports first.')).not.toBeOnTheScreen();
});

test('a double tap on the previous screen cannot reach End shift now', async () => {
  const { phone } = await launchOnDuty(backend);
  phone.clock.disableRealTimers();

  await pressButton('End shift');

  expect(await screen.findByRole('button', { name: 'End shift now' })).toBeDisabled();
});

test('the camera stays open for the duration of a double tap', async () => {
  const { phone } = await launchOnDuty(backend);
  await draftIncident();
  await pressButton('Add photo');
  phone.clock.disableRealTimers();

  await pressButton('Take photo');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeBusy();
});

test('a double tap on Discard draft cannot confirm its own question', async () => {
  const { phone } = await launchOnDuty(backend);
  await draftIncident();
  phone.clock.disableRealTimers();

  await pressButton('Discard draft');

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeDisabled();
});

test('discarding a draft deletes its photos', async () => {
  const { phone } = await launchOnDuty(backend);
  await draftIncident();
  await takePhoto();

  await pressButton('Discard draft');
  await pressButton('Discard');

  await screen.findByText('On duty');
  expect(screen.queryByText('Unfinished reports')).not.toBeOnTheScreen();
  expect(phone.photoStorage.photos.size).toBe(0);
});

test('a draft that cannot be written is shown as not saved', async () => {
  const { phone } = await launchOnDuty(backend);
  await pressButton('Report incident');
  phone.sqlite.faults.isDiskFull = true;

  await fillField('What happened?', 'Fence cut');

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
});
