import { MAX_LISTED_ROW_COUNT } from '@patrol/domain/limits';
import type { Localiser, ReportColumn, ReportTable } from '@patrol/domain/report-views/view';
import type { Content, ContentText, TableCell, TableCellProperties } from 'pdfmake/interfaces.js';
import { takeWithinBudget } from '../budget.ts';
import { createPaddedLayout, drawHeading, drawNote } from './blocks.ts';
import { COLORS, CONTENT_WIDTH } from './theme.ts';

type Row = ReportTable['rows'][number];

const CELL_PADDING = 3;

// pdfmake keeps the layout of every word in memory until the document is complete.
const MAX_LINE_COUNT = 12_000;

/**
 * A shorter row certainly fits on one page. For an unbreakable row that does not, pdfmake lays out the document
 * again, which can exceed the worker's heap in the largest reports.
 */
const MAX_UNBREAKABLE_LINE_COUNT = 40;
const MIN_CHARACTERS_PER_LINE = { cell: 25, description: 75 };

function getCellText({ columns }: ReportTable, row: Row): string {
  return columns.flatMap((column) => [column.getText(row), column.getDetail?.(row)]).join('');
}

function estimateLineCount(text: string, charactersPerLine = MIN_CHARACTERS_PER_LINE.cell): number {
  return text.split(/[\n\r\v\f\u0085\u2028\u2029]/).length + text.length / charactersPerLine;
}

function fitsOnePage(table: ReportTable, row: Row): boolean {
  const cellLineCount = estimateLineCount(getCellText(table, row));
  const descriptionLineCount = estimateLineCount(
    table.getDescription?.(row) ?? '',
    MIN_CHARACTERS_PER_LINE.description,
  );
  return cellLineCount + descriptionLineCount <= MAX_UNBREAKABLE_LINE_COUNT;
}

function getColumnStyle({ kind }: ReportColumn<Row>): Omit<ContentText, 'text'> {
  return { alignment: kind === 'number' ? 'right' : 'left', marginLeft: kind === 'status' ? 6 : 0 };
}

function drawCell(column: ReportColumn<Row>, row: Row): ContentText & TableCellProperties {
  const tone = column.getTone?.(row);
  const detail = column.getDetail?.(row);
  const lines: Content[] = [{ text: column.getText(row), color: COLORS[tone ?? 'text'], bold: tone !== undefined }];
  if (detail) lines.push({ text: `\n${detail}`, color: COLORS.muted, fontSize: 7 });
  return { text: lines, ...getColumnStyle(column), border: [false, true, false, false] };
}

/** pdfmake requires an empty cell in each position that a span covers. */
function drawSpanningCells(content: ContentText, colSpan: number): TableCell[] {
  return [
    { ...content, colSpan, border: [false, false, false, false] },
    ...Array.from({ length: colSpan - 1 }, () => ({})),
  ];
}

function drawRows(table: ReportTable, row: Row): TableCell[][] {
  const cells = table.columns.map((column) => drawCell(column, row));
  const description = table.getDescription?.(row);
  if (!description) return [cells];
  // pdfmake keeps the rows that a cell spans on one page, so a description stays with its cells.
  return [
    cells.map((cell, columnIndex) => (columnIndex === 0 ? { ...cell, rowSpan: 2 } : cell)),
    [{}, ...drawSpanningCells({ text: description, margin: [0, -3, 0, 3] }, cells.length - 1)],
  ];
}

/** Draws nothing for a table without rows. A table past the size limits is cut off, with a note that says so. */
export function drawTable({ t }: Localiser, table: ReportTable): Content {
  if (table.rows.length === 0) return [];
  const { title, columns } = table;
  const rows = takeWithinBudget(table.rows.slice(0, MAX_LISTED_ROW_COUNT), MAX_LINE_COUNT, (row) =>
    estimateLineCount(getCellText(table, row) + (table.getDescription?.(row) ?? '')),
  );
  const areRowsShort = rows.every((row) => fitsOnePage(table, row));
  const totalFlex = columns.reduce((sum, { flex }) => sum + flex, 0);
  const labels = columns.map((column) => ({
    text: column.label,
    ...getColumnStyle(column),
    bold: true,
    fontSize: 6.5,
    color: COLORS.muted,
    fillColor: COLORS.panel,
  }));
  const counts = { shownCount: rows.length, totalCount: table.totalCount ?? table.rows.length };
  const note = rows.length < table.rows.length ? t('reports.pdf.rowsTruncated', counts) : table.note;
  return [
    {
      fontSize: 8,
      table: {
        // As a header row, the title is repeated on each page and is never left alone at the end of one.
        headerRows: 2,
        keepWithHeaderRows: areRowsShort ? 1 : 0,
        dontBreakRows: areRowsShort,
        widths: columns.map(({ flex }) => (CONTENT_WIDTH * flex) / totalFlex - 2 * CELL_PADDING),
        body: [
          drawSpanningCells({ ...drawHeading(title), margin: [-CELL_PADDING, 0, 0, 3] }, columns.length),
          labels,
          ...rows.flatMap((row) => drawRows(table, row)),
        ],
      },
      layout: {
        ...createPaddedLayout(CELL_PADDING),
        defaultBorder: false,
        hLineWidth: () => 0.5,
        hLineColor: COLORS.border,
      },
      marginTop: 15,
    },
    note ? drawNote(note) : [],
  ];
}
