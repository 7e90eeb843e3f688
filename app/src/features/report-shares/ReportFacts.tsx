import { getReportFacts } from '@patrol/domain/report-views/describe';
import type { Report } from '@patrol/domain/schemas/reports';
import { useLocaliser } from '../../i18n/use-localiser.ts';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { Column } from '../../ui/Layout.tsx';
import { Panel } from '../../ui/Panel.tsx';

export function ReportFacts({ report }: { report: Report }) {
  const facts = getReportFacts(useLocaliser(), report);
  return (
    <Panel>
      <Column gap="xs">
        {facts.map(({ label, value }) => (
          <DetailRow key={label} label={label}>
            {value}
          </DetailRow>
        ))}
      </Column>
    </Panel>
  );
}
