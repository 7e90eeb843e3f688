import { createHmac } from 'node:crypto';
import { addMinutes, type Instant } from '@patrol/domain/rules/time';
import type { MediaLinkQuery } from '@patrol/domain/schemas/media';
import { jwtVerify, SignJWT } from 'jose';
import type { Caller } from '../../access/caller.ts';
import type { ServerContext } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';

const LINK_LIFETIME_MINUTES = 10;
const ALGORITHM = 'HS256';

/** A key of its own, so that nothing else that is signed with SECRET_KEY can act as a link. */
function deriveSigningKey({ settings }: ServerContext): Uint8Array {
  return createHmac('sha256', settings.SECRET_KEY).update('media-link').digest();
}

export async function createMediaLink(
  context: ServerContext,
  caller: Caller,
  { key, method }: MediaLinkQuery,
): Promise<{ url: string; expiresAt: Instant }> {
  const expiresAt = addMinutes(context.getNow(), LINK_LIFETIME_MINUTES);
  const signature = await new SignJWT({ sessionId: caller.sessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setAudience(`${method} ${key}`)
    .setExpirationTime(new Date(expiresAt))
    .sign(deriveSigningKey(context));
  return { url: `/api/media/${key}?signature=${signature}`, expiresAt };
}

function rejectLink(): never {
  throw new ApiError('unauthorized', 'signature is invalid or expired, or its session has ended');
}

/** A link acts with the current rights of the session that created it, so it cannot outlive them. */
export async function authenticateLink(
  context: ServerContext,
  signature: string,
  { key, method }: MediaLinkQuery,
): Promise<Caller> {
  const now = context.getNow();
  const { payload } = await jwtVerify<{ sessionId: string }>(signature, deriveSigningKey(context), {
    algorithms: [ALGORITHM],
    audience: `${method} ${key}`,
    currentDate: new Date(now),
  }).catch(rejectLink);
  const user = await context.database
    .selectFrom('sessions')
    .innerJoin('users', 'users.authId', 'sessions.accountId')
    .innerJoin('organisations', 'organisations.id', 'users.orgId')
    .select(['sessions.id as sessionId', 'users.id as userId', 'users.orgId', 'users.role', 'users.siteIds'])
    .select(['users.clientId', 'users.language', 'organisations.modules'])
    .where('sessions.id', '=', payload.sessionId)
    .where('users.active', '=', true)
    .where('users.deletedAt', 'is', null)
    .executeTakeFirst();
  return user === undefined ? rejectLink() : { ...user, tokenExpiresAt: now };
}
