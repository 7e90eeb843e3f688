import { getReportFileName } from '@patrol/domain/report-views/report';
import {
  CreatedReportShareSchema,
  type ReportShareInput,
  ReportShareInputSchema,
} from '@patrol/domain/schemas/report-shares';
import { ReportSchema } from '@patrol/domain/schemas/reports';
import { type Site, SiteSchema } from '@patrol/domain/schemas/sites';
import { router } from 'expo-router';
import { LONG_REQUEST_TIMEOUT_MS } from '../../api/api-client.ts';
import { readJson } from '../../api/http-client.ts';
import { toLanguageOption } from '../../i18n/language-option.ts';
import { useLanguage, useTranslate } from '../../i18n/use-translate.ts';
import { useAllItems, useApi, useApiQuery } from '../../queries/use-queries.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { DownloadButton } from '../../ui/DownloadButton.tsx';
import { SubmitErrorBanner } from '../../ui/forms/SubmitErrorBanner.tsx';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { CheckboxInput } from '../../ui/inputs/CheckboxInput.tsx';
import { RecordInput } from '../../ui/inputs/RecordInput.tsx';
import { MultiSelectInput, SelectInput } from '../../ui/inputs/SelectInput.tsx';
import { Row } from '../../ui/Layout.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { ScreenBody, useScreenTitle } from '../../ui/Screen.tsx';
import { EmptyState, QueryView } from '../../ui/States.tsx';
import { useToast } from '../../ui/ToastProvider.tsx';
import { useProfile } from '../auth/use-session.ts';
import { ReportContent } from '../reports/ReportContent.tsx';
import { ReportHeading } from '../reports/ReportHeading.tsx';
import { useLocaliser } from '../../i18n/use-localiser.ts';
import { useReportFilters } from '../reports/use-report-filters.ts';
import { ReportFacts } from './ReportFacts.tsx';

function useShareForm(sites: Site[]) {
  const t = useTranslate();
  const api = useApi();
  const showToast = useToast();
  const language = useLanguage();
  const { type, siteId, period } = useReportFilters();
  const reportedSites = sites.filter((site) => site.clientId !== null && (siteId === undefined || site.id === siteId));
  const [clientId, ...otherClientIds] = new Set(reportedSites.map((site) => site.clientId));
  const recipient =
    clientId && otherClientIds.length === 0
      ? { clientId, siteIds: reportedSites.map((site) => site.id) }
      : { siteIds: [] };

  async function shareReport(body: ReportShareInput) {
    const request = { method: 'POST', path: '/report-shares', body, timeoutMs: LONG_REQUEST_TIMEOUT_MS } as const;
    const share = await api.sendRequest(request, readJson(CreatedReportShareSchema));
    if (share.recipientCount === 0) showToast(t('shares.sharedWithoutViewers'), 'warning');
    else showToast(t('shares.shared', { count: share.recipientCount }));
    router.replace(`/shared-reports/${share.id}`);
  }

  return useSchemaForm({
    schema: ReportShareInputSchema,
    defaultValues: { type, ...period, ...recipient, includeGuardNames: false, language },
    onSubmit: shareReport,
  });
}

function ShareForm({ sites }: { sites: Site[] }) {
  const localiser = useLocaliser();
  const { t } = localiser;
  const { languages } = useProfile().organisation;
  const form = useShareForm(sites);
  const { type, clientId, siteIds, from, to, includeGuardNames, language } = form.values;
  const path = `/reports/${type}`;
  const query = { from, to, includeGuardNames, siteId: siteIds.join(',') };
  const previewQuery = useApiQuery(siteIds.length > 0 ? path : null, ReportSchema, query);
  const getClientSites = (id: string | null) => sites.filter((site) => site.clientId === id);

  function selectClient(id: string | null) {
    form.setFieldValue('clientId', id);
    form.setFieldValue(
      'siteIds',
      getClientSites(id).map((site) => site.id),
    );
  }

  const footer = (
    <>
      <SubmitErrorBanner form={form} />
      <ButtonRow justify="flex-end">
        <Button
          variant="primary"
          icon="send-outline"
          label={t(form.isSubmitting ? 'common.preparingFile' : 'shares.shareNow')}
          isBusy={form.isSubmitting}
          isDisabled={previewQuery.data === undefined}
          onPress={form.submitForm}
        />
      </ButtonRow>
    </>
  );

  return (
    <ScreenBody isFullWidth footer={footer}>
      <Panel>
        <Row wrap align="flex-start">
          <RecordInput
            isInline
            label={t('common.client')}
            path="/clients"
            {...form.bindField('clientId')}
            onChange={selectClient}
          />
          <MultiSelectInput
            isInline
            label={t('reports.sites')}
            options={getClientSites(clientId).map((site) => ({ value: site.id, label: site.name }))}
            isDisabled={!clientId}
            {...form.bindField('siteIds')}
          />
          <SelectInput
            isInline
            label={t('shares.fileLanguage')}
            options={languages.map(toLanguageOption)}
            {...form.bindField('language')}
          />
        </Row>
        <CheckboxInput
          label={t('shares.includeGuardNames')}
          hint={t('shares.includeGuardNamesHint')}
          {...form.bindField('includeGuardNames')}
        />
      </Panel>
      {siteIds.length === 0 ? (
        <EmptyState icon="eye-outline" title={t('shares.preview')} hint={t('shares.chooseClient')} />
      ) : (
        <QueryView query={previewQuery}>
          {(report) => (
            <>
              <Banner tone="info" icon="eye-outline" message={t('shares.previewHint')} />
              <ReportHeading type={type} subtitle={t('shares.preview')}>
                <DownloadButton
                  label={t('shares.previewPdf')}
                  format="pdf"
                  path={path}
                  query={{ ...query, language, format: 'pdf' }}
                  fileName={getReportFileName(localiser, report)}
                />
              </ReportHeading>
              <ReportFacts report={report} />
              <ReportContent report={report} />
            </>
          )}
        </QueryView>
      )}
    </ScreenBody>
  );
}

export function ShareReportScreen() {
  const t = useTranslate();
  useScreenTitle(t('shares.shareWithClient'));
  return <QueryView query={useAllItems('/sites', SiteSchema)}>{(sites) => <ShareForm sites={sites} />}</QueryView>;
}
