import type { Instant } from '@patrol/domain/rules/time';
import type { GuardCache, GuardCacheResponse } from '@patrol/domain/schemas/guard-cache';
import type { Caller } from '../../access/caller.ts';
import type { Database } from '../../database/connection.ts';
import { hashText } from '../../hash.ts';
import { loadEventSections } from '../events/guard-cache.ts';
import { loadMessageSections } from '../messages/guard-cache.ts';
import { loadSafetySections } from '../safety/guard-cache.ts';
import { loadShiftSections } from '../shifts/guard-cache.ts';
import { loadTaskSections } from '../tasks/guard-cache.ts';
import { getProfile } from '../users/queries.ts';
import { getCacheScope } from './cache-scope.ts';

const SECTION_HASH_LENGTH = 12;

/** Lets control distinguish a phone that has no signal from one that has nothing to send. */
export async function recordPhoneContact(database: Database, { orgId, userId }: Caller, now: Instant): Promise<void> {
  await database
    .updateTable('users')
    .set({ lastContactAt: now })
    .where('orgId', '=', orgId)
    .where('id', '=', userId)
    .execute();
}

/** Reads one snapshot, so that the sections are consistent with each other. */
export function loadGuardCache(database: Database, caller: Caller, now: Instant): Promise<GuardCache> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      const scope = await getCacheScope(transaction, caller, now);
      return {
        profile: await getProfile(transaction, caller),
        ...(await loadShiftSections(transaction, scope)),
        ...(await loadEventSections(transaction, scope)),
        ...(await loadTaskSections(transaction, scope)),
        ...(await loadMessageSections(transaction, scope)),
        ...(await loadSafetySections(transaction, scope)),
      };
    });
}

export function getChangedSections(cache: GuardCache, knownHashes: string): GuardCacheResponse {
  const sections = Object.entries(cache).map((entry) => ({
    entry,
    hash: hashText(JSON.stringify(entry)).slice(0, SECTION_HASH_LENGTH),
  }));
  return {
    hashes: sections.map(({ hash }) => hash).join('.'),
    changedSections: Object.fromEntries(
      sections.filter(({ hash }) => !knownHashes.includes(hash)).map(({ entry }) => entry),
    ),
  };
}
