import { screen } from '@testing-library/react-native';
import { launchOnDuty, pressButton } from './support/actions.ts';
import { setUpBackend } from './support/backend.ts';
import { createPhone, launchApp, type Phone } from './support/phone.tsx';

const backend = setUpBackend();

function throwComponentError(): never {
  throw new Error('injected component error');
}

/** Makes Route Run throw, and returns the spy whose `mockRestore` removes the fault. */
async function failRouteRun(phone: Phone) {
  const scannerSpy = jest.spyOn(phone.camera, 'QrScanner').mockImplementation(throwComponentError);
  await pressButton('Scan checkpoints');
  await pressButton('Scan QR code');
  await screen.findByText('This page could not be shown');
  return scannerSpy;
}

// React logs every error that a boundary catches.
let consoleSpy: jest.SpyInstance;
beforeEach(() => {
  consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => undefined);
});
afterEach(() => consoleSpy.mockRestore());

test('a screen that throws tells the guard that saved records are safe', async () => {
  const { phone } = await launchOnDuty(backend);

  await failRouteRun(phone);

  expect(screen.getByText(/^Everything you have saved is safe\./)).toBeOnTheScreen();
});

test('an SOS can be sent from a screen that has thrown', async () => {
  const { phone } = await launchOnDuty(backend);
  await failRouteRun(phone);

  await pressButton('SOS');
  await pressButton('Send SOS now');

  expect(await screen.findByRole('heading', { name: /^SOS sent/ })).toBeOnTheScreen();
});

test('a retry renders the screen again', async () => {
  const { phone } = await launchOnDuty(backend);
  const scannerSpy = await failRouteRun(phone);
  scannerSpy.mockRestore();

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Scan QR code' })).toBeOnTheScreen();
});

test('a retry renders the app again after the root layout has thrown', async () => {
  const phone = createPhone(backend);
  const reconnectSpy = jest.spyOn(phone.connectivity, 'onReconnect').mockImplementation(throwComponentError);
  await launchApp(phone);
  await screen.findByText('This page could not be shown');
  reconnectSpy.mockRestore();

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
