import { fastifyCookie } from '@fastify/cookie';
import { fastifySSE } from '@fastify/sse';
import { MAX_JSON_BODY_BYTES } from '@patrol/domain/limits';
import { STREAM_HEARTBEAT_MS } from '@patrol/domain/schemas/stream';
import { fastify, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { ServerContext } from '../context.ts';
import { createApi } from './api.ts';
import { handleError } from './error-handler.ts';
import { registerPortal } from './portal.ts';
import { registerApiRoutes } from './route-list.ts';

export async function createHttpServer(context: ServerContext): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const server = fastify({ loggerInstance, bodyLimit: MAX_JSON_BODY_BYTES });
  server.setErrorHandler(handleError);
  await server.register(fastifyCookie, { hook: false });
  await server.register(fastifySSE, { heartbeatInterval: STREAM_HEARTBEAT_MS });
  await server.register(async (instance) => registerApiRoutes(createApi(instance, context), context), {
    prefix: '/api',
  });
  await registerPortal(server, context.portalDirectory);
  return server;
}
