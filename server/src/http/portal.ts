import { fastifyStatic } from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { ApiError } from './api-error.ts';

/** Serves the built portal. It is a single-page app, so every page URL answers with its index.html. */
export async function registerPortal(server: FastifyInstance, portalDirectory: string | null): Promise<void> {
  if (portalDirectory !== null) await server.register(fastifyStatic, { root: portalDirectory });
  server.setNotFoundHandler((request, reply) => {
    const isPage = portalDirectory !== null && request.method === 'GET' && !request.url.startsWith('/api/');
    if (!isPage) throw new ApiError('not_found', `no route matches ${request.method} ${request.url}`);
    return reply.sendFile('index.html');
  });
}
