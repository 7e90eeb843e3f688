import { MAX_LISTED_ROW_COUNT } from '@patrol/domain/limits';
import { addToDailyCounts } from '@patrol/domain/rules/report-totals';
import type { DailyCounts, ReportRow } from '@patrol/domain/schemas/reports';

export type WriteRows<Row> = (rows: Row[]) => Promise<void>;

export interface RowCollector<Row> {
  addRows: WriteRows<Row>;
  /** What a report keeps of the rows that were added. */
  fields: { rows: Row[]; rowCount: number; dailyCounts: DailyCounts };
}

/** Passes every row on to `writeRows`, and keeps only the first ones. */
export function createRowCollector<Row extends ReportRow>(writeRows: WriteRows<Row>): RowCollector<Row> {
  const fields: RowCollector<Row>['fields'] = { rows: [], rowCount: 0, dailyCounts: {} };
  return {
    fields,
    async addRows(rows) {
      fields.rows.push(...rows.slice(0, MAX_LISTED_ROW_COUNT - fields.rows.length));
      fields.rowCount += rows.length;
      addToDailyCounts(fields.dailyCounts, rows);
      await writeRows(rows);
    },
  };
}
