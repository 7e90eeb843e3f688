import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { openTab, pressButton, pressText } from './support/actions.ts';
import { setUpBackend } from './support/backend.ts';
import { launchPortal } from './support/portal-actions.ts';
import { setWindowDimensions } from './support/window.ts';

const backend = setUpBackend();

test('More lists only the sections that have no tab', async () => {
  await launchPortal(backend, 'supervisor', '/dashboard');

  await openTab('More');

  expect(await screen.findByRole('button', { name: /Alerts/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Events/ })).not.toBeOnTheScreen();
});

test('a shift that is opened from the Dashboard leaves that tab selected', async () => {
  await launchPortal(backend, 'supervisor', '/dashboard');

  await pressText(/^Gina Guard · /);

  await screen.findByText('Nothing has happened in this shift yet.');
  expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
});

test('a tablet as wide as a desktop has sidebar links of touch size', async () => {
  setWindowDimensions({ width: 1366 });

  await launchPortal(backend, 'supervisor', '/settings');

  expect(await screen.findByRole('link', { name: /Events/ })).toHaveStyle({ minHeight: 48 });
});

test('on a tablet, a record opens beside its list', async () => {
  setWindowDimensions({ width: 820, fontScale: 1 });
  await launchPortal(backend, 'admin', '/checkpoints');

  await pressText('North gate');

  expect(await screen.findByDisplayValue('North gate')).toBeOnTheScreen();
  expect(screen.getByText('Loading dock')).toBeOnTheScreen();
});

test('with large text, a wide tablet shows the roster by day', async () => {
  setWindowDimensions({ width: 1180, fontScale: 2 });

  await launchPortal(backend, 'supervisor', `/roster?date=${backend.server.clock.getNow().slice(0, 10)}`);

  expect(await screen.findByText(/ h this week$/)).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the back button closes a record that is open beside its list', async () => {
    setWindowDimensions({ width: 820, fontScale: 1 });
    await launchPortal(backend, 'admin', '/checkpoints');
    await pressText('North gate');
    await screen.findByDisplayValue('North gate');

    await act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    await waitFor(() => expect(screen.queryByDisplayValue('North gate')).not.toBeOnTheScreen());
    expect(screen.getByText('Loading dock')).toBeOnTheScreen();
  });

  test('the back button closes only the camera of a record that is open beside its list', async () => {
    setWindowDimensions({ width: 820, fontScale: 1 });
    await launchPortal(backend, 'admin', '/checkpoints');
    await pressText('North gate');
    await pressButton('Scan QR code');
    await screen.findByTestId('qr-scanner');

    await act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(await screen.findByDisplayValue('North gate')).toBeOnTheScreen();
  });

  test('the back button leads from another tab to the Dashboard', async () => {
    await launchPortal(backend, 'supervisor', '/dashboard');
    await openTab('Events');
    await screen.findByText('No events yet');

    await act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(await screen.findByRole('tab', { name: 'Dashboard', selected: true })).toBeOnTheScreen();
  });
}
