import type { StoredSession } from '../../src/adapters/session-storage.ts';

export function createFakeSessionStorage() {
  let storedSession: StoredSession | null = null;
  let failingReadCount = 0;
  return {
    usesCookie: false,
    async readSession() {
      if (failingReadCount === 0) return storedSession;
      failingReadCount -= 1;
      throw new Error('User interaction is not allowed');
    },
    async writeSession(session: StoredSession | null) {
      storedSession = session;
    },
    failNextRead() {
      failingReadCount += 1;
    },
  };
}
