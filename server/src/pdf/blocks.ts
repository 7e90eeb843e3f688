import type { Fact, Metric } from '@patrol/domain/report-views/view';
import type { Content, ContentText, CustomTableLayout } from 'pdfmake/interfaces.js';
import { splitIntoChunks } from '../chunks.ts';
import { COLORS, CONTENT_WIDTH } from './theme.ts';

const GRID_GAP = 12;
const FACTS_PER_ROW = 4;
const TILE_GAP = 4;
const TILE_PADDING = 7;

/** A table layout without lines. */
export function createPaddedLayout(padding: number): CustomTableLayout {
  const getPadding = () => padding;
  return {
    hLineWidth: () => 0,
    vLineWidth: () => 0,
    paddingLeft: getPadding,
    paddingRight: getPadding,
    paddingTop: getPadding,
    paddingBottom: getPadding,
  };
}

export function drawHeading(text: string): ContentText {
  return { text, bold: true, fontSize: 12, margin: [0, 18, 0, 6] };
}

export function drawNote(text: string): Content {
  return { text, color: COLORS.muted, fontSize: 8, marginTop: 6 };
}

/** Draws nothing without `text`. */
export function drawParagraph(title: string, text: string | null): Content {
  return text ? [drawHeading(title), { text, fontSize: 10, lineHeight: 1.1 }] : [];
}

export function drawPanel(content: Content): Content {
  return {
    table: { widths: ['*'], dontBreakRows: true, body: [[{ stack: [content], fillColor: COLORS.panel }]] },
    layout: createPaddedLayout(10),
    marginTop: 16,
  };
}

export function getGridCellWidth(columnCount: number): number {
  return (CONTENT_WIDTH + GRID_GAP) / columnCount - GRID_GAP;
}

/** Rows of `columnCount` cells. A page never breaks within a row. */
export function drawGrid(cells: Content[], columnCount: number): Content[] {
  const width = getGridCellWidth(columnCount);
  return splitIntoChunks(cells, columnCount).map((rowCells) => ({
    columns: rowCells.map((cell) => ({ width, stack: [cell] })),
    columnGap: GRID_GAP,
    marginBottom: GRID_GAP,
    unbreakable: true,
  }));
}

export function drawFacts(facts: Fact[]): Content {
  const cells = facts.map(({ label, value }) => [
    { text: label, color: COLORS.muted, fontSize: 8 },
    { text: value, bold: true, fontSize: 9 },
  ]);
  return drawGrid(cells, Math.min(facts.length, FACTS_PER_ROW));
}

export function drawMetrics(metrics: Metric[]): Content {
  const tileWidth = (CONTENT_WIDTH + TILE_GAP) / metrics.length - TILE_GAP - 2 * TILE_PADDING;
  // A digit is 0.6 em wide, and a value must stay on one line.
  const fontSize = Math.min(19, tileWidth / (0.6 * Math.max(...metrics.map(({ value }) => value.length))));
  const tiles = metrics.map(({ label, value, hint = '', tone }) => ({
    fillColor: COLORS.panel,
    stack: [
      { text: label, color: COLORS.muted, fontSize: 8, bold: true },
      { text: value, color: COLORS[tone ?? 'text'], fontSize, bold: true },
      { text: hint, color: COLORS[tone ?? 'muted'], fontSize: 7 },
    ],
  }));
  return {
    table: { widths: metrics.map(() => tileWidth), body: [tiles] },
    layout: {
      ...createPaddedLayout(TILE_PADDING),
      vLineWidth: (lineIndex) => (lineIndex > 0 && lineIndex < metrics.length ? TILE_GAP : 0),
      vLineColor: 'white',
    },
    marginTop: 4,
  };
}
