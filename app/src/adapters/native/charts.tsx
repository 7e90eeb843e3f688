import type { Charts } from '../charts.ts';
import { BarChart } from '../shared/BarChart.tsx';

export const charts: Charts = { BarChart };
