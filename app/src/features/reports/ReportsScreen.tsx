import { describePeriod } from '@patrol/domain/report-views/describe';
import { getReportFileName } from '@patrol/domain/report-views/report';
import { findPeriodError } from '@patrol/domain/rules/report-periods';
import { router } from 'expo-router';
import { useLocaliser } from '../../i18n/use-localiser.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { QueryView } from '../../ui/States.tsx';
import { ReportContent } from './ReportContent.tsx';
import { ReportDownloadButton } from './ReportDownloadButton.tsx';
import { ReportFilters } from './ReportFilters.tsx';
import { ReportHeading } from './ReportHeading.tsx';
import { useReportFilters } from './use-report-filters.ts';
import { useReportQuery } from './use-report-query.ts';

function SelectedReport() {
  const localiser = useLocaliser();
  const { t } = localiser;
  const { type, siteId, period } = useReportFilters();
  const path = `/reports/${type}`;
  const query = { ...period, siteId };
  const fileName = getReportFileName(localiser, { type, ...period });
  const reportQuery = useReportQuery(path, query);
  return (
    <>
      <ReportHeading type={type} subtitle={describePeriod(localiser, period)}>
        <ReportDownloadButton format="csv" path={path} query={{ ...query, format: 'csv' }} fileName={fileName} />
        <ReportDownloadButton format="pdf" path={path} query={{ ...query, format: 'pdf' }} fileName={fileName} />
        <Button
          variant="primary"
          icon="share-variant-outline"
          label={t('shares.shareWithClient')}
          onPress={() => router.push({ pathname: '/reports/share', params: { type, ...query } })}
        />
      </ReportHeading>
      <QueryView query={reportQuery}>{(report) => <ReportContent report={report} canOpenRecords />}</QueryView>
    </>
  );
}

export function ReportsScreen() {
  const t = useTranslate();
  const periodError = findPeriodError(useReportFilters().period);
  return (
    <Screen title={t('navigation.reports')} isFullWidth>
      <ReportFilters periodError={periodError ? t(`errors.${periodError}`) : undefined} />
      {periodError === null && <SelectedReport />}
    </Screen>
  );
}
