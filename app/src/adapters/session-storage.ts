export interface StoredSession {
  userId: string;
  refreshToken?: string;
}

export interface SessionStorage {
  /** A browser has no secure storage, so the server keeps its refresh token in an HttpOnly cookie. */
  usesCookie: boolean;
  /** Rejects if the storage is unavailable, which does not mean that nobody is signed in. */
  readSession(): Promise<StoredSession | null>;
  writeSession(session: StoredSession | null): Promise<void>;
}
