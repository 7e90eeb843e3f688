import type { BarChartData } from '@patrol/domain/report-views/view';
import type { ComponentType } from 'react';

export interface BarChartProps {
  chart: BarChartData;
  width: number;
  /** `series` has one colour for each series of `chart`. */
  colors: { series: string[]; label: string; grid: string; target: string };
}

export interface Charts {
  /** Fills its parent. It may suspend while its code loads. */
  BarChart: ComponentType<BarChartProps>;
}
