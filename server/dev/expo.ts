import { spawn } from 'node:child_process';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import fastifyHttpProxy from '@fastify/http-proxy';
import { fastifyStatic } from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const APP_DIRECTORY = path.join(import.meta.dirname, '../../app');
const EXPO_PORT = process.env.EXPO_PORT ?? '8081';
const EXPO_URL = `http://localhost:${EXPO_PORT}`;

/** Serves Expo's web app from the API's origin, as production serves the built portal. */
export async function registerExpoProxy(server: FastifyInstance): Promise<void> {
  await server.register(fastifyStatic, { root: path.join(APP_DIRECTORY, 'public/vendor'), prefix: '/vendor/' });
  await server.register(fastifyHttpProxy, {
    upstream: EXPO_URL,
    websocket: true,
    // Expo rejects a request whose Origin differs from its Host.
    replyOptions: { rewriteRequestHeaders: (request, headers) => ({ ...headers, host: request.headers.host }) },
    preHandler: (request, reply, done) => (request.url.startsWith('/api/') ? reply.callNotFound() : done()),
  });
}

/** Resolves once Expo answers. From then on, this process and Expo end together. */
export async function startExpo(serverPort: number): Promise<void> {
  const expoCli = fileURLToPath(import.meta.resolve('expo/bin/cli'));
  const expo = spawn(
    process.execPath,
    [expoCli, 'start', 'dev', '--dev-client', '--scheme', 'patrol', '--port', EXPO_PORT],
    {
      cwd: APP_DIRECTORY,
      env: { ...process.env, EXPO_PUBLIC_SERVER_PORT: String(serverPort) },
      stdio: 'inherit',
    },
  );
  expo.once('exit', (exitCode) => process.exit(exitCode));
  process.once('exit', () => expo.kill());
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit());

  while (!(await fetch(`${EXPO_URL}/status`).catch(() => null))?.ok) await sleep(250);
}
