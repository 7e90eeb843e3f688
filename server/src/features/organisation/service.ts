import { LANGUAGES } from '@patrol/domain/locales/catalogues';
import { DEFAULT_EVENT_CATEGORIES, MODULES } from '@patrol/domain/schemas/organisation';
import type { User } from '@patrol/domain/schemas/users';
import { nanoid } from 'nanoid';
import type { ServerContext } from '../../context.ts';
import { runWrite } from '../../database/write.ts';
import { insertAuditEntry } from '../audit/entries.ts';
import { createPasswordLink } from '../auth/password-links.ts';
import { insertUser } from '../users/invitations.ts';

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
