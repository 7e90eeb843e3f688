import { fireEvent, render, screen } from '@testing-library/react-native';
import { maps } from '../../src/adapters/native/maps.tsx';

jest.mock('@maplibre/maplibre-react-native', () => ({ Map: 'Map', Camera: 'Camera', Marker: 'Marker' }));

const BOUNDS = [13.4, 52.5, 13.5, 52.6];

async function renderMap(props = {}) {
  const listeners = { onUserMove: jest.fn(), onZoomChange: jest.fn(), onPressMap: jest.fn() };
  await render(
    <maps.MapView styleUrl={null} backgroundColor="#123456" bounds={null} markers={[]} {...listeners} {...props} />,
  );
  return listeners;
}

test('a style that fails to load is replaced by the plain background', async () => {
  await renderMap({ styleUrl: 'http://127.0.0.1/style.json' });
  expect(screen.root.props.mapStyle).toBe('http://127.0.0.1/style.json');

  await fireEvent(screen.root, 'didFailLoadingMap');

  expect(screen.root.props.mapStyle.layers).toMatchObject([{ paint: { 'background-color': '#123456' } }]);
});

test.each([
  ['a map that fits its markers', false, { bounds: BOUNDS, onPressMap: undefined }],
  ['a map that the user has zoomed', true, { bounds: null, onPressMap: undefined }],
  ['a coordinate picker', true, { bounds: BOUNDS }],
])('%s has dragPan %s', async (_description, expectedDragPan, props) => {
  await renderMap(props);

  expect(screen.root.props.dragPan).toBe(expectedDragPan);
});

test('a press is converted from [lng, lat] to coordinates', async () => {
  const { onPressMap } = await renderMap();

  await fireEvent(screen.root, 'press', { nativeEvent: { lngLat: [13.405, 52.52] } });

  expect(onPressMap).toHaveBeenCalledWith({ lat: 52.52, lng: 13.405 });
});

test.each([
  [true, 1],
  [false, 0],
])('a camera change with userInteraction %s reports %i user moves', async (userInteraction, expectedCount) => {
  const { onUserMove } = await renderMap();

  await fireEvent(screen.root, 'regionWillChange', { nativeEvent: { userInteraction } });

  expect(onUserMove).toHaveBeenCalledTimes(expectedCount);
});
