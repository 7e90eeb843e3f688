import { fireEvent, render, screen } from '@testing-library/react-native';
import { maps } from '../../src/adapters/native/maps.tsx';

jest.mock('@maplibre/maplibre-react-native', () => ({ Map: 'Map', Camera: 'Camera', Marker: 'Marker' }));

async function renderMap(styleUrl = null) {
  const listeners = { onUserMove: jest.fn(), onZoomChange: jest.fn(), onPressMap: jest.fn() };
  await render(
    <maps.MapView styleUrl={styleUrl} backgroundColor="#123456" bounds={null} markers={[]} {...listeners} />,
  );
  return listeners;
}

test('a style that fails to load is replaced by the plain background', async () => {
  await renderMap('http://127.0.0.1/style.json');
  expect(screen.root.props.mapStyle).toBe('http://127.0.0.1/style.json');

  await fireEvent(screen.root, 'didFailLoadingMap');

  expect(screen.root.props.mapStyle.layers).toMatchObject([{ paint: { 'background-color': '#123456' } }]);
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
