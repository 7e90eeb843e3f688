import { createPageSchema, ListQuerySchema } from '@patrol/domain/schemas/lists';
import { IdParamsSchema } from '@patrol/domain/schemas/primitives';
import {
  CreatedReportShareSchema,
  ReportShareInputSchema,
  ReportShareSchema,
  VerificationSchema,
} from '@patrol/domain/schemas/report-shares';
import { ReportSchema } from '@patrol/domain/schemas/reports';
import { CONTROL_ROLES } from '@patrol/domain/schemas/users';
import * as v from 'valibot';
import type { Caller } from '../../access/caller.ts';
import type { ServerContext } from '../../context.ts';
import { runWrite } from '../../database/write.ts';
import type { Api } from '../../http/api.ts';
import { getAccessibleRecord } from '../records/queries.ts';
import { addFileKeys, listReportShares } from './queries.ts';
import { createReportShare, readSharedReport, revokeReportShare } from './service.ts';
import { hashRequestBody, verifyPdfHash } from './verification.ts';

const READER_ROLES = [...CONTROL_ROLES, 'client'] as const;

function registerVerificationRoute(api: Api, context: ServerContext): void {
  // Leaves a body of any type unread, for the handler to stream.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', async () => undefined);
  api.post(
    '/report-shares/verify',
    {
      config: { roles: 'anonymous' },
      schema: {
        summary: 'Check whether the file in the request body is a shared PDF, unaltered and not revoked',
        querystring: v.object({ code: v.optional(v.string()) }),
        response: { 200: VerificationSchema },
      },
    },
    async ({ raw, query }) => verifyPdfHash(context.database, await hashRequestBody(raw), query.code),
  );
}

export function registerReportShareRoutes(api: Api, context: ServerContext): void {
  const getShare = (caller: Caller, id: string) => getAccessibleRecord(context.database, caller, 'reportShares', id);

  api.get(
    '/report-shares',
    {
      config: { roles: READER_ROLES },
      schema: {
        summary: 'List the shares that are not revoked, latest first',
        querystring: ListQuerySchema,
        response: { 200: createPageSchema(ReportShareSchema) },
      },
    },
    ({ caller, query }) => listReportShares(context.database, caller, query),
  );

  api.post(
    '/report-shares',
    {
      config: { roles: CONTROL_ROLES },
      schema: {
        summary: "Store a snapshot of a report, and email the client's viewers a link",
        body: ReportShareInputSchema,
        response: { 201: CreatedReportShareSchema },
      },
    },
    async ({ caller, body }, reply) => reply.code(201).send(await createReportShare(context, caller, body)),
  );

  api.get(
    '/report-shares/:id',
    {
      config: { roles: READER_ROLES },
      schema: { summary: 'Get a share', params: IdParamsSchema, response: { 200: ReportShareSchema } },
    },
    async ({ caller, params }) => addFileKeys(await getShare(caller, params.id)),
  );

  api.get(
    '/report-shares/:id/report',
    {
      config: { roles: READER_ROLES },
      schema: { summary: 'Get the report as it was shared', params: IdParamsSchema, response: { 200: ReportSchema } },
    },
    async ({ caller, params }) => readSharedReport(context, await getShare(caller, params.id)),
  );

  api.delete(
    '/report-shares/:id',
    { config: { roles: CONTROL_ROLES }, schema: { summary: 'Revoke a share', params: IdParamsSchema } },
    async ({ caller, params }, reply) => {
      await runWrite(context, caller, (write) => revokeReportShare(write, caller, params.id));
      return reply.code(204).send();
    },
  );

  // A plugin of its own, so that its body parser applies to no other route.
  api.register(async (plugin: Api) => registerVerificationRoute(plugin, context));
}
