import type { SessionStorage } from '../session-storage.ts';

const STORAGE_KEY = 'patrol.session';

export const sessionStorage: SessionStorage = {
  usesCookie: true,
  readSession: async () => JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null'),
  writeSession: async (session) => localStorage.setItem(STORAGE_KEY, JSON.stringify(session)),
};
