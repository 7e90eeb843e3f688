import type { BarChartData } from '@patrol/domain/report-views/view';
import type { Alignment, CanvasElement, CanvasLine, Column, Content } from 'pdfmake/interfaces.js';
import { drawHeading } from './blocks.ts';
import { COLORS, CONTENT_WIDTH, FILL_COLORS } from './theme.ts';

const AXIS_WIDTH = 30;
const PLOT_WIDTH = CONTENT_WIDTH - AXIS_WIDTH;
const PLOT_HEIGHT = 120;
const MAX_BAR_WIDTH = 36;
const BAR_LABEL_WIDTH = 40;
const TARGET_LINE_STYLE = { lineColor: COLORS.text, lineWidth: 1, dash: { length: 3 } };

/** Takes no space, so that `x` and `y` are coordinates of the canvas that follows. */
function drawLabel(
  text: string,
  alignment: Alignment,
  { x, y, width }: { x: number; y: number; width: number },
): Content {
  return { relativePosition: { x, y }, columns: [{ width, text, alignment, fontSize: 7, color: COLORS.muted }] };
}

function drawGridLine(y: number): CanvasLine {
  return { type: 'line', x1: AXIS_WIDTH, x2: CONTENT_WIDTH, y1: y, y2: y, lineWidth: 0.5, lineColor: COLORS.border };
}

function drawLegendEntry(label: string, symbol: CanvasElement): Column[] {
  return [
    { width: 'auto', canvas: [symbol] },
    { width: 'auto', text: label, noWrap: true, fontSize: 8, margin: [4, 0, 14, 0] },
  ];
}

function drawLegend({ series, target }: BarChartData): Content {
  const columns = series.flatMap(({ label, tone }) =>
    drawLegendEntry(label, { type: 'rect', x: 0, y: 2, w: 7, h: 7, color: FILL_COLORS[tone] }),
  );
  if (target) {
    columns.push(
      ...drawLegendEntry(target.label, { type: 'line', x1: 0, x2: 15, y1: 5.5, y2: 5.5, ...TARGET_LINE_STYLE }),
    );
  }
  return { columns, marginBottom: 12 };
}

export function drawChart(chart: BarChartData): Content {
  const { title, series, bars, ticks, target } = chart;
  const maxValue = Math.max(...ticks.map((tick) => tick.value));
  const slotWidth = PLOT_WIDTH / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.7);
  const getY = (value: number) => PLOT_HEIGHT * (1 - value / maxValue);
  const getCentreX = (barIndex: number) => AXIS_WIDTH + (barIndex + 0.5) * slotWidth;

  const canvas: CanvasElement[] = ticks.map((tick) => drawGridLine(getY(tick.value)));
  for (const [barIndex, { values }] of bars.entries()) {
    let stackedValue = 0;
    for (const [seriesIndex, { tone }] of series.entries()) {
      const value = values[seriesIndex];
      if (!value) continue;
      stackedValue += value;
      const size = { w: barWidth, h: PLOT_HEIGHT - getY(value) };
      canvas.push({
        type: 'rect',
        x: getCentreX(barIndex) - barWidth / 2,
        y: getY(stackedValue),
        ...size,
        color: FILL_COLORS[tone],
      });
    }
  }
  if (target) canvas.push({ ...drawGridLine(getY(target.value)), ...TARGET_LINE_STYLE });

  const tickLabels = ticks.map(({ label, value }) =>
    drawLabel(label, 'right', { x: 0, y: getY(value) - 5, width: AXIS_WIDTH - 5 }),
  );
  const barLabels = bars
    .map(({ label }, barIndex) =>
      drawLabel(label, 'center', {
        x: getCentreX(barIndex) - BAR_LABEL_WIDTH / 2,
        y: PLOT_HEIGHT + 4,
        width: BAR_LABEL_WIDTH,
      }),
    )
    .filter((_label, barIndex) => barIndex % Math.ceil(BAR_LABEL_WIDTH / slotWidth) === 0);
  return [drawHeading(title), drawLegend(chart), ...tickLabels, ...barLabels, { canvas, marginBottom: 14 }];
}
