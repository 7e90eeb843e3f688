import { addMinutes } from '@patrol/domain/rules/time';
import type { User } from '@patrol/domain/schemas/users';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { generateToken, hashText } from '../../hash.ts';
import type { QueueJob } from '../../jobs/definitions.ts';
import { getTranslator } from '../../translator.ts';
import { selectUsers } from '../users/queries.ts';

interface PasswordLinkRequest {
  accountId: string;
  purpose: 'invitation' | 'reset';
}

const VALID_MINUTES = { invitation: 3 * 24 * 60, reset: 60 };

export async function createPasswordLink(
  context: ServerContext,
  { accountId, purpose }: PasswordLinkRequest,
): Promise<string> {
  const code = generateToken();
  const expiresAt = addMinutes(context.getNow(), VALID_MINUTES[purpose]);
  await context.database
    .insertInto('passwordCodes')
    .values({ codeHash: hashText(code), accountId, expiresAt })
    .execute();
  return new URL(`/set-password?code=${code}`, context.settings.PUBLIC_URL).href;
}

export async function setInvitationStatus(
  database: Database,
  accountId: string,
  invitationStatus: User['invitationStatus'],
): Promise<void> {
  await database
    .updateTable('users')
    .set({ invitationStatus })
    .where('authId', '=', accountId)
    .where('deletedAt', 'is', null)
    .where('invitationStatus', '!=', 'accepted')
    .execute();
}

/** The job creates the code itself, so that no code is ever stored unhashed in the queue. */
async function sendPasswordLink(context: ServerContext, request: PasswordLinkRequest): Promise<void> {
  const user = await selectUsers(context.database)
    .innerJoin('organisations', 'organisations.id', 'users.orgId')
    .select('organisations.name as organisationName')
    .where('authId', '=', request.accountId)
    .where('active', '=', true)
    .executeTakeFirst();
  if (user === undefined) return;

  const t = getTranslator(user.language);
  const values = {
    name: user.name,
    organisation: user.organisationName,
    url: await createPasswordLink(context, request),
  };
  const subject = t(`auth.${request.purpose}Email.subject`, values);
  try {
    await context.mailSender.sendMail({
      to: user.email,
      subject,
      text: t(`auth.${request.purpose}Email.text`, values),
    });
    await setInvitationStatus(context.database, request.accountId, 'sent');
  } catch (error) {
    await setInvitationStatus(context.database, request.accountId, 'failed');
    throw error;
  } finally {
    context.changeBus.publishChange({ orgId: user.orgId, topic: 'users', id: user.id, siteId: null, guardId: null });
  }
}

export const sendPasswordLinkJob: QueueJob<PasswordLinkRequest> = { name: 'send-password-link', run: sendPasswordLink };
