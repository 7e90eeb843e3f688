import { lazy } from 'react';
import type { Charts } from '../charts.ts';

/** Skia's modules read CanvasKit as they are imported, so its WebAssembly loads first. */
async function loadBarChart() {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: (fileName) => `/vendor/${fileName}` });
  const { BarChart } = await import('../shared/BarChart.tsx');
  return { default: BarChart };
}

export const charts: Charts = { BarChart: lazy(loadBarChart) };
