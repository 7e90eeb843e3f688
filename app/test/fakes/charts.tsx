import { View } from 'react-native';
import type { BarChartProps } from '../../src/adapters/charts.ts';

/** Draws nothing. A test reads the data from `screen.getByTestId('bar-chart').props.chart`. */
function FakeBarChart(props: BarChartProps) {
  return <View testID="bar-chart" {...props} />;
}

export function createFakeCharts() {
  return { BarChart: FakeBarChart };
}
