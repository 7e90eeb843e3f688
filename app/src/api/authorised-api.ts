import { RefreshResponseSchema } from '@patrol/domain/schemas/auth';
import type { SessionStorage } from '../adapters/session-storage.ts';
import { AppError, hasStatus } from '../app-error.ts';
import { type ApiClient, createAnonymousApi, createApiClient } from './api-client.ts';
import { sendHttpRequest, type SendRequest, type Transport } from './http-client.ts';

interface AuthorisedApiOptions {
  userId: string;
  /** Undefined after a restart, because only the refresh token is stored. */
  accessToken: string | undefined;
  /** Aborted at sign-out. From then on the client sends nothing, and so never uses the next user's token. */
  sessionSignal: AbortSignal;
  onSessionRejected(): void;
  onForbidden(path: string): void;
}

/** A client for one user's session, which renews the access token when the server rejects it. */
export function createAuthorisedApi(
  adapters: Transport & { sessionStorage: SessionStorage },
  options: AuthorisedApiOptions,
): ApiClient {
  const { userId, sessionSignal } = options;
  let { accessToken } = options;
  let runningRefresh: Promise<void> | null = null;

  function assertSessionOpen(): void {
    if (sessionSignal.aborted) throw new AppError('unauthorized', `the session of user ${userId} is closed`);
  }

  function rejectSession(): never {
    assertSessionOpen();
    options.onSessionRejected();
    throw new AppError('unauthorized', `the session of user ${userId} cannot be refreshed`);
  }

  async function refreshTokens(): Promise<void> {
    const stored = await adapters.sessionStorage.readSession();
    if (stored?.userId !== userId) rejectSession();
    const refreshed = await createAnonymousApi(adapters)
      .post('/auth/refresh', RefreshResponseSchema, { refreshToken: stored.refreshToken })
      .catch((error: unknown) => (hasStatus(error, 401) ? rejectSession() : Promise.reject(error)));
    if (refreshed.userId !== userId) rejectSession();
    assertSessionOpen();
    await adapters.sessionStorage.writeSession({ userId, refreshToken: refreshed.refreshToken });
    accessToken = refreshed.accessToken;
  }

  /** Concurrent requests share one refresh. */
  async function replaceAccessToken(rejectedToken: string | undefined): Promise<void> {
    if (accessToken !== rejectedToken) return;
    runningRefresh ??= refreshTokens().finally(() => (runningRefresh = null));
    await runningRefresh;
  }

  const sendAuthorisedRequest: SendRequest = async (request, readResponse) => {
    assertSessionOpen();
    await replaceAccessToken(undefined);
    const usedToken = accessToken;
    try {
      return await sendHttpRequest(adapters, { ...request, accessToken }, readResponse);
    } catch (error) {
      if (hasStatus(error, 403)) options.onForbidden(request.path);
      if (!hasStatus(error, 401)) throw error;
      await replaceAccessToken(usedToken);
      return sendHttpRequest(adapters, { ...request, accessToken }, readResponse);
    }
  };

  return createApiClient(async (request, readResponse) => {
    const result = await sendAuthorisedRequest(request, readResponse);
    // A response that arrives after sign-out must not refill the cleared cache.
    assertSessionOpen();
    return result;
  });
}
