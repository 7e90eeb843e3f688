import type { Instant } from '@patrol/domain/rules/time';
import type { Page, PageQuery } from '@patrol/domain/schemas/lists';
import type { InstructionConfirmation } from '@patrol/domain/schemas/safety';
import type { Site } from '@patrol/domain/schemas/sites';
import type { Operation } from '@patrol/domain/schemas/sync';
import { matchScope } from '../../access/scope.ts';
import type { Database } from '../../database/connection.ts';
import { joinById } from '../../database/joins.ts';
import { fetchPage } from '../../database/pagination.ts';
import type { Write } from '../../database/write.ts';
import { createFieldError, createNotFoundError } from '../../http/api-error.ts';
import { insertAuditEntry } from '../audit/entries.ts';
import { matchPlannedEndAfter } from '../shifts/queries.ts';
import type { OperationSource } from '../sync/operation.ts';

export async function confirmInstructions(
  write: Write,
  { caller }: OperationSource,
  { payload }: Operation<'confirmInstructions'>,
): Promise<void> {
  const { siteId, instructionsVersion, occurredAt } = payload;
  // A guard reaches a site only through a shift there.
  const site = await write.transaction
    .selectFrom('shifts')
    .innerJoin('sites', (join) => join.on(joinById('sites', 'shifts.siteId')))
    .select('instructionsVersion')
    .where(matchScope(caller, 'shifts'))
    .where('siteId', '=', siteId)
    .limit(1)
    .executeTakeFirst();
  if (site === undefined) throw createNotFoundError('site', siteId);
  if (instructionsVersion > site.instructionsVersion) {
    throw createFieldError('instructionsVersion', 'unknown_instructions_version');
  }
  await write.transaction
    .insertInto('instructionConfirmations')
    .values({ orgId: write.orgId, siteId, guardId: caller.userId, instructionsVersion, confirmedAt: occurredAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await insertAuditEntry(write, { action: 'confirm', entity: 'site', entityId: siteId });
  write.publishChange({ topic: 'sites', id: siteId, siteId, guardId: null });
}

/** Lists the active guards who are assigned to the site, or have a current or future shift there. */
export function listInstructionConfirmations(
  database: Database,
  site: Site,
  query: PageQuery,
  now: Instant,
): Promise<Page<InstructionConfirmation>> {
  const plannedGuardIds = database
    .selectFrom('shifts')
    .select('guardId')
    .where('orgId', '=', site.orgId)
    .where('siteId', '=', site.id)
    .where(matchPlannedEndAfter(now))
    .where('cancelledAt', 'is', null)
    .where('deletedAt', 'is', null);
  const latestConfirmations = database
    .selectFrom('instructionConfirmations')
    .distinctOn('guardId')
    .selectAll()
    .where('orgId', '=', site.orgId)
    .where('siteId', '=', site.id)
    .orderBy('guardId')
    .orderBy('instructionsVersion', 'desc');
  const guards = database
    .selectFrom('users')
    .leftJoin(latestConfirmations.as('latest'), 'latest.guardId', 'users.id')
    .select(['id', 'name', 'instructionsVersion as confirmedVersion', 'confirmedAt'])
    .where('users.orgId', '=', site.orgId)
    .where('role', '=', 'guard')
    .where('active', '=', true)
    .where('deletedAt', 'is', null)
    .where((eb) => eb('id', 'in', plannedGuardIds).or(eb.val(site.id), '=', eb.fn.any('siteIds')));
  return fetchPage(guards, query, { table: 'users', field: 'name' });
}
