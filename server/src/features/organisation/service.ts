import { LANGUAGES } from '@patrol/domain/locales/catalogues';
import {
  DEFAULT_EVENT_CATEGORIES,
  MODULES,
  type Organisation,
  type OrganisationPatch,
} from '@patrol/domain/schemas/organisation';
import type { User } from '@patrol/domain/schemas/users';
import { nanoid } from 'nanoid';
import type { ServerContext } from '../../context.ts';
import { runWrite, type Write } from '../../database/write.ts';
import { createStaleVersionError } from '../../http/api-error.ts';
import { getChanges, insertAuditEntry } from '../audit/entries.ts';
import { createPasswordLink } from '../auth/password-links.ts';
import { insertUser } from '../users/invitations.ts';
import { publishAccessChange } from '../users/queries.ts';
import { lockOrganisation } from './queries.ts';

export async function createOrganisation(
  context: ServerContext,
  { name, adminName, adminEmail }: { name: string; adminName: string; adminEmail: string },
): Promise<{ admin: User; invitationUrl: string }> {
  const orgId = nanoid();
  const admin = await runWrite(context, { orgId, userId: null }, async (write) => {
    const defaults = { languages: LANGUAGES, modules: [...MODULES], eventCategories: [...DEFAULT_EVENT_CATEGORIES] };
    await write.transaction
      .insertInto('organisations')
      .values({ id: orgId, name, version: 1, createdAt: write.now, ...defaults })
      .execute();
    await insertAuditEntry(write, { action: 'create', entity: 'organisation', entityId: orgId });
    return insertUser(write, {
      email: adminEmail,
      name: adminName,
      role: 'admin',
      siteIds: [],
      clientId: null,
      phone: null,
    });
  });
  return {
    admin,
    invitationUrl: await createPasswordLink(context, { accountId: admin.authId, purpose: 'invitation' }),
  };
}

async function resetRemovedLanguages({ transaction, orgId }: Write, { languages }: Organisation): Promise<void> {
  await transaction
    .updateTable('users')
    .set((eb) => ({ language: languages[0], version: eb('version', '+', 1) }))
    .where('orgId', '=', orgId)
    .where('language', 'not in', languages)
    .execute();
}

/** An app reloads its profile, and with it the organisation, when its stream reconnects. */
async function reconnectStreams(write: Write): Promise<void> {
  const users = await write.transaction
    .selectFrom('users')
    .select('id')
    .where('orgId', '=', write.orgId)
    .where('active', '=', true)
    .execute();
  for (const { id } of users) publishAccessChange(write, id);
}

export async function updateOrganisation(
  write: Write,
  { version, ...values }: OrganisationPatch,
): Promise<Organisation> {
  const current = await lockOrganisation(write);
  if (current.version !== version) throw createStaleVersionError('organisation', current.id, version);
  const organisation = await write.transaction
    .updateTable('organisations')
    .set({ ...values, version: version + 1 })
    .where('id', '=', current.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await resetRemovedLanguages(write, organisation);
  await insertAuditEntry(write, {
    action: 'update',
    entity: 'organisation',
    entityId: current.id,
    changes: getChanges(current, values),
  });
  await reconnectStreams(write);
  return organisation;
}
