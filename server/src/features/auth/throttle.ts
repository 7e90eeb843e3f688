import { addMinutes } from '@patrol/domain/rules/time';
import type { ServerContext } from '../../context.ts';
import { hashText } from '../../hash.ts';
import { ApiError } from '../../http/api-error.ts';

const WINDOW_MINUTES = 15;

/** Counts in the database, so that all instances share the limit. */
export async function countAttempt(
  { database, getNow }: ServerContext,
  key: string,
  maxAttemptCount: number,
): Promise<void> {
  const keyHash = hashText(key);
  await database
    .deleteFrom('throttleCounters')
    .where('keyHash', '=', keyHash)
    .where('expiresAt', '<=', getNow())
    .execute();
  const { attemptCount } = await database
    .insertInto('throttleCounters')
    .values({ keyHash, attemptCount: 1, expiresAt: addMinutes(getNow(), WINDOW_MINUTES) })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet((eb) => ({ attemptCount: eb('throttleCounters.attemptCount', '+', 1) })),
    )
    .returning('attemptCount')
    .executeTakeFirstOrThrow();
  if (attemptCount > maxAttemptCount) {
    throw new ApiError('too_many_attempts', `the limit is ${maxAttemptCount} attempts in ${WINDOW_MINUTES} min`);
  }
}

export async function clearAttempts({ database }: ServerContext, keys: readonly string[]): Promise<void> {
  await database.deleteFrom('throttleCounters').where('keyHash', 'in', keys.map(hashText)).execute();
}
