import { hash } from '@node-rs/argon2';
import type { User, UserInput } from '@patrol/domain/schemas/users';
import type { ServerContext } from '../../src/context.ts';
import type { Database } from '../../src/database/connection.ts';
import { runWrite } from '../../src/database/write.ts';
import { storePasswordHash } from '../../src/features/auth/passwords.ts';
import { createOrganisation } from '../../src/features/organisation/service.ts';
import { insertUser } from '../../src/features/users/invitations.ts';
import { selectUsers } from '../../src/features/users/queries.ts';

export const DEMO_PASSWORD = 'demo-password';

export const DEMO_EMAILS = {
  admin: 'admin@example.com',
  supervisor: 'supervisor@example.com',
  guard: 'guard@example.com',
  client: 'client@example.com',
  newAdmin: 'new-admin@example.com',
};

// The phone numbers are from the range that the German regulator reserves for fiction.
export const CONTROL_ROOM_PHONE = '+49 30 23125 000';
export const GUARD_PHONE = '+49 30 23125 100';

/** The guards with an email in this domain patrol by themselves. */
const SIMULATED_GUARD_DOMAIN = 'guards.example.com';

const DEMO_PASSWORD_HASH = await hash(DEMO_PASSWORD);

export async function createDemoAdmin(
  context: ServerContext,
  name: string,
  adminName: string,
  adminEmail: string,
): Promise<User> {
  const { admin } = await createOrganisation(context, { name, adminName, adminEmail });
  await storePasswordHash(context.database, admin.authId, DEMO_PASSWORD_HASH);
  return admin;
}

export async function createDemoUser(
  context: ServerContext,
  admin: User,
  values: Pick<UserInput, 'email' | 'name' | 'role'> & Partial<UserInput>,
): Promise<User> {
  const input = { siteIds: [], clientId: null, phone: null, ...values };
  const user = await runWrite(context, { orgId: admin.orgId, userId: admin.id }, (write) => insertUser(write, input));
  await storePasswordHash(context.database, user.authId, DEMO_PASSWORD_HASH);
  return user;
}

export function createDemoGuard(
  context: ServerContext,
  admin: User,
  { name, siteId, isSimulated }: { name: string; siteId: string; isSimulated: boolean },
): Promise<User> {
  const email = `${name.toLowerCase().replace(' ', '.')}@${isSimulated ? SIMULATED_GUARD_DOMAIN : 'example.com'}`;
  return createDemoUser(context, admin, { email, name, role: 'guard', siteIds: [siteId], phone: GUARD_PHONE });
}

export function getDemoUser(database: Database, account: keyof typeof DEMO_EMAILS): Promise<User> {
  return selectUsers(database).where('email', '=', DEMO_EMAILS[account]).executeTakeFirstOrThrow();
}

export function listSimulatedGuards(database: Database): Promise<User[]> {
  return selectUsers(database)
    .where('email', 'like', `%@${SIMULATED_GUARD_DOMAIN}`)
    .where('active', '=', true)
    .orderBy('name')
    .execute();
}
