import path from 'node:path';
import { MAX_PHOTO_BYTES } from '@patrol/domain/limits';
import { MediaLinkQuerySchema, MediaLinkSchema, UploadResponseSchema } from '@patrol/domain/schemas/media';
import { ROLES } from '@patrol/domain/schemas/users';
import type { FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { authenticateCaller, type Caller } from '../../access/caller.ts';
import type { ServerContext } from '../../context.ts';
import { CONTENT_TYPES, type FileFormat } from '../../download.ts';
import { createNotFoundError, parseInput } from '../../http/api-error.ts';
import { acceptBinaryBodies, type Api } from '../../http/api.ts';
import { authoriseMediaAccess } from './access.ts';
import { authenticateLink, createMediaLink } from './links.ts';
import { isFileStored, storePhoto } from './uploads.ts';

const KeyParamsSchema = v.object({ '*': v.string() });
const SignatureQuerySchema = v.object({ signature: v.optional(v.string()) });

function authenticateFileRequest(context: ServerContext, request: FastifyRequest): Promise<Caller> {
  const { signature } = parseInput(SignatureQuerySchema, request.query);
  if (signature === undefined) return authenticateCaller(context, request.headers.authorization);
  const key = parseInput(KeyParamsSchema, request.params)['*'];
  return authenticateLink(context, signature, { key, method: request.method === 'PUT' ? 'PUT' : 'GET' });
}

/** The routes are declared anonymous because their own hook authenticates, with a token or a signed link. */
function registerFileRoutes(api: Api, context: ServerContext): void {
  api.addHook('onRequest', async (request) => {
    request.caller = await authenticateFileRequest(context, request);
  });
  acceptBinaryBodies(api);

  api.get(
    '/media/*',
    {
      config: { roles: 'anonymous' },
      schema: {
        summary: 'Download a file, with a token or a signed link',
        params: KeyParamsSchema,
        querystring: SignatureQuerySchema,
      },
    },
    async ({ caller, params: { '*': key } }, reply) => {
      await authoriseMediaAccess(context.database, caller, { key, method: 'GET' });
      const content = await context.mediaStorage.readFile(key);
      if (content === null) throw createNotFoundError('file', key);
      const format = path.extname(key).slice(1) as FileFormat;
      return reply.type(CONTENT_TYPES[format]).send(content);
    },
  );

  api.put(
    '/media/*',
    {
      config: { roles: 'anonymous' },
      bodyLimit: MAX_PHOTO_BYTES,
      schema: {
        summary: 'Upload a photo as the raw request body, with a token or a signed link',
        params: KeyParamsSchema,
        querystring: SignatureQuerySchema,
        response: { 200: UploadResponseSchema, 201: UploadResponseSchema },
      },
    },
    async ({ caller, params: { '*': key }, body }, reply) => {
      reply.code((await storePhoto(context, caller, key, body)) ? 201 : 200);
      return { key };
    },
  );
}

export function registerMediaRoutes(api: Api, context: ServerContext): void {
  // A plugin of their own confines the hook and the body parser to the file routes.
  api.register(async (instance: Api) => registerFileRoutes(instance, context));

  api.get(
    '/media-links',
    {
      config: { roles: ROLES },
      schema: {
        summary: 'Sign a link to a file, valid for 10 minutes',
        querystring: MediaLinkQuerySchema,
        response: { 200: MediaLinkSchema },
      },
    },
    async ({ caller, query }) => {
      const owner = await authoriseMediaAccess(context.database, caller, query);
      const link = await createMediaLink(context, caller, query);
      return { ...link, isStored: await isFileStored(context.database, owner, query.key) };
    },
  );
}
