import { createReportView } from '@patrol/domain/report-views/report';
import type { Report } from '@patrol/domain/schemas/reports';
import { useMemo } from 'react';
import { useLocaliser } from '../../i18n/use-localiser.ts';
import { MetricTiles } from '../../ui/MetricTiles.tsx';
import { EmptyState } from '../../ui/States.tsx';
import { Text } from '../../ui/Text.tsx';
import { ReportChart } from './ReportChart.tsx';
import { ReportTablePanel } from './ReportTablePanel.tsx';

/** With `canOpenRecords`, a row leads to its shift or event. */
export function ReportContent({ report, canOpenRecords = false }: { report: Report; canOpenRecords?: boolean }) {
  const localiser = useLocaliser();
  const { t } = localiser;
  const { metrics, notes, chart, tables } = useMemo(() => createReportView(localiser, report), [localiser, report]);
  // Another report starts on the first page of each table, but a refetch of the same one does not.
  const reportKey = [report.type, report.from, report.to, ...report.sites.map((site) => site.id)].join();
  const notesText = <Text variant="caption">{notes.join(' ')}</Text>;
  if (report.rows.length === 0) {
    return (
      <>
        <EmptyState
          icon="chart-bar"
          title={t('reports.noRows')}
          hint={canOpenRecords ? t('reports.noRowsHint') : undefined}
        />
        {notesText}
      </>
    );
  }
  return (
    <>
      <MetricTiles metrics={metrics} />
      <ReportChart chart={chart} />
      {notesText}
      {tables
        .filter((table) => table.rows.length > 0)
        .map((table) => (
          <ReportTablePanel key={`${reportKey} ${table.title}`} table={table} canOpenRecords={canOpenRecords} />
        ))}
    </>
  );
}
