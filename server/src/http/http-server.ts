import { fastifyCompress } from '@fastify/compress';
import { fastifyCookie } from '@fastify/cookie';
import { fastifySSE } from '@fastify/sse';
import { MAX_JSON_BODY_BYTES } from '@patrol/domain/limits';
import { STREAM_HEARTBEAT_MS } from '@patrol/domain/schemas/stream';
import {
  fastify,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  LogController,
} from 'fastify';
import type { ServerContext } from '../context.ts';
import { createApi } from './api.ts';
import { registerAppLinks } from './app-links.ts';
import { handleError } from './error-handler.ts';
import { registerOpenApi } from './openapi.ts';
import { registerPortal } from './portal.ts';
import { registerApiRoutes } from './route-list.ts';
import { registerPortalHeaders } from './security-headers.ts';

/** Logs the route's pattern and never the URL, which can hold a code, a signature or a searched name. */
async function logResponse(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  const { method, ip, routeOptions } = request;
  request.log.info(
    { method, route: routeOptions.url, status: reply.statusCode, ip, durationMs: Math.round(reply.elapsedTime) },
    'request',
  );
}

function registerJsonParser(server: FastifyInstance): void {
  // By default a `__proto__` or `constructor` key fails the request, and so one operation would fail its batch.
  const parseJson = server.getDefaultJsonParser('remove', 'remove');
  server.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    // Many clients send this content type with every request, also with one that has no body.
    text === '' ? done(null, undefined) : parseJson(request, text, done),
  );
}

export async function createHttpServer(context: ServerContext): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const server = fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BODY_BYTES,
    trustProxy: context.settings.TRUSTED_PROXIES,
    frameworkErrors: handleError,
  });

  // One plugin, so that its hooks do not apply to routes that an entry point adds to the server.
  await server.register(async (product) => {
    product.setErrorHandler(handleError);
    product.addHook('onResponse', logResponse);
    registerJsonParser(product);
    await product.register(fastifyCompress, { globalDecompression: false, encodings: ['br', 'gzip'] });
    await product.register(fastifyCookie, { hook: false });
    await product.register(fastifySSE, { heartbeatInterval: STREAM_HEARTBEAT_MS });
    await registerOpenApi(product);
    await product.register(async (instance) => registerApiRoutes(createApi(instance, context), context), {
      prefix: '/api',
    });
    registerAppLinks(product, context.settings);
    await product.register(async (portal) => {
      await registerPortalHeaders(portal, context.settings);
      await registerPortal(portal, context.portalDirectory);
    });
  });
  return server;
}
