import { fastifyStatic } from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { ApiError } from './api-error.ts';

/** The build puts a hash of the content into the names of scripts, fonts and images. */
const HASHED_FILE_NAME = /[0-9a-f]{32}[^/]*$/;
const NON_PAGE_URL = /^\/(api|_expo|assets|vendor|\.well-known)\//;

/** Serves the built portal. It is a single-page app, so every page URL answers with its index.html. */
export async function registerPortal(server: FastifyInstance, portalDirectory: string | null): Promise<void> {
  if (portalDirectory !== null) {
    await server.register(fastifyStatic, {
      root: portalDirectory,
      cacheControl: false,
      setHeaders: (reply, filePath) =>
        reply.header(
          'cache-control',
          HASHED_FILE_NAME.test(filePath) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    });
  }
  server.setNotFoundHandler((request, reply) => {
    const isPage =
      portalDirectory !== null && ['GET', 'HEAD'].includes(request.method) && !NON_PAGE_URL.test(request.url);
    if (!isPage) throw new ApiError('not_found', `no route matches ${request.method} ${request.url}`);
    return reply.sendFile('index.html');
  });
}
