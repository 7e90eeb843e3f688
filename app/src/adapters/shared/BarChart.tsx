import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { DashPathEffect, Line, useFont } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { CartesianChart, StackedBar } from 'victory-native';
import type { BarChartProps } from '../charts.ts';

const FONT_SIZE = 11;
const AXIS_WIDTH = 44;
const BAR_LABEL_WIDTH = 88;
const MAX_BAR_WIDTH = 56;

export function BarChart({ chart: { series, bars, ticks, target }, width, colors }: BarChartProps) {
  const font = useFont(IBMPlexMono_500Medium, FONT_SIZE);
  // The key of a series is its index.
  const data = useMemo(
    () =>
      bars.map(({ values }, barIndex): Record<string, number> => ({
        barIndex,
        ...Object.fromEntries(values.entries()),
      })),
    [bars],
  );
  const seriesKeys = useMemo(() => Object.keys(series), [series]);
  const tickValues = ticks.map((tick) => tick.value);
  const slotWidth = (width - AXIS_WIDTH) / bars.length;
  const labelInterval = Math.ceil(BAR_LABEL_WIDTH / slotWidth);
  const labelledIndexes = [...bars.keys()].filter((barIndex) => barIndex % labelInterval === 0);
  if (font === null) return null;
  return (
    <CartesianChart
      data={data}
      xKey="barIndex"
      yKeys={seriesKeys}
      domain={{ x: [-0.5, bars.length - 0.5], y: [0, Math.max(...tickValues)] }}
      padding={{ top: FONT_SIZE, bottom: 2 }}
      xAxis={{
        font,
        labelColor: colors.label,
        lineWidth: 0,
        tickValues: labelledIndexes,
        tickCount: labelledIndexes.length,
        formatXLabel: (barIndex) => bars[barIndex]?.label ?? '',
      }}
      yAxis={[
        {
          font,
          labelColor: colors.label,
          lineColor: colors.grid,
          lineWidth: 1,
          tickValues,
          tickCount: tickValues.length,
          formatYLabel: (value) => ticks.find((tick) => tick.value === value)?.label ?? '',
        },
      ]}
    >
      {({ points, chartBounds, yScale }) => (
        <>
          <StackedBar
            points={seriesKeys.map((key) => points[key] ?? [])}
            chartBounds={chartBounds}
            colors={colors.series}
            barWidth={Math.min(MAX_BAR_WIDTH, slotWidth * 0.7)}
          />
          {target && (
            <Line
              p1={{ x: chartBounds.left, y: yScale(target.value) }}
              p2={{ x: chartBounds.right, y: yScale(target.value) }}
              color={colors.target}
              strokeWidth={2}
            >
              <DashPathEffect intervals={[6, 4]} />
            </Line>
          )}
        </>
      )}
    </CartesianChart>
  );
}
