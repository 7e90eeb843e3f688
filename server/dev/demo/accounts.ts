import { hash } from '@node-rs/argon2';
import type { User, UserInput } from '@patrol/domain/schemas/users';
import type { ServerContext } from '../../src/context.ts';
import { runWrite } from '../../src/database/write.ts';
import { storePasswordHash } from '../../src/features/auth/passwords.ts';
import { createOrganisation } from '../../src/features/organisation/service.ts';
import { insertUser } from '../../src/features/users/invitations.ts';

export const DEMO_PASSWORD = 'demo-password';

export const DEMO_EMAILS = {
  admin: 'admin@example.com',
  supervisor: 'supervisor@example.com',
  guard: 'guard@example.com',
  client: 'client@example.com',
  newAdmin: 'new-admin@example.com',
};

/** The guards with an email in this domain patrol by themselves. */
export const SIMULATED_GUARD_DOMAIN = '@guards.example.com';

async function setDemoPassword({ database }: ServerContext, user: User): Promise<User> {
  await storePasswordHash(database, user.authId, await hash(DEMO_PASSWORD));
  return user;
}

export async function createDemoAdmin(
  context: ServerContext,
  name: string,
  adminName: string,
  adminEmail: string,
): Promise<User> {
  const { admin } = await createOrganisation(context, { name, adminName, adminEmail });
  return setDemoPassword(context, admin);
}

export async function createDemoUser(
  context: ServerContext,
  admin: User,
  values: Pick<UserInput, 'email' | 'name' | 'role'> & Partial<UserInput>,
): Promise<User> {
  const input = { siteIds: [], clientId: null, phone: null, ...values };
  const user = await runWrite(context, { orgId: admin.orgId, userId: admin.id }, (write) => insertUser(write, input));
  return setDemoPassword(context, user);
}
