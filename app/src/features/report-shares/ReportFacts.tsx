import { getReportFacts } from '@patrol/domain/report-views/describe';
import type { Report } from '@patrol/domain/schemas/reports';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { useLocaliser } from '../../i18n/use-localiser.ts';

export function ReportFacts({ report }: { report: Report }) {
  const facts = getReportFacts(useLocaliser(), report);
  return (
    <Panel>
      {facts.map(({ label, value }) => (
        <DetailRow key={label} label={label}>
          {value}
        </DetailRow>
      ))}
    </Panel>
  );
}
