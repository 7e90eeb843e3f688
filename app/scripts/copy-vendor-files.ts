import { cp } from 'node:fs/promises';
import path from 'node:path';

// In a browser these libraries load a further file at run time. The portal serves it itself, under /vendor.
const VENDOR_FILES = [
  'canvaskit-wasm/bin/full/canvaskit.wasm',
  'maplibre-gl/dist/maplibre-gl-worker.mjs',
  'zxing-wasm/reader/zxing_reader.wasm',
];

for (const specifier of VENDOR_FILES) {
  await cp(
    new URL(import.meta.resolve(specifier)),
    path.join(import.meta.dirname, '../public/vendor', path.basename(specifier)),
  );
}
