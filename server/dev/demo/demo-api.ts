import type { Instant } from '@patrol/domain/rules/time';
import type { User } from '@patrol/domain/schemas/users';
import type { ServerContext } from '../../src/context.ts';
import { openSession } from '../../src/features/auth/sessions.ts';
import { createHttpServer } from '../../src/http/http-server.ts';

export type DemoApi = Awaited<ReturnType<typeof createDemoApi>>;

/**
 * Calls the real API in process, as any user and at any past time, so that the demo data obeys every rule.
 * Requests must not overlap, because they share one clock.
 */
export async function createDemoApi(context: ServerContext) {
  let requestTime = context.getNow();
  const server = await createHttpServer({ ...context, getNow: () => requestTime });
  const accessTokens = new Map<string, string>();

  async function sendRequest<Body>(
    user: User,
    method: 'GET' | 'POST' | 'PUT' | 'PATCH',
    path: string,
    payload?: object,
    sentAt: Instant = context.getNow(),
  ): Promise<Body> {
    requestTime = sentAt;
    const contentType = Buffer.isBuffer(payload) ? { 'content-type': 'image/jpeg' } : {};
    const injectRequest = () =>
      server.inject({
        method,
        url: `/api${path}`,
        payload,
        headers: { authorization: `Bearer ${accessTokens.get(user.id)}`, ...contentType },
      });
    let response = await injectRequest();
    if (response.statusCode === 401) {
      accessTokens.set(user.id, (await openSession(context, user.authId)).accessToken);
      response = await injectRequest();
    }
    if (response.statusCode >= 300) {
      throw new Error(`${method} ${path} answered ${response.statusCode}: ${response.body}`);
    }
    return response.json();
  }

  return { sendRequest, getNow: context.getNow };
}
