import {
  LoginResponseSchema,
  LoginSchema,
  PasswordResetSchema,
  RefreshResponseSchema,
  RefreshSchema,
  SetPasswordSchema,
} from '@patrol/domain/schemas/auth';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { ServerContext } from '../../context.ts';
import type { Api } from '../../http/api.ts';
import { openSessionWithPassword, requestPasswordReset, setPassword } from './passwords.ts';
import { closeSession, REFRESH_TOKEN_DAYS, refreshSession } from './sessions.ts';

const REFRESH_COOKIE = 'refreshToken';

export function registerAuthRoutes(api: Api, context: ServerContext): void {
  const config = { roles: 'anonymous' } as const;

  function readRefreshCookie(request: FastifyRequest): string {
    return api.parseCookie(request.headers.cookie ?? '')[REFRESH_COOKIE] ?? '';
  }

  function writeRefreshCookie(reply: FastifyReply, refreshToken: string, validDays: number): void {
    const secure = context.settings.PUBLIC_URL.startsWith('https:');
    const options = {
      httpOnly: true,
      secure,
      sameSite: 'strict',
      path: '/api/auth',
      maxAge: validDays * 86_400,
    } as const;
    reply.header('set-cookie', api.serializeCookie(REFRESH_COOKIE, refreshToken, options));
  }

  api.post(
    '/auth/login',
    { config, schema: { summary: 'Sign in', body: LoginSchema, response: { 200: LoginResponseSchema } } },
    async ({ body, ip }, reply) => {
      const session = await openSessionWithPassword(context, body, ip);
      if (!body.useCookie) return session;
      writeRefreshCookie(reply, session.refreshToken, REFRESH_TOKEN_DAYS);
      return { ...session, refreshToken: undefined };
    },
  );

  api.post(
    '/auth/refresh',
    {
      config,
      schema: {
        summary: 'Exchange a refresh token for new tokens',
        body: RefreshSchema,
        response: { 200: RefreshResponseSchema },
      },
    },
    async (request, reply) => {
      if (request.body.refreshToken !== undefined) return refreshSession(context, request.body.refreshToken);
      const { refreshToken, ...session } = await refreshSession(context, readRefreshCookie(request));
      writeRefreshCookie(reply, refreshToken, REFRESH_TOKEN_DAYS);
      return session;
    },
  );

  api.post(
    '/auth/logout',
    { config, schema: { summary: 'End a session', body: RefreshSchema } },
    async (request, reply) => {
      await closeSession(context, request.body.refreshToken ?? readRefreshCookie(request));
      if (request.body.refreshToken === undefined) writeRefreshCookie(reply, '', 0);
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/reset-password',
    { config, schema: { summary: 'Email a password link, if the email has an account', body: PasswordResetSchema } },
    async ({ body }, reply) => {
      await requestPasswordReset(context, body.email);
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/set-password',
    {
      config,
      schema: { summary: 'Set a password with the code of an invitation or a reset', body: SetPasswordSchema },
    },
    async ({ body, ip }, reply) => {
      await setPassword(context, body, ip);
      return reply.code(204).send();
    },
  );
}
