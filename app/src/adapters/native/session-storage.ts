import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { SessionStorage } from '../session-storage.ts';

const STORAGE_KEY = 'patrol.session';

// With the default accessibility, a background sync could not read the token while an iPhone is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const sessionStorage: SessionStorage = {
  usesCookie: false,
  readSession: async () => JSON.parse((await getItemAsync(STORAGE_KEY, OPTIONS)) ?? 'null'),
  writeSession: (session) => setItemAsync(STORAGE_KEY, JSON.stringify(session), OPTIONS),
};
