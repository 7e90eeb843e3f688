import { hash, verify } from '@node-rs/argon2';
import type { Login, SetPassword } from '@patrol/domain/schemas/auth';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { runWrite } from '../../database/write.ts';
import { hashText } from '../../hash.ts';
import { ApiError } from '../../http/api-error.ts';
import { insertAuditEntry } from '../audit/entries.ts';
import { deleteSessions } from '../users/accounts.ts';
import { publishAccessChange } from '../users/queries.ts';
import { sendPasswordLinkJob, setInvitationStatus } from './password-links.ts';
import { openSession } from './sessions.ts';
import { clearAttempts, countAttempt } from './throttle.ts';

// Both limits are per email, so one guard's typing errors never lock out a site that shares an IP address.
// The lower one keeps a single attacker from locking the owner out.
const MAX_LOGINS_PER_EMAIL_AND_IP = 10;
const MAX_LOGINS_PER_EMAIL = 50;
const MAX_RESETS_PER_EMAIL = 5;

function getLoginThrottleKeys(email: string, ipAddress: string): [emailKey: string, emailAndIpKey: string] {
  return [`login ${email}`, `login ${email} ${ipAddress}`];
}

function selectAccount(database: Database, email: string) {
  return database.selectFrom('accounts').selectAll().where('email', '=', email);
}

function createCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'no account has this email and password');
}

export async function openSessionWithPassword(context: ServerContext, { email, password }: Login, ipAddress: string) {
  const { database } = context;
  const [emailKey, emailAndIpKey] = getLoginThrottleKeys(email, ipAddress);
  await countAttempt(context, emailAndIpKey, MAX_LOGINS_PER_EMAIL_AND_IP);
  await countAttempt(context, emailKey, MAX_LOGINS_PER_EMAIL);

  const account = await selectAccount(database, email).executeTakeFirst();
  // Hashing takes as long as verifying, so the response time does not reveal which emails exist.
  if (!account?.passwordHash) await hash(password);
  if (!account?.passwordHash || !(await verify(account.passwordHash, password))) throw createCredentialsError();
  await clearAttempts(context, [emailKey, emailAndIpKey]);
  // Someone who is invited again still has a password, and may never open the link.
  await setInvitationStatus(database, account.id, 'accepted');

  const session = await openSession(context, account.id);
  // A password reset that ran during the verification has not deleted this session. The lock waits for its commit.
  const currentAccount = await selectAccount(database, email).forShare().executeTakeFirst();
  if (currentAccount?.passwordHash !== account.passwordHash) throw createCredentialsError();
  return session;
}

export async function requestPasswordReset(context: ServerContext, email: string): Promise<void> {
  await countAttempt(context, `reset ${email}`, MAX_RESETS_PER_EMAIL);
  const account = await selectAccount(context.database, email).executeTakeFirst();
  // An unknown email enqueues a job too, so the response time does not reveal which emails exist.
  const request = { accountId: account?.id ?? '', purpose: 'reset' };
  // The user is waiting, and an import may have queued thousands of invitations.
  await context.jobQueue.send(sendPasswordLinkJob.name, request, { priority: 1 });
}

/** An account with a password has accepted its invitation. */
export async function storePasswordHash(database: Database, accountId: string, passwordHash: string): Promise<void> {
  await database.updateTable('accounts').set({ passwordHash }).where('id', '=', accountId).execute();
  await setInvitationStatus(database, accountId, 'accepted');
}

/** Sets the password, and deletes the account's sessions, its other codes and its failed logins. */
export async function setPassword(
  context: ServerContext,
  { code, password }: SetPassword,
  ipAddress: string,
): Promise<void> {
  const invalidCodeError = new ApiError('invalid_code', 'code is unknown, expired or already used');
  const codeHash = hashText(code);
  const user = await context.database
    .selectFrom('passwordCodes')
    .innerJoin('users', 'users.authId', 'passwordCodes.accountId')
    .innerJoin('accounts', 'accounts.id', 'passwordCodes.accountId')
    .select(['orgId', 'users.id as userId', 'accountId', 'email'])
    .where('codeHash', '=', codeHash)
    .where('expiresAt', '>', context.getNow())
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (user === undefined) throw invalidCodeError;

  const passwordHash = await hash(password);
  await runWrite(context, user, async (write) => {
    const { transaction } = write;
    const deletedCodes = await transaction
      .deleteFrom('passwordCodes')
      .where('accountId', '=', user.accountId)
      .returning('codeHash')
      .execute();
    if (!deletedCodes.some((deleted) => deleted.codeHash === codeHash)) throw invalidCodeError;
    await storePasswordHash(transaction, user.accountId, passwordHash);
    await deleteSessions(transaction, [user.accountId]);
    await insertAuditEntry(write, { action: 'setPassword', entity: 'user', entityId: user.userId });
    publishAccessChange(write, user.userId);
    write.publishChange({ topic: 'users', id: user.userId, siteId: null, guardId: null });
  });
  await clearAttempts(context, getLoginThrottleKeys(user.email, ipAddress));
}
