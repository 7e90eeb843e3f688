import type { Language } from '@patrol/domain/locales/catalogues';
import type { Profile } from '@patrol/domain/schemas/auth';
import type { User, UserPatch } from '@patrol/domain/schemas/users';
import type { Caller } from '../../access/caller.ts';
import type { Write } from '../../database/write.ts';
import { createFieldError } from '../../http/api-error.ts';
import { getChanges, insertAuditEntry } from '../audit/entries.ts';
import { lockOrganisation } from '../organisation/queries.ts';
import { lockAccessibleRecord, softDeleteRecord, updateRecord } from '../records/queries.ts';
import { deletePasswordCodes, deleteSessions, replaceAccount } from './accounts.ts';
import { resendInvitation } from './invitations.ts';
import { getAccessibleUser, getProfile, publishAccessChange } from './queries.ts';
import { assertUserUnreferenced } from './references.ts';
import { assertLanguageEnabled, assertNotLastAdmin, assertValidRights, normaliseRights } from './validation.ts';

/** Corrects a mistyped email. After acceptance that would let an admin write records in the user's name. */
async function redirectInvitation(write: Write, caller: Caller, user: User, email: string): Promise<void> {
  if (user.invitationStatus === 'accepted') throw createFieldError('email', 'email_fixed');
  await replaceAccount(write, user, email);
  await insertAuditEntry(write, {
    action: 'update',
    entity: 'user',
    entityId: user.id,
    changes: getChanges(user, { email }),
  });
  if (user.active) await resendInvitation(write, caller, user.id);
}

export async function updateUser(
  write: Write,
  caller: Caller,
  id: string,
  { email, ...patch }: UserPatch,
): Promise<User> {
  const { transaction } = write;
  const organisation = await lockOrganisation(write);
  const user = await getAccessibleUser(transaction, caller, id);
  const edited = { ...user, ...patch };
  assertLanguageEnabled(organisation, patch.language);
  await assertValidRights(write, caller, edited);
  if (edited.role !== 'admin' || !edited.active) await assertNotLastAdmin(write, user);

  const access = { ...normaliseRights(edited), active: edited.active };
  await updateRecord(write, 'users', user, { ...patch, ...access });
  if (user.active && !edited.active) await deletePasswordCodes(transaction, [user.authId]);
  // Sessions outlive a deactivation only to tell the phone why it is signed out. A lost phone must not regain access.
  if (!user.active && edited.active) await deleteSessions(transaction, [user.authId]);
  if (email !== undefined && email !== user.email) await redirectInvitation(write, caller, edited, email);
  if (Object.keys(getChanges(user, access)).length > 0) publishAccessChange(write, id);
  return getAccessibleUser(transaction, caller, id);
}

/** Deletes the profile and keeps the account, which can be invited again. */
export async function deleteUser(write: Write, caller: Caller, id: string): Promise<void> {
  await lockOrganisation(write);
  const user = await getAccessibleUser(write.transaction, caller, id);
  await assertNotLastAdmin(write, user);
  // This waits for any transaction that is adding a reference to the user.
  await lockAccessibleRecord(write, caller, 'users', id);
  await assertUserUnreferenced(write, id);
  await softDeleteRecord(write, 'users', user);
  await deleteSessions(write.transaction, [user.authId]);
  publishAccessChange(write, id);
}

export async function setOwnLanguage(write: Write, caller: Caller, language: Language): Promise<Profile> {
  await lockOrganisation(write);
  const { user, organisation } = await getProfile(write.transaction, caller);
  // A phone may send a choice that it made offline, before the language was removed. It would retry an error forever.
  if (!organisation.languages.includes(language)) return { user, organisation };
  await updateRecord(write, 'users', user, { version: user.version, language });
  return getProfile(write.transaction, caller);
}
