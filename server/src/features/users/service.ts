import { DEFAULT_LANGUAGE, type Language } from '@patrol/domain/locales/catalogues';
import type { Profile } from '@patrol/domain/schemas/auth';
import type { User, UserInput } from '@patrol/domain/schemas/users';
import { nanoid } from 'nanoid';
import type { Caller } from '../../access/caller.ts';
import type { Write } from '../../database/write.ts';
import { createFieldError } from '../../http/api-error.ts';
import { sendPasswordLinkJob } from '../auth/password-links.ts';
import { getAccessibleRecord, insertRecord, updateRecord } from '../records/queries.ts';
import { getProfile, selectUsers } from './queries.ts';

/** Creates a profile, and an account unless the email has one from a deleted profile. Sends no invitation. */
export async function insertUser(write: Write, { email, ...input }: UserInput): Promise<User> {
  const { transaction } = write;
  if (await selectUsers(transaction).where('email', '=', email).executeTakeFirst()) {
    throw createFieldError('email', 'email_in_use');
  }
  const account = await transaction
    .insertInto('accounts')
    .values({ id: nanoid(), email })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  // A session from an earlier profile must not gain the rights of the new one.
  await transaction.deleteFrom('sessions').where('accountId', '=', account.id).execute();
  const { languages } = await transaction
    .selectFrom('organisations')
    .select('languages')
    .where('id', '=', write.orgId)
    .executeTakeFirstOrThrow();
  const language = input.language ?? languages[0] ?? DEFAULT_LANGUAGE;
  const user = await insertRecord(write, 'users', {
    ...input,
    language,
    authId: account.id,
    active: true,
    invitationStatus: 'queued',
  });
  return { ...user, email };
}

export async function inviteUser(write: Write, caller: Caller, input: UserInput): Promise<User> {
  if (input.role === 'client' && input.clientId === null) throw createFieldError('clientId', 'client_required');
  if (input.clientId !== null) await getAccessibleRecord(write.transaction, caller, 'clients', input.clientId);
  for (const siteId of input.siteIds) await getAccessibleRecord(write.transaction, caller, 'sites', siteId);
  const user = await insertUser(write, input);
  await write.enqueueJob(sendPasswordLinkJob, { accountId: user.authId, purpose: 'invitation' });
  return user;
}

export async function setOwnLanguage(write: Write, caller: Caller, language: Language): Promise<Profile> {
  const { user } = await getProfile(write.transaction, caller);
  await updateRecord(write, 'users', user, { version: user.version, language });
  return getProfile(write.transaction, caller);
}
