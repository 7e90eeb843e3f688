import { MAX_IMPORT_BYTES } from '@patrol/domain/limits';
import {
  IMPORT_FIELDS,
  ImportParamsSchema,
  ImportQuerySchema,
  ImportResultSchema,
} from '@patrol/domain/schemas/imports';
import type { ServerContext } from '../../context.ts';
import { writeCsv } from '../../csv.ts';
import { sendDownload } from '../../download.ts';
import { acceptBinaryBodies, type Api } from '../../http/api.ts';
import { getTranslator } from '../../translator.ts';
import { importFile } from './service.ts';

export function registerImportRoutes(api: Api, context: ServerContext): void {
  // Browsers and phones disagree about a CSV file's content type, so the content decides the format.
  acceptBinaryBodies(api);

  api.post(
    '/imports/:collection',
    {
      config: { roles: ['admin'] },
      bodyLimit: MAX_IMPORT_BYTES,
      schema: {
        summary: 'Import the CSV or XLSX file in the body, or preview it with dryRun',
        params: ImportParamsSchema,
        querystring: ImportQuerySchema,
        response: { 200: ImportResultSchema },
      },
    },
    ({ caller, params, query, body }) => {
      const bytes = body instanceof Uint8Array ? body : new Uint8Array();
      return importFile(context, caller, { collection: params.collection, bytes }, query);
    },
  );

  api.get(
    '/imports/:collection/template',
    {
      config: { roles: ['admin'] },
      schema: { summary: "Download a CSV file with an import's column names", params: ImportParamsSchema },
    },
    ({ caller: { language }, params: { collection } }, reply) => {
      const header = IMPORT_FIELDS[collection].map((field) => getTranslator(language)(`imports.column.${field}`));
      return sendDownload(reply, { name: collection, format: 'csv', content: writeCsv([header], language) });
    },
  );
}
