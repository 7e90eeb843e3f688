import { describePeriod } from '@patrol/domain/report-views/describe';
import { getReportFileName } from '@patrol/domain/report-views/report';
import { type Site, SiteSchema } from '@patrol/domain/schemas/sites';
import { router } from 'expo-router';
import { toLanguageOption } from '../../i18n/language-option.ts';
import { useLocaliser } from '../../i18n/use-localiser.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useAllItems } from '../../queries/use-queries.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { DownloadButton } from '../../ui/DownloadButton.tsx';
import { SubmitErrorBanner } from '../../ui/forms/SubmitErrorBanner.tsx';
import { CheckboxInput } from '../../ui/inputs/CheckboxInput.tsx';
import { RecordInput } from '../../ui/inputs/RecordInput.tsx';
import { MultiSelectInput, SelectInput } from '../../ui/inputs/SelectInput.tsx';
import { Column, Row } from '../../ui/Layout.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { ScreenBody, useScreenTitle } from '../../ui/Screen.tsx';
import { EmptyState, QueryView } from '../../ui/States.tsx';
import { useIsAtLeast } from '../../ui/theme.ts';
import { useProfile } from '../auth/use-session.ts';
import { ReportContent } from '../reports/ReportContent.tsx';
import { ReportHeading } from '../reports/ReportHeading.tsx';
import { useReportQuery } from '../reports/use-report-query.ts';
import { ReportFacts } from './ReportFacts.tsx';
import { useShareForm } from './use-share-form.ts';

function ShareForm({ sites }: { sites: Site[] }) {
  const localiser = useLocaliser();
  const { t } = localiser;
  const { languages } = useProfile().organisation;
  const isDesktop = useIsAtLeast('desktop');
  const form = useShareForm(sites);
  const { type, clientId, siteIds, from, to, includeGuardNames, language } = form.values;
  const path = `/reports/${type}`;
  const query = { from, to, includeGuardNames, siteId: siteIds.join(',') };
  const previewQuery = useReportQuery(path, query, { isEnabled: siteIds.length > 0 });
  const getClientSites = (id: string | null) => sites.filter((site) => site.clientId === id);

  function selectClient(id: string | null) {
    form.setFieldValue('clientId', id);
    form.setFieldValue(
      'siteIds',
      getClientSites(id).map((site) => site.id),
    );
  }

  const PickerLayout = isDesktop ? Row : Column;
  const footer = (
    <>
      <SubmitErrorBanner form={form} isPinned />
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
        <PickerLayout gap="md" align="stretch">
          <RecordInput
            isInline={isDesktop}
            label={t('common.client')}
            path="/clients"
            {...form.bindField('clientId')}
            onChange={selectClient}
          />
          <MultiSelectInput
            isInline={isDesktop}
            label={t('reports.sites')}
            options={getClientSites(clientId).map((site) => ({ value: site.id, label: site.name }))}
            isDisabled={!clientId}
            {...form.bindField('siteIds')}
          />
          <SelectInput
            isInline={isDesktop}
            label={t('shares.fileLanguage')}
            options={languages.map(toLanguageOption)}
            {...form.bindField('language')}
          />
        </PickerLayout>
        <CheckboxInput
          label={t('shares.includeGuardNames')}
          hint={t('shares.includeGuardNamesHint')}
          {...form.bindField('includeGuardNames')}
        />
      </Panel>
      {siteIds.length === 0 ? (
        <EmptyState
          icon="eye-outline"
          title={`${t(`reports.type.${type}`)} · ${describePeriod(localiser, { from, to })}`}
          hint={t('shares.chooseClient')}
        />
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
  const isAdmin = useProfile().user.role === 'admin';
  useScreenTitle(t('shares.shareWithClient'));
  return (
    <QueryView query={useAllItems('/sites', SiteSchema)}>
      {(sites) =>
        sites.some(({ clientId }) => clientId !== null) ? (
          <ShareForm sites={sites} />
        ) : (
          <EmptyState
            icon="briefcase-outline"
            title={t('shares.noClient')}
            hint={t('shares.noClientHint')}
            action={isAdmin ? { label: t('shares.openSites'), onPress: () => router.push('/sites') } : undefined}
          />
        )
      }
    </QueryView>
  );
}
