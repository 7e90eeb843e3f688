import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Backend } from './backend.ts';
import { createPhone, launchApp, type Phone } from './phone.tsx';

export async function pressButton(name: string | RegExp, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Presses the row or the card that shows this text. */
export async function pressText(text: string | RegExp) {
  await fireEvent.press(await screen.findByText(text));
}

export async function openTab(name: string) {
  await pressButton(new RegExp(`^${name}`), 'tab');
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Waits until the app has started a timer with this delay, and fires it. */
export async function fireTimer(phone: Phone, delayMs: number) {
  await waitFor(() => expect(phone.clock.getPendingDelaysMs()).toContain(delayMs));
  phone.clock.fireTimers(delayMs);
}

export async function scanQrCode(value: string) {
  await pressButton('Scan QR code');
  await fireEvent(await screen.findByTestId('qr-scanner'), 'scan', value);
}

/** Scans the QR code and waits for its confirmation. */
export async function scanCheckpoint({ qrValue, name }) {
  await scanQrCode(qrValue);
  await screen.findByText(new RegExp(`^${name} · `));
}

export async function tapNfcTag(phone: Phone, uid: string, { isMifareClassic = false } = {}) {
  if (!phone.nfcReader.canListenContinuously) await pressButton('Scan NFC tag');
  await waitFor(() => expect(phone.nfcReader.isReading()).toBe(true));
  phone.nfcReader.finishRead({ type: 'tag', uid, isMifareClassic });
}

/** A new agency whose guard stands at the site with Shift Home open. `agencyOptions` go to createAgency. */
export async function launchGuardApp(backend: Backend, agencyOptions = {}) {
  const agency = await backend.createAgency(backend.server, agencyOptions);
  const phone = createPhone(backend);
  phone.locationProvider.setLocation(backend.SITE_COORDINATES);
  await launchApp(phone, { signedInAs: agency.guard });
  return { ...agency, phone };
}

/** Like launchGuardApp, with the shift started and its Start sent. */
export async function launchOnDuty(backend: Backend, agencyOptions = {}) {
  const scenario = await launchGuardApp(backend, agencyOptions);
  await pressButton('Start shift');
  await screen.findByText('On duty');
  await screen.findByText('Everything sent');
  return scenario;
}

/** Like launchOnDuty, with Route Run open. */
export async function launchRouteRun(backend: Backend, agencyOptions = {}) {
  const scenario = await launchOnDuty(backend, agencyOptions);
  await pressButton('Scan checkpoints');
  await screen.findByRole('button', { name: 'Scan QR code' });
  return scenario;
}
