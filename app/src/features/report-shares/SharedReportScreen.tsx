import { getReportFileName } from '@patrol/domain/report-views/report';
import { type ReportShare, ReportShareSchema } from '@patrol/domain/schemas/report-shares';
import { type Report, ReportSchema } from '@patrol/domain/schemas/reports';
import { router, useLocalSearchParams } from 'expo-router';
import { hasStatus } from '../../app-error.ts';
import { useLocaliser } from '../../i18n/use-localiser.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useApi, useApiQuery } from '../../queries/use-queries.ts';
import { Button } from '../../ui/Button.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { EmptyState, QueryView } from '../../ui/States.tsx';
import { useToast } from '../../ui/ToastProvider.tsx';
import { useConfirmedAction } from '../../ui/use-confirmed-action.ts';
import { useProfile } from '../auth/use-session.ts';
import { ReportContent } from '../reports/ReportContent.tsx';
import { ReportDownloadButton } from '../reports/ReportDownloadButton.tsx';
import { ReportHeading } from '../reports/ReportHeading.tsx';
import { ReportFacts } from './ReportFacts.tsx';

function openShareList(): void {
  router.dismissTo('/shared-reports');
}

function RevokeButton({ share }: { share: ReportShare }) {
  const t = useTranslate();
  const api = useApi();
  const showToast = useToast();
  const confirmation = {
    title: t('shares.revokeTitle'),
    message: t('shares.revokeMessage', { client: share.clientName }),
    confirmLabel: t('shares.revokeNow'),
    isDestructive: true,
  };
  const [revokeShare, isBusy] = useConfirmedAction(confirmation, async () => {
    await api.delete(`/report-shares/${share.id}`);
    showToast(t('shares.revoked'));
    openShareList();
  });
  return <Button variant="danger" icon="cancel" label={t('shares.revoke')} isBusy={isBusy} onPress={revokeShare} />;
}

function SharedReport({ share, report }: { share: ReportShare; report: Report }) {
  const localiser = useLocaliser();
  const { t, formatDateTime } = localiser;
  const isClient = useProfile().user.role === 'client';
  const fileName = getReportFileName(localiser, share);
  const subtitle = t('shares.issuedBy', {
    organisation: report.organisationName,
    time: formatDateTime(share.createdAt),
  });
  return (
    <>
      <ReportHeading type={share.type} subtitle={subtitle}>
        {!isClient && <RevokeButton share={share} />}
        <ReportDownloadButton format="csv" path={`/media/${share.csvFileKey}`} fileName={fileName} />
        <ReportDownloadButton variant="primary" format="pdf" path={`/media/${share.fileKey}`} fileName={fileName} />
      </ReportHeading>
      <ReportFacts report={report} />
      <ReportContent report={report} />
    </>
  );
}

export function SharedReportScreen() {
  const t = useTranslate();
  const { id } = useLocalSearchParams<{ id: string }>();
  const shareQuery = useApiQuery(`/report-shares/${id}`, ReportShareSchema);
  const reportQuery = useApiQuery(`/report-shares/${id}/report`, ReportSchema);
  return (
    <Screen title={t('shares.sharedReport')} isFullWidth>
      {hasStatus(shareQuery.error, 404) ? (
        <EmptyState
          icon="file-cancel-outline"
          title={t('shares.unavailable')}
          hint={t('shares.unavailableHint')}
          action={{ label: t('navigation.sharedReports'), onPress: openShareList }}
        />
      ) : (
        <QueryView query={shareQuery}>
          {(share) => (
            <QueryView query={reportQuery}>{(report) => <SharedReport share={share} report={report} />}</QueryView>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
