import type { Instant } from '@patrol/domain/rules/time';

export interface AuthTables {
  accounts: { id: string; email: string; passwordHash: string | null };
  sessions: { id: string; accountId: string; generation: number };
  sessionTokens: {
    tokenHash: string;
    sessionId: string;
    type: 'access' | 'refresh';
    generation: number;
    expiresAt: Instant;
  };
  passwordCodes: { codeHash: string; accountId: string; expiresAt: Instant };
  throttleCounters: { keyHash: string; attemptCount: number; expiresAt: Instant };
}
