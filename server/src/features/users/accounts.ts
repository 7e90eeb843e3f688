import type { User } from '@patrol/domain/schemas/users';
import { sql } from 'kysely';
import { nanoid } from 'nanoid';
import { matchAny } from '../../database/conditions.ts';
import type { Database } from '../../database/connection.ts';
import type { Write } from '../../database/write.ts';
import { createFieldError } from '../../http/api-error.ts';
import { selectUsers } from './queries.ts';

/** Those of `emails` that have a profile in any organisation. */
export async function findEmailsInUse(database: Database, emails: string[]): Promise<string[]> {
  const users = await selectUsers(database).clearSelect().select('email').where(matchAny('email', emails)).execute();
  return users.map(({ email }) => email);
}

export async function deleteSessions(database: Database, accountIds: string[]): Promise<void> {
  await database.deleteFrom('sessions').where(matchAny('accountId', accountIds)).execute();
}

export async function deletePasswordCodes(database: Database, accountIds: string[]): Promise<void> {
  await database.deleteFrom('passwordCodes').where(matchAny('accountId', accountIds)).execute();
}

/** Adds to each input the id of the account for its email: a new one, or that of a deleted profile. */
export async function claimAccounts<Input extends { email: string }>(
  database: Database,
  inputs: Input[],
): Promise<(Input & { authId: string })[]> {
  const emails = inputs.map(({ email }) => email);
  if (new Set(emails).size < emails.length || (await findEmailsInUse(database, emails)).length > 0) {
    throw createFieldError('email', 'email_in_use');
  }
  const accounts = await database
    .insertInto('accounts')
    .columns(['id', 'email'])
    .expression(sql`select * from unnest(${emails.map(() => nanoid())}::text[], ${emails}::text[])`)
    // An update that changes nothing makes `returning` include the existing accounts.
    .onConflict((conflict) => conflict.column('email').doUpdateSet((eb) => ({ email: eb.ref('excluded.email') })))
    .returning(['id', 'email'])
    .execute();
  // A session or a link from an earlier profile must not gain the rights of the new one.
  const accountIds = accounts.map(({ id }) => id);
  await deleteSessions(database, accountIds);
  await deletePasswordCodes(database, accountIds);
  const accountIdByEmail = new Map(accounts.map(({ id, email }) => [email, id]));
  return inputs.map((input) => ({ ...input, authId: accountIdByEmail.get(input.email)! }));
}

/** Deletes an account with its sessions and links, unless a profile, deleted or not, still refers to it. */
async function deleteUnusedAccount(database: Database, accountId: string): Promise<void> {
  await database
    .deleteFrom('accounts')
    .where('id', '=', accountId)
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('users').select('id').where('authId', '=', accountId))),
    )
    .execute();
}

/** Moves a profile to the account of `email`, and deletes its former account. */
export async function replaceAccount({ transaction, orgId }: Write, user: User, email: string): Promise<void> {
  const [claim] = await claimAccounts(transaction, [{ email }]);
  await transaction
    .updateTable('users')
    .set({ authId: claim!.authId })
    .where('orgId', '=', orgId)
    .where('id', '=', user.id)
    .execute();
  await deleteUnusedAccount(transaction, user.authId);
}
