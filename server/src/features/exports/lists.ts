import type { ShiftListQuery } from '@patrol/domain/schemas/shifts';
import type { UserListQuery } from '@patrol/domain/schemas/users';
import type { Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import { matchAny } from '../../database/conditions.ts';
import type { Database } from '../../database/connection.ts';
import { getNamesById } from '../records/names.ts';
import { listShifts } from '../shifts/queries.ts';
import { listUsers, selectUsers } from '../users/queries.ts';

export type ExportedUser = Awaited<ReturnType<typeof listUsersWithNames>>['items'][number];
export type ExportedShift = Awaited<ReturnType<typeof listShiftsWithEmails>>['items'][number];

export async function listUsersWithNames(database: Database, caller: Caller, query: UserListQuery) {
  const page = await listUsers(database, caller, query);
  const siteIds = page.items.flatMap((user) => user.siteIds);
  const clientIds = page.items.flatMap((user) => user.clientId ?? []);
  const siteNames = await getNamesById(database, caller, 'sites', siteIds);
  const clientNames = await getNamesById(database, caller, 'clients', clientIds);
  const items = page.items.map((user) => ({
    ...user,
    siteNames: user.siteIds.flatMap((id) => siteNames.get(id) ?? []),
    clientName: user.clientId === null ? null : (clientNames.get(user.clientId) ?? null),
  }));
  return { ...page, items };
}

/** The email tells an import which of two guards with the same name is meant. */
export async function listShiftsWithEmails(database: Database, caller: Caller, query: ShiftListQuery) {
  const page = await listShifts(database, caller, query);
  const guardIds = page.items.flatMap(({ guardId }) => guardId ?? []);
  const guards = await selectUsers(database)
    .where(matchScope(caller, 'users'))
    .where(matchAny('users.id', guardIds))
    .execute();
  const emails = new Map<string | null, string>(guards.map(({ id, email }) => [id, email]));
  return { ...page, items: page.items.map((shift) => ({ ...shift, guardEmail: emails.get(shift.guardId) ?? null })) };
}
