import { MAX_LABEL_COUNT } from '@patrol/domain/limits';
import { compareByName } from '@patrol/domain/rules/names';
import { IdParamsSchema } from '@patrol/domain/schemas/primitives';
import type { NotNull } from 'kysely';
import type { Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { sendDownload } from '../../download.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { renderPdf } from '../../pdf/render.ts';
import { getTranslator } from '../../translator.ts';
import { getAccessibleRecord } from '../records/queries.ts';

async function listLabels(database: Database, caller: Caller, siteId: string) {
  const labels = await database
    .selectFrom('checkpoints')
    .select(['name', 'qrValue'])
    .where(matchScope(caller, 'checkpoints'))
    .where('siteId', '=', siteId)
    .where('qrValue', 'is not', null)
    .where('archived', '=', false)
    .where('deletedAt', 'is', null)
    .$narrowType<{ qrValue: NotNull }>()
    .execute();
  if (labels.length === 0) {
    throw new ApiError('no_qr_checkpoints', `site ${siteId} has no active checkpoint with a qrValue`);
  }
  if (labels.length > MAX_LABEL_COUNT) {
    throw new ApiError(
      'too_many_labels',
      `site ${siteId} has ${labels.length} labels; the limit is ${MAX_LABEL_COUNT}`,
    );
  }
  return labels.sort(compareByName);
}

export function registerLabelRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/sites/:id/labels',
    {
      config: { roles: ['admin'] },
      schema: { summary: "Get the QR labels of a site's checkpoints as a PDF", params: IdParamsSchema },
    },
    async ({ caller, params }, reply) => {
      const site = await getAccessibleRecord(context.database, caller, 'sites', params.id);
      const labels = await listLabels(context.database, caller, site.id);
      const content = await renderPdf('labels', caller.language, { siteName: site.name, labels });
      const t = getTranslator(caller.language);
      return sendDownload(reply, { name: `${t('reports.pdf.labels')} ${site.name}`, format: 'pdf', content });
    },
  );
}
