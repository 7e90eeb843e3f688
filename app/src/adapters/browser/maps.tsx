import { lazy, Suspense } from 'react';
import type { Maps, MapViewProps } from '../maps.ts';

// MapLibre GL is 1 MB of JavaScript, so only a page with a map downloads it.
const LazyMapView = lazy<Maps['MapView']>(() =>
  import('./MapLibreView.tsx').then(
    ({ MapLibreView }) => ({ default: MapLibreView }),
    () => ({ default: ({ fallback }: MapViewProps) => fallback }),
  ),
);

function MapView(props: MapViewProps) {
  return (
    <Suspense>
      <LazyMapView {...props} />
    </Suspense>
  );
}

export const maps: Maps = { MapView };
