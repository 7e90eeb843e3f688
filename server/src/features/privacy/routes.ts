import { IdParamsSchema } from '@patrol/domain/schemas/primitives';
import {
  DATA_SUBJECT_TYPES,
  DataSubjectDetailSchema,
  DataSubjectListSchema,
  DataSubjectQuerySchema,
  type DataSubjectType,
  RetentionPatchSchema,
  RetentionPolicySchema,
  RetentionPreviewQuerySchema,
  RetentionPreviewSchema,
} from '@patrol/domain/schemas/privacy';
import type { ServerContext } from '../../context.ts';
import { runWrite } from '../../database/write.ts';
import { sendDownload } from '../../download.ts';
import type { Api } from '../../http/api.ts';
import { getDataSubject, searchDataSubjects } from './data-subjects.ts';
import { eraseDataSubject } from './erasure.ts';
import { previewRetention } from './expired-data.ts';
import { exportPersonalData } from './export.ts';
import { getRetentionPolicy, setRetentionPolicy } from './retention-policy.ts';
import { listSharesNamingSubject } from './subject-shares.ts';

const config = { roles: ['admin'] } as const;

function registerRetentionRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/retention',
    { config, schema: { summary: 'Get the retention periods', response: { 200: RetentionPolicySchema } } },
    ({ caller }) => getRetentionPolicy(context.database, caller.orgId),
  );

  api.patch(
    '/retention',
    {
      config,
      schema: {
        summary: 'Set the retention periods',
        body: RetentionPatchSchema,
        response: { 200: RetentionPolicySchema },
      },
    },
    ({ caller, body }) => runWrite(context, caller, (write) => setRetentionPolicy(write, body)),
  );

  api.get(
    '/retention/preview',
    {
      config,
      schema: {
        summary: 'Count what the given retention periods would remove',
        querystring: RetentionPreviewQuerySchema,
        response: { 200: RetentionPreviewSchema },
      },
    },
    ({ caller, query }) => previewRetention(context.database, caller.orgId, query, context.getNow()),
  );
}

function registerDataSubjectRoutes(api: Api, context: ServerContext, type: DataSubjectType): void {
  const path = `/data-subjects/${type}s/:id`;

  api.get(
    path,
    {
      config,
      schema: {
        summary: `Get a ${type} with the report shares that may name them`,
        params: IdParamsSchema,
        response: { 200: DataSubjectDetailSchema },
      },
    },
    async ({ caller, params }) => {
      const subject = await getDataSubject(context.database, caller, type, params.id);
      return { ...subject, reportShares: await listSharesNamingSubject(context.database, caller, subject) };
    },
  );

  api.get(
    `${path}/export`,
    { config, schema: { summary: `Download the records about a ${type} as JSON`, params: IdParamsSchema } },
    async ({ caller, params }, reply) => {
      const subject = await getDataSubject(context.database, caller, type, params.id);
      const content = await runWrite(context, caller, (write) => exportPersonalData(write, caller, subject));
      return sendDownload(reply, { name: 'personal-data', format: 'json', content });
    },
  );

  api.delete(
    path,
    { config, schema: { summary: `Erase the name and contact data of a ${type}`, params: IdParamsSchema } },
    async ({ caller, params }, reply) => {
      const subject = await getDataSubject(context.database, caller, type, params.id);
      await runWrite(context, caller, (write) => eraseDataSubject(write, caller, context.mediaStorage, subject));
      return reply.code(204).send();
    },
  );
}

export function registerPrivacyRoutes(api: Api, context: ServerContext): void {
  registerRetentionRoutes(api, context);
  for (const type of DATA_SUBJECT_TYPES) registerDataSubjectRoutes(api, context, type);

  api.get(
    '/data-subjects',
    {
      config,
      schema: {
        summary: 'Search users, deleted ones included, and visitors',
        querystring: DataSubjectQuerySchema,
        response: { 200: DataSubjectListSchema },
      },
    },
    async ({ caller, query }) => ({ items: await searchDataSubjects(context.database, caller, query.search) }),
  );
}
