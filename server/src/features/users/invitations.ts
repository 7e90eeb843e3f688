import { DEFAULT_LANGUAGE } from '@patrol/domain/locales/catalogues';
import type { User, UserInput } from '@patrol/domain/schemas/users';
import type { Caller } from '../../access/caller.ts';
import type { Write } from '../../database/write.ts';
import { ApiError } from '../../http/api-error.ts';
import { insertAuditEntry } from '../audit/entries.ts';
import { sendPasswordLinkJob, setInvitationStatus } from '../auth/password-links.ts';
import { getOrganisation } from '../organisation/queries.ts';
import { insertRecords } from '../records/queries.ts';
import { claimAccounts, deletePasswordCodes } from './accounts.ts';
import { getAccessibleUser } from './queries.ts';
import { assertLanguageEnabled, assertValidRights, normaliseRights } from './validation.ts';

/** Creates profiles, in the order of `inputs`. Sends no invitation. */
async function insertUsers(write: Write, inputs: UserInput[]): Promise<User[]> {
  const organisation = await getOrganisation(write.transaction, write.orgId);
  for (const { language } of inputs) assertLanguageEnabled(organisation, language);
  const claims = await claimAccounts(write.transaction, inputs);
  const profiles = claims.map(({ email, ...input }) => ({
    ...input,
    ...normaliseRights(input),
    language: input.language ?? organisation.languages[0] ?? DEFAULT_LANGUAGE,
    active: true,
    invitationStatus: 'queued' as const,
  }));
  const rows = await insertRecords(write, 'users', profiles);
  return claims.map(({ email }, index) => ({ ...rows[index]!, email }));
}

export async function insertUser(write: Write, input: UserInput): Promise<User> {
  const [user] = await insertUsers(write, [input]);
  return user!;
}

/** Creates profiles from `inputs`, whose sites and client are already validated, and enqueues their invitations. */
export async function inviteUsers(write: Write, inputs: UserInput[]): Promise<User[]> {
  const users = await insertUsers(write, inputs);
  const requests = users.map(({ authId }) => ({ accountId: authId, purpose: 'invitation' as const }));
  await write.enqueueJobs(sendPasswordLinkJob, requests);
  return users;
}

export async function inviteUser(write: Write, caller: Caller, input: UserInput): Promise<User> {
  await assertValidRights(write, caller, input);
  const [user] = await inviteUsers(write, [input]);
  return user!;
}

/** Sends a new invitation, which invalidates the earlier links. */
export async function resendInvitation(write: Write, caller: Caller, id: string): Promise<User> {
  const user = await getAccessibleUser(write.transaction, caller, id);
  if (!user.active || user.invitationStatus === 'accepted') {
    throw new ApiError(
      'invitation_not_open',
      `user ${id} has active ${user.active} and invitationStatus ${user.invitationStatus}`,
    );
  }
  await deletePasswordCodes(write.transaction, [user.authId]);
  await setInvitationStatus(write.transaction, user.authId, 'queued');
  await insertAuditEntry(write, { action: 'invite', entity: 'user', entityId: id });
  await write.enqueueJob(sendPasswordLinkJob, { accountId: user.authId, purpose: 'invitation' });
  return { ...user, invitationStatus: 'queued' };
}
