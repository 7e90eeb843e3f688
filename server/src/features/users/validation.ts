import type { Language } from '@patrol/domain/locales/catalogues';
import type { Organisation } from '@patrol/domain/schemas/organisation';
import type { User } from '@patrol/domain/schemas/users';
import { matchAny } from '../../database/lists.ts';
import type { Write } from '../../database/write.ts';
import { ApiError, createFieldError, createNotFoundError } from '../../http/api-error.ts';

type Rights = Pick<User, 'role' | 'siteIds' | 'clientId'>;

/** Drops the sites or the client that the role has no use for, so that a later change of role revives no access. */
export function normaliseRights({ role, siteIds, clientId }: Rights): Rights {
  return {
    role,
    siteIds: role === 'guard' || role === 'supervisor' ? [...new Set(siteIds)] : [],
    clientId: role === 'client' ? clientId : null,
  };
}

async function assertRecordsExist(write: Write, entity: 'site' | 'client', ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const rows = await write.transaction
    .selectFrom(`${entity}s`)
    .select('id')
    .where('orgId', '=', write.orgId)
    .where('deletedAt', 'is', null)
    .where(matchAny('id', ids))
    // The lock keeps a concurrent request from deleting them before this one commits.
    .forKeyShare()
    .execute();
  const existingIds = new Set(rows.map(({ id }) => id));
  const unknownId = ids.find((id) => !existingIds.has(id));
  if (unknownId !== undefined) throw createNotFoundError(entity, unknownId);
}

export async function assertValidRights(write: Write, users: Rights[]): Promise<void> {
  if (users.some(({ role, clientId }) => role === 'client' && clientId === null)) {
    throw createFieldError('clientId', 'client_required');
  }
  await assertRecordsExist(
    write,
    'client',
    users.flatMap(({ clientId }) => clientId ?? []),
  );
  await assertRecordsExist(
    write,
    'site',
    users.flatMap(({ siteIds }) => siteIds),
  );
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
    .where('orgId', '=', write.orgId)
    .where('id', '!=', user.id)
    .where('role', '=', 'admin')
    .where('active', '=', true)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (otherAdmin === undefined) throw new ApiError('last_admin', `user ${user.id} is the last active admin`);
}
