import { AUTO_END_AFTER_MINUTES } from '@patrol/domain/rules/shift-status';
import { addMinutes } from '@patrol/domain/rules/time';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  fillField,
  launchGuardApp,
  launchOnDuty,
  launchRouteRun,
  pressButton,
  scanCheckpoint,
  scanQrCode,
  tapNfcTag,
} from './support/actions.ts';
import { setUpBackend } from './support/backend.ts';
import { launchApp, type Phone } from './support/phone.tsx';

const backend = setUpBackend();

async function openRouteRun(agencyOptions = {}) {
  const scenario = await launchRouteRun(backend, agencyOptions);
  const getPasses = async () => (await scenario.admin.get(`/passes?shiftId=${scenario.shift.id}`)).items;
  const getShift = () => scenario.admin.get(`/shifts/${scenario.shift.id}`);
  return { ...scenario, getPasses, getShift };
}

async function endShift() {
  await act(() => router.back());
  await pressButton('End shift');
  await pressButton('End shift now');
  await screen.findByText('Shift ended');
}

async function endShiftAutomatically(phone: Phone, shift) {
  backend.server.clock.setTime(addMinutes(shift.plannedEnd, AUTO_END_AFTER_MINUTES));
  await backend.server.runScheduledJobs();
  // The connectivity event starts a sync.
  phone.network.goOnline();
  // Shift Home is mounted below the open screen.
  await screen.findByText('Ended', { includeHiddenElements: true });
}

test('acceptance 2: scanning all three QR codes brings progress to 100%', async () => {
  const { checkpoints, getShift } = await openRouteRun();

  for (const checkpoint of checkpoints) await scanCheckpoint(checkpoint);

  expect(screen.getByText('3/3')).toBeOnTheScreen();
  await waitFor(async () => expect((await getShift()).summary.progressPercent).toBe(100));
});

test('acceptance 3: a QR code of another site creates no pass', async () => {
  const { admin, getPasses } = await openRouteRun();
  const otherSite = await backend.createSiteWithRoute(admin);

  await scanQrCode(otherSite.checkpoints[0].qrValue);

  expect(await screen.findByText('Tag not on this route')).toBeOnTheScreen();
  expect(screen.getByText('Everything sent')).toBeOnTheScreen();
  expect(await getPasses()).toEqual([]);
});

test('acceptance 5: a scan 200 m from the checkpoint is flagged off_location', async () => {
  const { phone, checkpoints, getPasses } = await openRouteRun();
  phone.locationProvider.setLocation({ lat: checkpoints[0].lat + 0.0018, lng: checkpoints[0].lng });

  await scanCheckpoint(checkpoints[0]);

  await waitFor(async () => expect(await getPasses()).toMatchObject([{ flags: ['off_location'] }]));
});

test('acceptance 6: ending after two of three checkpoints gives one missed and 67% compliance', async () => {
  const { checkpoints, getShift } = await openRouteRun();
  await scanCheckpoint(checkpoints[0]);
  await scanCheckpoint(checkpoints[1]);

  await endShift();

  await waitFor(async () =>
    expect((await getShift()).summary).toMatchObject({ missedCount: 1, compliancePercent: 67 }),
  );
});

test('a shift worked offline across a restart stores each pass once with its original time', async () => {
  backend.server.clock.setTime('2027-02-01T17:00:00Z');
  const { admin, phone, shift, checkpoints } = await launchGuardApp(backend);
  phone.network.goOffline();
  await pressButton('Start shift');
  await pressButton('Scan checkpoints');
  await scanCheckpoint(checkpoints[0]);
  backend.server.clock.advanceMinutes(20);
  await launchApp(phone);
  await pressButton('Scan checkpoints');
  await scanCheckpoint(checkpoints[1]);
  await endShift();
  backend.server.clock.advanceMinutes(600);

  phone.network.goOnline();

  await screen.findByText('Everything sent');
  expect((await admin.get(`/passes?shiftId=${shift.id}`)).items).toMatchObject([
    { checkpointId: checkpoints[0].id, scannedAt: '2027-02-01T17:00:00.000Z', flags: [] },
    { checkpointId: checkpoints[1].id, scannedAt: '2027-02-01T17:20:00.000Z', flags: [] },
  ]);
});

test('an NFC tag creates a pass with the method nfc', async () => {
  const { phone, checkpoints, getPasses } = await openRouteRun();

  await tapNfcTag(phone, checkpoints[1].nfcUid);

  await waitFor(async () =>
    expect(await getPasses()).toMatchObject([{ checkpointId: checkpoints[1].id, method: 'nfc' }]),
  );
});

test('a repeated scan is answered with its own text and vibration', async () => {
  const { phone, checkpoints } = await openRouteRun();
  await scanCheckpoint(checkpoints[0]);

  await scanQrCode(checkpoints[0].qrValue);

  expect(await screen.findByText('Already scanned')).toBeOnTheScreen();
  expect(phone.haptics.playPattern).toHaveBeenLastCalledWith('warning');
});

test('with NFC switched off, Route Run offers the QR code', async () => {
  const { phone } = await launchOnDuty(backend);
  phone.nfcReader.availability = 'disabled';

  await pressButton('Scan checkpoints');

  expect(await screen.findByText('NFC is switched off. Switch it on, or scan the QR code.')).toBeOnTheScreen();
});

test('the scanner starts once the camera is allowed', async () => {
  const { phone } = await openRouteRun();
  phone.camera.permission.status = 'undetermined';
  await pressButton('Scan QR code');

  await pressButton('Allow camera');

  expect(await screen.findByTestId('qr-scanner')).toBeOnTheScreen();
});

test('a camera that failed to start can be retried', async () => {
  await openRouteRun();
  await pressButton('Scan QR code');
  await fireEvent(await screen.findByTestId('qr-scanner'), 'error');

  await pressButton('Try again');

  expect(await screen.findByTestId('qr-scanner')).toBeOnTheScreen();
});

test('the torch is on again for the next QR code', async () => {
  const { checkpoints } = await openRouteRun();
  await pressButton('Scan QR code');
  await pressButton('Torch on');
  await fireEvent(await screen.findByTestId('qr-scanner'), 'scan', checkpoints[0].qrValue);

  await pressButton('Scan QR code');

  expect(await screen.findByTestId('qr-scanner')).toHaveProp('isTorchOn', true);
});

test('Route Run closes when the shift ends automatically', async () => {
  const { phone, shift } = await openRouteRun();

  await endShiftAutomatically(phone, shift);

  expect(await screen.findByText('You are not on duty')).toBeOnTheScreen();
});

describe('an End form that is open when the shift ends automatically', () => {
  async function submitEndAfterAutomaticEnd() {
    const { admin, phone, shift } = await launchOnDuty(backend);
    // At plannedEnd, End shift and Scan checkpoints would swap their buttons, possibly between query and press.
    const openedAt = addMinutes(shift.plannedStart, 30);
    backend.server.clock.setTime(openedAt);
    await pressButton('End shift');
    await fillField('Handover note', 'Gate 2 does not lock');
    await endShiftAutomatically(phone, shift);
    await pressButton('End shift now');
    await screen.findByText('Shift ended');
    await screen.findByText('Everything sent');
    return { openedAt, endedShift: await admin.get(`/shifts/${shift.id}`) };
  }

  test('its handover note is stored', async () => {
    const { endedShift } = await submitEndAfterAutomaticEnd();

    expect(endedShift.handoverNote).toBe('Gate 2 does not lock');
  });

  test('the shift ends at the time when the form was opened', async () => {
    const { endedShift, openedAt } = await submitEndAfterAutomaticEnd();

    expect(endedShift.actualEnd).toBe(openedAt);
  });
});

describe('a manual pass form with a typed reason', () => {
  async function typeReason() {
    const scenario = await openRouteRun({ site: { allowManualPass: true } });
    await pressButton('Confirm by hand');
    await fillField('Reason', 'Tag painted over');
    return scenario;
  }

  test('going back closes only the form, after a confirmation', async () => {
    await typeReason();

    await act(() => router.back());
    await pressButton('Discard');

    expect(await screen.findByRole('button', { name: 'Scan QR code' })).toBeOnTheScreen();
  });

  test('it stays open if the pass cannot be written', async () => {
    const { phone } = await typeReason();
    phone.sqlite.faults.isDiskFull = true;

    await pressButton('Confirm checkpoint');

    await screen.findByText('Scan not saved');
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Tag painted over');
  });

  test('it stays open if an NFC tag is read', async () => {
    const { phone, checkpoints } = await launchOnDuty(backend, { site: { allowManualPass: true } });
    phone.nfcReader.canListenContinuously = true;
    await pressButton('Scan checkpoints');
    await pressButton('Confirm by hand');
    await fillField('Reason', 'Tag painted over');

    await tapNfcTag(phone, checkpoints[1].nfcUid);

    await screen.findByText('Scan saved');
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Tag painted over');
  });

  test('it stays open if the shift ends automatically', async () => {
    const { phone, shift } = await typeReason();

    await endShiftAutomatically(phone, shift);

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Tag painted over');
  });
});

test('with the camera denied, a manual pass is stored with its reason', async () => {
  const { phone, getPasses } = await openRouteRun({ site: { allowManualPass: true } });
  phone.camera.permission.status = 'denied';
  await pressButton('Scan QR code');
  await screen.findByText('The camera is blocked');

  await pressButton('Confirm by hand');
  await fillField('Reason', 'Camera broken');
  await pressButton('Confirm checkpoint');

  await waitFor(async () => expect(await getPasses()).toMatchObject([{ flags: ['manual'], reason: 'Camera broken' }]));
});

test('scenario 13: a scan that cannot be written is shown as a failure and stays pending', async () => {
  const { phone, checkpoints } = await openRouteRun();
  phone.sqlite.faults.isDiskFull = true;

  await scanQrCode(checkpoints[0].qrValue);

  expect(await screen.findByText('Scan not saved')).toBeOnTheScreen();
  expect(screen.getByText('0/3')).toBeOnTheScreen();
});

test("a double tap on Scan QR code cannot reach the camera's Close button", async () => {
  const { phone } = await launchRouteRun(backend);
  phone.clock.disableRealTimers();

  await pressButton('Scan QR code');

  await screen.findByTestId('qr-scanner');
  expect(screen.getByRole('button', { name: 'Close' })).toBeDisabled();
});
