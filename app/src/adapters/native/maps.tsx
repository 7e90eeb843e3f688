import type { Maps } from '../maps.ts';

export const maps: Maps = { MapView: () => null };
