import { clusterPoints, getBounds } from '../src/features/map/marker-layout.ts';

const GATE = { label: 'North gate', lat: 52.52, lng: 13.405 };
const DOCK = { label: 'Loading dock', lat: 52.52, lng: 13.406 };
const ADJACENT_POINTS = [52.5196, 52.5204].map((lat) => ({ ...GATE, lat }));

test('points whose pins overlap form one cluster', () => {
  expect(clusterPoints([GATE, DOCK], 12)).toMatchObject([{ members: [GATE, DOCK] }]);
});

test('a label that would overlap an earlier one moves above its pin', () => {
  expect(clusterPoints([GATE, DOCK], 15).map(({ labelLayout }) => labelLayout.side)).toEqual(['below', 'above']);
});

test('a label that would cover a pin on either side is hidden', () => {
  expect(clusterPoints([GATE, ...ADJACENT_POINTS], 15)[0].labelLayout).toBeUndefined();
});

test('a point under the label of a prominent point joins its cluster', () => {
  const [cluster] = clusterPoints([{ ...GATE, isProminent: true }, ...ADJACENT_POINTS], 15);

  expect(cluster).toMatchObject({ members: [GATE, ADJACENT_POINTS[0]], labelLayout: { side: 'below' } });
});

test('the bounds of a point at the pole have a valid latitude', () => {
  const [, , , north] = getBounds([{ lat: 90, lng: 0 }]);

  expect(north).toBeLessThan(90);
});
