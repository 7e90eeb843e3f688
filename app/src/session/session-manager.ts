import { LoginResponseSchema, type Profile } from '@patrol/domain/schemas/auth';
import type { Reminders } from '../adapters/reminders.ts';
import type { RowStorage } from '../adapters/row-storage.ts';
import { createAnonymousApi } from '../api/api-client.ts';
import { readNoContent } from '../api/http-client.ts';
import { type LocalStore, openLocalStore } from '../store/local-store.ts';
import { createObservable } from '../store/observable.ts';
import { createSerialQueue } from '../store/serial-queue.ts';
import { cacheTable, getCacheSection } from '../sync/cache.ts';
import { createRetryLoop } from '../sync/retry-loop.ts';
import { createUserSession, type UserSession, type UserSessionAdapters } from './user-session.ts';

export type SessionState =
  | { type: 'loading' }
  | { type: 'storageFailed' }
  | { type: 'signedOut'; reason: 'none' | 'sessionRejected' | 'noOrganisation' }
  | { type: 'signedIn'; session: UserSession };

export type SessionManager = ReturnType<typeof createSessionManager>;

/** Owns who is signed in. It needs no screen, so the background task uses it too. */
export function createSessionManager(
  adapters: UserSessionAdapters & { rowStorage: RowStorage; reminders?: Reminders | null },
) {
  const { sessionStorage, rowStorage, clock } = adapters;
  const anonymousApi = createAnonymousApi(adapters);
  const state = createObservable<SessionState>({ type: 'loading' });
  const enqueueTransition = createSerialQueue();
  const abortController = new AbortController();
  const loopOptions = { clock, signal: abortController.signal };
  const onFailure = () => state.setValue({ type: 'storageFailed' });
  const storesByUserId = new Map<string, LocalStore>();
  let latestSync: Promise<void> | undefined;
  // The loop starts the sync, so that one also follows a timed retry. It does not wait, because an upload takes minutes.
  const resumeLoop = createRetryLoop({ ...loopOptions, onFailure }, async () => {
    await enqueueTransition(restoreSession);
    latestSync = getSession()?.syncNow();
  });

  /** A closed session can still write, when a location fix arrives. A second store would not see that write. */
  async function getUserStore(userId: string): Promise<LocalStore> {
    const store = storesByUserId.get(userId) ?? (await openLocalStore(rowStorage, userId));
    storesByUserId.set(userId, store);
    return store;
  }

  function getSession(): UserSession | undefined {
    const current = state.getValue();
    return current.type === 'signedIn' ? current.session : undefined;
  }

  function openSession(store: LocalStore, profile: Profile, accessToken?: string): UserSession {
    const onSessionRejected = () =>
      void enqueueTransition(() => closeSession('sessionRejected')).catch(() => undefined);
    const session = createUserSession(adapters, { store, profile, accessToken, onSessionRejected });
    getSession()?.stopSyncing();
    state.setValue({ type: 'signedIn', session });
    return session;
  }

  async function restoreSession(): Promise<void> {
    if (!['loading', 'storageFailed'].includes(state.getValue().type)) return;
    const stored = await sessionStorage.readSession();
    const store = stored && (await getUserStore(stored.userId));
    // The iOS keychain survives a reinstall and the store does not, so a token without a profile is no session.
    const profile = store && getCacheSection(store, 'profile');
    if (store && profile) openSession(store, profile);
    else state.setValue({ type: 'signedOut', reason: 'none' });
  }

  async function signIn(email: string, password: string): Promise<void> {
    const login = { email, password, useCookie: sessionStorage.usesCookie };
    const { user, organisation, accessToken, refreshToken } = await anonymousApi.post(
      '/auth/login',
      LoginResponseSchema,
      login,
    );
    if (user === null || organisation === null) return state.setValue({ type: 'signedOut', reason: 'noOrganisation' });
    const store = await getUserStore(user.id);
    await store.commitChanges(() => [cacheTable.putRow('profile', { user, organisation })]);
    await sessionStorage.writeSession({ userId: user.id, refreshToken });
    void openSession(store, { user, organisation }, accessToken).syncNow();
  }

  /** Retried until the server is reached, because the device receives pushes for as long as its session exists. */
  function revokeSession(refreshToken: string | undefined): Promise<void> {
    return createRetryLoop(loopOptions, async () => {
      // The cookie now belongs to whoever signed in next.
      if (sessionStorage.usesCookie && (await sessionStorage.readSession()) !== null) return;
      await anonymousApi.sendRequest({ method: 'POST', path: '/auth/logout', body: { refreshToken } }, readNoContent);
    }).runNow();
  }

  async function closeSession(reason: 'none' | 'sessionRejected'): Promise<void> {
    const session = getSession();
    const stored = await sessionStorage.readSession();
    // In a browser, another tab may have stored another user's session.
    if (stored !== null && stored.userId === session?.profile.getValue().user.id) {
      await sessionStorage.writeSession(null);
      void revokeSession(stored.refreshToken);
    }
    session?.stopSyncing();
    state.setValue({ type: 'signedOut', reason });
    await Promise.all([adapters.reminders?.cancelReminders(), session?.deleteSyncedData()]);
  }

  return {
    state,
    anonymousApi,
    getSession,
    signIn: (email: string, password: string) => enqueueTransition(() => signIn(email, password)),
    signOut: () => enqueueTransition(() => closeSession('none')),
    /** Restores the stored session if that is still to do, and syncs. For start, foreground and reconnect. */
    async resumeSession(): Promise<void> {
      await resumeLoop.runNow();
      await latestSync;
    },
    stopSyncing(): void {
      abortController.abort();
      getSession()?.stopSyncing();
    },
  };
}
