import type { Charts } from '../charts.ts';

export const charts: Charts = {};
