import { addDays, addMinutes, type Instant } from '@patrol/domain/rules/time';
import type { Tokens } from '@patrol/domain/schemas/auth';
import { nanoid } from 'nanoid';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { generateToken, hashText } from '../../hash.ts';
import { ApiError } from '../../http/api-error.ts';
import { getProfile, selectUsers } from '../users/queries.ts';

export const ACCESS_TOKEN_MINUTES = 15;
export const REFRESH_TOKEN_DAYS = 30;

async function issueTokens(
  database: Database,
  sessionId: string,
  generation: number,
  now: Instant,
): Promise<Required<Tokens>> {
  const [accessToken, refreshToken] = [generateToken(), generateToken()];
  await database
    .insertInto('sessionTokens')
    .values([
      {
        sessionId,
        generation,
        type: 'access',
        tokenHash: hashText(accessToken),
        expiresAt: addMinutes(now, ACCESS_TOKEN_MINUTES),
      },
      {
        sessionId,
        generation,
        type: 'refresh',
        tokenHash: hashText(refreshToken),
        expiresAt: addDays(now, REFRESH_TOKEN_DAYS),
      },
    ])
    .execute();
  return { accessToken, refreshToken };
}

export async function openSession({ database, getNow }: ServerContext, accountId: string) {
  const user = await selectUsers(database).where('authId', '=', accountId).executeTakeFirst();
  if (user?.active === false) throw new ApiError('user_deactivated', `user ${user.id} is deactivated`);
  const tokens = await database.transaction().execute(async (transaction) => {
    const session = { id: nanoid(), accountId, generation: 1 };
    await transaction.insertInto('sessions').values(session).execute();
    return issueTokens(transaction, session.id, session.generation, getNow());
  });
  const profile = user && (await getProfile(database, { orgId: user.orgId, userId: user.id }));
  return { ...tokens, user: null, organisation: null, ...profile };
}

function findRefreshToken({ database, getNow }: ServerContext, refreshToken: string) {
  return database
    .selectFrom('sessionTokens')
    .innerJoin('sessions', 'sessions.id', 'sessionTokens.sessionId')
    .leftJoin('users', (join) =>
      join.onRef('users.authId', '=', 'sessions.accountId').on('users.deletedAt', 'is', null),
    )
    .select(['sessionId', 'sessionTokens.generation', 'users.orgId', 'users.id as userId', 'users.active'])
    .where('tokenHash', '=', hashText(refreshToken))
    .where('type', '=', 'refresh')
    .where('expiresAt', '>', getNow())
    .executeTakeFirst();
}

export async function closeSession(context: ServerContext, refreshToken: string): Promise<void> {
  const token = await findRefreshToken(context, refreshToken);
  if (token === undefined) return;
  await context.database.deleteFrom('sessions').where('id', '=', token.sessionId).execute();
  if (token.orgId === null || token.userId === null) return;
  context.changeBus.publishChange({
    orgId: token.orgId,
    topic: 'access',
    id: token.userId,
    siteId: null,
    guardId: null,
  });
}

/** Returns null if the session is closed or past `generation`. The row lock makes a concurrent logout wait. */
function advanceSession({ database, getNow }: ServerContext, sessionId: string, generation: number) {
  return database.transaction().execute(async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('sessions')
      .set({ generation })
      .where('id', '=', sessionId)
      .where('generation', '<=', generation)
      .executeTakeFirstOrThrow();
    return numUpdatedRows === 0n ? null : issueTokens(transaction, sessionId, generation, getNow());
  });
}

/**
 * A token of generation n yields tokens of generation n + 1. It stays valid until one of those is used,
 * because the response may be lost. A use after that indicates a stolen token and closes the session.
 */
export async function refreshSession(context: ServerContext, refreshToken: string) {
  const token = await findRefreshToken(context, refreshToken);
  if (token?.active === false) throw new ApiError('user_deactivated', `user ${token.userId} is deactivated`);
  if (!token?.userId) {
    throw new ApiError('unauthorized', 'refreshToken is unknown or expired, or its account has no profile');
  }

  const tokens = await advanceSession(context, token.sessionId, token.generation + 1);
  if (tokens === null) {
    await closeSession(context, refreshToken);
    throw new ApiError('unauthorized', 'refreshToken was used after its successor, so the session is revoked');
  }
  return { ...tokens, userId: token.userId };
}
