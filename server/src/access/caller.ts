import type { Language } from '@patrol/domain/locales/catalogues';
import type { Instant } from '@patrol/domain/rules/time';
import type { Module } from '@patrol/domain/schemas/organisation';
import type { Role } from '@patrol/domain/schemas/users';
import type { ServerContext } from '../context.ts';
import type { BatchedStatement } from '../database/batched-statement.ts';
import { hashText } from '../hash.ts';
import { ApiError } from '../http/api-error.ts';

export interface Caller {
  orgId: string;
  userId: string;
  sessionId: string;
  role: Role;
  siteIds: string[];
  clientId: string | null;
  language: Language;
  modules: Module[];
  tokenExpiresAt: Instant;
}

/** The profile's columns are null for an account without one. */
type CallerRow = (Caller & { active: boolean }) | { active: null };

const SELECT_CALLER: BatchedStatement = {
  name: 'select_caller',
  text: `
    select index, caller.*
    from jsonb_to_recordset($1) as input (index integer, "tokenHash" record_id, now timestamptz), lateral (
      select users.org_id as "orgId", users.id as "userId", sessions.id as "sessionId", users.role, users.active,
        users.site_ids as "siteIds", users.client_id as "clientId", users.language, organisations.modules,
        session_tokens.expires_at as "tokenExpiresAt"
      from session_tokens
      join sessions on sessions.id = session_tokens.session_id
      left join users on users.auth_id = sessions.account_id and users.deleted_at is null
      left join organisations on organisations.id = users.org_id
      where token_hash = "tokenHash" and session_tokens.type = 'access' and session_tokens.expires_at > input.now
      limit 1
    ) as caller`,
};

/** Reads the caller's rights from the database, so that a change applies to the next request. */
export async function authenticateCaller(context: ServerContext, authorization = ''): Promise<Caller> {
  const accessToken = authorization.replace(/^Bearer /i, '');
  const input = { tokenHash: hashText(accessToken), now: context.getNow() };
  const row = await context.runBatched<CallerRow>(SELECT_CALLER, input);
  if (row === undefined) throw new ApiError('unauthorized', 'the access token is missing, unknown or expired');
  if (row.active === null) throw new ApiError('unauthorized', 'the account belongs to no organisation');
  if (!row.active) throw new ApiError('user_deactivated', `user ${row.userId} is deactivated`);
  return row;
}

export function assertRole(caller: Caller, roles: readonly Role[]): void {
  if (!roles.includes(caller.role)) {
    throw new ApiError('forbidden', `role ${caller.role} is not one of the permitted roles: ${roles.join(', ')}`);
  }
}

export function assertModuleEnabled(caller: Caller, module: Module): void {
  if (!caller.modules.includes(module)) throw new ApiError('module_disabled', `module ${module} is disabled`);
}
