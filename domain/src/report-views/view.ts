import type { Formatter } from '../locales/format.ts';
import type { Translate } from '../locales/translate.ts';

/** A report as translated text. The screen and the PDF both render this, so they cannot disagree. */
export interface ReportView {
  metrics: Metric[];
  /** Sentences that say what the metrics count. */
  notes: string[];
  chart: BarChartData;
  /** The last table lists the report's rows. */
  tables: ReportTable[];
}

export interface Localiser extends Formatter {
  t: Translate;
}

export type ReportTone = 'muted' | 'info' | 'success' | 'warning' | 'danger';

export interface Fact {
  label: string;
  value: string;
}

export interface Metric extends Fact {
  hint?: string;
  tone?: ReportTone;
}

export interface BarChartData {
  title: string;
  series: { label: string; tone: ReportTone }[];
  /** Each bar stacks one value per series, the first at the bottom. */
  bars: { label: string; values: number[] }[];
  /** Ascending. The last one is the top of the axis. */
  ticks: { label: string; value: number }[];
  target?: { label: string; value: number };
}

export interface ReportColumn<Row> {
  label: string;
  kind: 'text' | 'number' | 'status' | 'paragraph';
  /** The column's share of the table's width. */
  flex: number;
  getText(row: Row): string;
  /** A second line, in the caption style. */
  getDetail?(row: Row): string | undefined;
  getTone?(row: Row): ReportTone | undefined;
}

export interface ReportTable<Row = { id: string }> {
  title: string;
  columns: ReportColumn<Row>[];
  rows: Row[];
  /** The collection in which the id of each row is a record. */
  collection?: 'shifts' | 'events';
  /** The number of rows before truncation. `note` tells the reader about it. */
  totalCount?: number;
  note?: string;
  /** Free text, shown across the table below the row's cells. */
  getDescription?(row: Row): string;
}
