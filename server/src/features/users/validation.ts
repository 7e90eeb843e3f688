import type { Language } from '@patrol/domain/locales/catalogues';
import type { Organisation } from '@patrol/domain/schemas/organisation';
import type { User } from '@patrol/domain/schemas/users';
import type { Caller } from '../../access/caller.ts';
import type { Write } from '../../database/write.ts';
import { ApiError, createFieldError } from '../../http/api-error.ts';
import { getAccessibleRecord, getAccessibleRecords, matchUndeleted } from '../records/queries.ts';

type Rights = Pick<User, 'role' | 'siteIds' | 'clientId'>;

/** Drops the sites or the client that the role has no use for, so that a later change of role restores no access. */
export function normaliseRights({ role, siteIds, clientId }: Rights): Rights {
  return {
    role,
    siteIds: role === 'guard' || role === 'supervisor' ? [...new Set(siteIds)] : [],
    clientId: role === 'client' ? clientId : null,
  };
}

export async function assertValidRights(
  write: Write,
  caller: Caller,
  { role, siteIds, clientId }: Rights,
): Promise<void> {
  if (role === 'client' && clientId === null) throw createFieldError('clientId', 'client_required');
  if (clientId !== null) await getAccessibleRecord(write.transaction, caller, 'clients', clientId);
  await getAccessibleRecords(write.transaction, caller, 'sites', siteIds);
}

export function assertLanguageEnabled({ languages }: Organisation, language: Language | undefined): void {
  if (language !== undefined && !languages.includes(language)) {
    throw createFieldError('language', 'language_not_enabled');
  }
}

/** The caller holds the organisation's lock; otherwise two admins could remove each other at the same moment. */
export async function assertNotLastAdmin(write: Write, user: User): Promise<void> {
  if (user.role !== 'admin' || !user.active) return;
  const otherAdmin = await write.transaction
    .selectFrom('users')
    .select('id')
    .where(matchUndeleted(write))
    .where('id', '!=', user.id)
    .where('role', '=', 'admin')
    .where('active', '=', true)
    .executeTakeFirst();
  if (otherAdmin === undefined) throw new ApiError('last_admin', `user ${user.id} is the last active admin`);
}
