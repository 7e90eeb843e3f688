import type { FieldError } from '@patrol/domain/rules/record-errors';
import type { Expression } from 'kysely';
import type { Caller } from '../../access/caller.ts';
import type { Write } from '../../database/write.ts';
import { ApiError, createFieldError } from '../../http/api-error.ts';
import { getAccessibleRecord } from './queries.ts';

interface SiteRecord {
  siteId: string;
  archived: boolean;
}

export function assertNoFieldError(error: FieldError | null): void {
  if (error !== null) throw createFieldError(error.field, error.code);
}

export function assertNotArchived(record: { archived: boolean }, field: string): void {
  if (record.archived) throw createFieldError(field, 'record_archived');
}

export async function assertUsableSite(write: Write, caller: Caller, siteId: string): Promise<void> {
  assertNotArchived(await getAccessibleRecord(write.transaction, caller, 'sites', siteId), 'siteId');
}

/** A checkpoint or route stays at its site, and can be restored only while that site is not archived. */
export async function assertSiteAllowsEdit(
  write: Write,
  caller: Caller,
  current: SiteRecord,
  edited: SiteRecord,
): Promise<void> {
  if (edited.siteId !== current.siteId) throw createFieldError('siteId', 'site_immutable');
  if (!current.archived || edited.archived) return;
  const site = await getAccessibleRecord(write.transaction, caller, 'sites', current.siteId);
  if (site.archived) throw new ApiError('site_archived', `site ${site.id} is archived; restore it first`);
}

/** `referenceQueries` has, for each referring collection, a query for its rows that refer to the record `id`. */
export async function assertUnreferenced(
  write: Write,
  id: string,
  referenceQueries: Record<string, Expression<unknown>>,
): Promise<void> {
  for (const [collection, query] of Object.entries(referenceQueries)) {
    const { isReferenced } = await write.transaction
      .selectNoFrom((eb) => eb.exists(query).as('isReferenced'))
      .executeTakeFirstOrThrow();
    if (isReferenced) throw new ApiError('record_in_use', `${collection} refer to record ${id}; archive it instead`);
  }
}
