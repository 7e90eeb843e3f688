import {
  CreatedReportShareSchema,
  type ReportShareInput,
  ReportShareInputSchema,
} from '@patrol/domain/schemas/report-shares';
import type { Site } from '@patrol/domain/schemas/sites';
import { router } from 'expo-router';
import { LONG_REQUEST_TIMEOUT_MS } from '../../api/api-client.ts';
import { readJson } from '../../api/http-client.ts';
import { useLanguage, useTranslate } from '../../i18n/use-translate.ts';
import { useApi } from '../../queries/use-queries.ts';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { useToast } from '../../ui/ToastProvider.tsx';
import { useReportFilters } from '../reports/use-report-filters.ts';

/** The client of the reported sites with those sites, or no sites if they belong to several clients. */
function getDefaultRecipient(sites: Site[], siteId: string | undefined) {
  const reportedSites = sites.filter((site) => site.clientId !== null && (siteId === undefined || site.id === siteId));
  const clientId = reportedSites[0]?.clientId;
  if (!clientId || reportedSites.some((site) => site.clientId !== clientId)) return { siteIds: [] };
  return { clientId, siteIds: reportedSites.map((site) => site.id) };
}

export function useShareForm(sites: Site[]) {
  const t = useTranslate();
  const api = useApi();
  const showToast = useToast();
  const language = useLanguage();
  const { type, siteId, period } = useReportFilters();

  async function shareReport(body: ReportShareInput) {
    const request = { method: 'POST', path: '/report-shares', body, timeoutMs: LONG_REQUEST_TIMEOUT_MS } as const;
    const share = await api.sendRequest(request, readJson(CreatedReportShareSchema));
    if (share.recipientCount === 0) showToast(t('shares.sharedWithoutViewers'), 'warning');
    else showToast(t('shares.shared', { count: share.recipientCount }));
    router.replace(`/shared-reports/${share.id}`);
  }

  return useSchemaForm({
    schema: ReportShareInputSchema,
    defaultValues: { type, ...period, ...getDefaultRecipient(sites, siteId), includeGuardNames: false, language },
    onSubmit: shareReport,
  });
}
