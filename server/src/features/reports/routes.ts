import { getReportFileName } from '@patrol/domain/report-views/report';
import { IdParamsSchema } from '@patrol/domain/schemas/primitives';
import { ReportQuerySchema, ReportSchema, ReportTypeSchema } from '@patrol/domain/schemas/reports';
import { CONTROL_ROLES } from '@patrol/domain/schemas/users';
import * as v from 'valibot';
import type { ServerContext } from '../../context.ts';
import { sendDownload } from '../../download.ts';
import type { Api } from '../../http/api.ts';
import { createLocaliser } from '../../localiser.ts';
import { spoolToTemporaryFile } from '../../temporary-file.ts';
import { renderEventPdf, renderShiftPdf } from './record-pdfs.ts';
import { renderReportPdf, writeReportCsv, writeReportJson } from './report-files.ts';
import { computeReport } from './service.ts';

export function registerReportRoutes(api: Api, context: ServerContext): void {
  const config = { roles: CONTROL_ROLES };

  api.get(
    '/reports/:type',
    {
      config,
      schema: {
        summary: 'Get a report as JSON, CSV or PDF',
        params: v.object({ type: ReportTypeSchema }),
        querystring: ReportQuerySchema,
        response: { 200: ReportSchema },
      },
    },
    async ({ caller, params, query, signal }, reply) => {
      const { format, language = caller.language } = query;
      const request = { ...query, type: params.type, siteIds: query.siteId, language, signal };
      if (format === 'json' && query.truncate) return computeReport(context, caller, request);
      const name = getReportFileName(createLocaliser(language), request);
      if (format === 'pdf') {
        const report = await computeReport(context, caller, request);
        return sendDownload(reply, { name, format, content: await renderReportPdf(context, report, language) });
      }
      const writeReport = format === 'csv' ? writeReportCsv : writeReportJson;
      const content = await spoolToTemporaryFile((writeChunk) => writeReport(context, caller, request, writeChunk));
      return sendDownload(reply, { name, format, content });
    },
  );

  api.get(
    '/reports/shifts/:id',
    { config, schema: { summary: 'Get one shift as a PDF', params: IdParamsSchema } },
    async ({ caller, params }, reply) => sendDownload(reply, await renderShiftPdf(context, caller, params.id)),
  );

  api.get(
    '/reports/events/:id',
    { config, schema: { summary: 'Get one event as a PDF, with its photos and timeline', params: IdParamsSchema } },
    async ({ caller, params }, reply) => sendDownload(reply, await renderEventPdf(context, caller, params.id)),
  );
}
