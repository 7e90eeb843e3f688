import type { Language } from '@patrol/domain/locales/catalogues';
import { type Profile, ProfileSchema } from '@patrol/domain/schemas/auth';
import type { SessionStorage } from '../adapters/session-storage.ts';
import { createAuthorisedApi } from '../api/authorised-api.ts';
import type { Transport } from '../api/http-client.ts';
import { defineTable, type LocalStore } from '../store/local-store.ts';
import { createObservable } from '../store/observable.ts';
import { cacheTable, getCacheSection, getSyncedDataDeletions } from '../sync/cache.ts';
import { createGuardClient, type GuardClientAdapters } from '../sync/guard-client.ts';
import { createRetryLoop } from '../sync/retry-loop.ts';

export type UserSessionAdapters = Transport & GuardClientAdapters & { sessionStorage: SessionStorage };
export type UserSession = ReturnType<typeof createUserSession>;

interface UserSessionOptions {
  store: LocalStore;
  profile: Profile;
  accessToken?: string;
  onSessionRejected(): void;
}

/** Holds a language that the user chose and the server has not stored yet. */
const unsentPreferenceTable = defineTable<Language>('unsentPreferences');

/** Everything that belongs to one signed-in user. */
export function createUserSession(adapters: UserSessionAdapters, options: UserSessionOptions) {
  const { store, accessToken, onSessionRejected } = options;
  const abortController = new AbortController();
  const sessionSignal = abortController.signal;
  const profile = createObservable(options.profile);
  const profileLoop = createRetryLoop({ clock: adapters.clock, signal: sessionSignal }, syncProfile);
  // A 403 means that the role or the organisation's modules have changed.
  function onForbidden(path: string): void {
    if (path !== '/profile') void profileLoop.runNow();
  }
  const api = createAuthorisedApi(adapters, {
    userId: options.profile.user.id,
    accessToken,
    sessionSignal,
    onSessionRejected,
    onForbidden,
  });
  const guardClient = createGuardClient(adapters, api, store, sessionSignal);

  const getUnsentLanguage = () => store.getRow(unsentPreferenceTable, 'language');

  function publishProfile(): void {
    const cached = getCacheSection(store, 'profile');
    const language = getUnsentLanguage();
    if (cached !== undefined) profile.setValue(language ? { ...cached, user: { ...cached.user, language } } : cached);
  }

  async function syncProfile(): Promise<void> {
    const language = getUnsentLanguage();
    const current = await (language
      ? api.patch('/profile', ProfileSchema, { language })
      : api.get('/profile', ProfileSchema));
    await store.commitChanges(() => [
      cacheTable.putRow('profile', current),
      ...(getUnsentLanguage() === language ? [unsentPreferenceTable.deleteRow('language')] : []),
    ]);
  }

  store.subscribe(cacheTable.name, publishProfile);
  store.subscribe(unsentPreferenceTable.name, publishProfile);
  publishProfile();

  return {
    api,
    guardClient,
    profile,
    async syncNow(): Promise<void> {
      // A guard's cache includes the profile.
      if (profile.getValue().user.role !== 'guard' || getUnsentLanguage()) await profileLoop.runNow();
      if (profile.getValue().user.role === 'guard') await guardClient.syncNow();
    },
    async setLanguage(language: Language): Promise<void> {
      await store.commitChanges(() => [unsentPreferenceTable.putRow('language', language)]);
      void profileLoop.runNow();
    },
    stopSyncing: () => abortController.abort(),
    deleteSyncedData: () => store.commitChanges(() => getSyncedDataDeletions(store)),
  };
}
