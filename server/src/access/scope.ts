import type { Role } from '@patrol/domain/schemas/users';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { Change } from '../database/change-bus.ts';
import type { Caller } from './caller.ts';

type ScopeRule = (table: string, caller: Caller) => Expression<SqlBool>;

function matchOwnSites(column: string): ScopeRule {
  return (table, caller) => sql`${sql.ref(`${table}.${column}`)} = any(${caller.siteIds})`;
}

function matchOwnUser(column: string): ScopeRule {
  return (table, caller) => sql`${sql.ref(`${table}.${column}`)} = ${caller.userId}`;
}

const SITE_SCOPE = { supervisor: matchOwnSites('siteId') };
const SHIFT_SCOPE = { ...SITE_SCOPE, guard: matchOwnUser('guardId') };

/**
 * The rows that each role may reach within its organisation. An admin reaches all of them, and a role
 * without a rule none. Passes are reached through a join with their shift.
 */
const SCOPE_RULES = {
  accessChips: {},
  alerts: SITE_SCOPE,
  assets: SITE_SCOPE,
  auditEntries: {},
  checkpoints: SITE_SCOPE,
  clients: {
    supervisor: (_table, { orgId, siteIds }) =>
      sql`clients.id in (select client_id from sites where org_id = ${orgId} and id = any(${siteIds}))`,
  },
  devices: {},
  events: { ...SITE_SCOPE, guard: matchOwnUser('reporterId') },
  messages: SHIFT_SCOPE,
  rejectedOperations: SITE_SCOPE,
  reportShares: {
    supervisor: (_table, { siteIds }) => sql`report_shares.site_ids <@ ${siteIds}`,
    client: (_table, { clientId }) => sql`report_shares.client_id = ${clientId}`,
  },
  routes: SITE_SCOPE,
  shiftDetails: SHIFT_SCOPE,
  shifts: SHIFT_SCOPE,
  sites: { supervisor: matchOwnSites('id') },
  tasks: { ...SITE_SCOPE, guard: matchOwnUser('assigneeId') },
  users: {
    // A guard without assigned sites can be planned anywhere, so every supervisor sees that guard.
    supervisor: (_table, { siteIds }) =>
      sql`users.role = 'guard' and (users.site_ids = '{}' or users.site_ids && ${siteIds})`,
  },
} satisfies Record<string, Partial<Record<Role, ScopeRule>>>;

type ScopedTable = keyof typeof SCOPE_RULES;

/** The condition that every query on behalf of a caller applies to `table`. */
export function matchScope(caller: Caller, table: ScopedTable): Expression<SqlBool> {
  const rules: Partial<Record<Role, ScopeRule>> = SCOPE_RULES[table];
  const roleCondition = rules[caller.role]?.(table, caller) ?? sql.lit(caller.role === 'admin');
  return sql`(${sql.ref(`${table}.orgId`)} = ${caller.orgId} and (${roleCondition}))`;
}

export function canSeeChange(caller: Caller, change: Change): boolean {
  if (change.orgId !== caller.orgId) return false;
  switch (caller.role) {
    case 'admin':
      return true;
    case 'supervisor':
      return change.siteId !== null && caller.siteIds.includes(change.siteId);
    case 'guard':
      return change.guardId === caller.userId;
    case 'client':
      return false;
  }
}
