import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, StyleSheet } from 'react-native';
import { KeyboardSafeView } from '../src/ui/KeyboardSafeView.tsx';

const WINDOW_HEIGHT = 800;
const HEADER_HEIGHT = 80;

async function showKeyboard(height: number) {
  const endCoordinates = { screenY: WINDOW_HEIGHT - height, height };
  await act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));
}

async function hideKeyboard() {
  await act(() => DeviceEventEmitter.emit('keyboardDidHide'));
}

async function renderBelowHeader() {
  await render(<KeyboardSafeView topOffset={HEADER_HEIGHT} />);
  const layout = { y: 0, height: WINDOW_HEIGHT - HEADER_HEIGHT };
  await fireEvent(screen.root, 'layout', { persist: () => undefined, nativeEvent: { layout } });
}

/** The height that is kept free for the keyboard. */
function getReservedHeight() {
  const [spacer] = screen.root.children;
  return StyleSheet.flatten(screen.root.props.style).paddingBottom + (spacer?.props.style.height ?? 0);
}

beforeEach(async () => {
  if (Keyboard.isVisible()) await hideKeyboard();
});

test('it avoids a keyboard that is already open when it mounts', async () => {
  await showKeyboard(300);

  await renderBelowHeader();

  expect(getReservedHeight()).toBe(300);
});

test('it follows a change in the height of that keyboard', async () => {
  await showKeyboard(300);
  await renderBelowHeader();

  await showKeyboard(340);

  expect(getReservedHeight()).toBe(340);
});

test('it reserves nothing once that keyboard has closed', async () => {
  await showKeyboard(300);
  await renderBelowHeader();

  await hideKeyboard();

  expect(getReservedHeight()).toBe(0);
});
