import type { Organisation, OrganisationPatch, SetupStatus } from '@patrol/domain/schemas/organisation';
import type { Database } from '../../database/connection.ts';
import type { Write } from '../../database/write.ts';
import { ApiError } from '../../http/api-error.ts';
import { getChanges, insertAuditEntry } from '../audit/entries.ts';
import { publishAccessChange } from '../users/service.ts';
import { lockOrganisation } from './queries.ts';

async function resetRemovedLanguages({ transaction, orgId }: Write, { languages }: Organisation): Promise<void> {
  await transaction
    .updateTable('users')
    .set((eb) => ({ language: languages[0], version: eb('version', '+', 1) }))
    .where('orgId', '=', orgId)
    .where('language', 'not in', languages)
    .execute();
}

/** An app reloads its profile, and with it the organisation, when its stream reconnects. */
async function reconnectStreams(write: Write): Promise<void> {
  const users = await write.transaction
    .selectFrom('users')
    .select('id')
    .where('orgId', '=', write.orgId)
    .where('active', '=', true)
    .execute();
  for (const { id } of users) publishAccessChange(write, id);
}

export async function updateOrganisation(
  write: Write,
  { version, ...values }: OrganisationPatch,
): Promise<Organisation> {
  const current = await lockOrganisation(write);
  if (current.version !== version) {
    throw new ApiError('stale_version', `organisation ${current.id} is no longer at version ${version}`);
  }
  const organisation = await write.transaction
    .updateTable('organisations')
    .set({ ...values, version: version + 1 })
    .where('id', '=', current.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await resetRemovedLanguages(write, organisation);
  await insertAuditEntry(write, {
    action: 'update',
    entity: 'organisation',
    entityId: current.id,
    changes: getChanges(current, values),
  });
  await reconnectStreams(write);
  return organisation;
}

export function getSetupStatus(database: Database, orgId: string): Promise<SetupStatus> {
  const selectRecords = (table: 'sites' | 'checkpoints' | 'routes' | 'users' | 'shifts') =>
    database.selectFrom(table).select('id').where('orgId', '=', orgId).where('deletedAt', 'is', null);
  return database
    .selectNoFrom(({ exists, selectFrom }) => [
      exists(selectRecords('sites')).as('site'),
      exists(selectRecords('checkpoints')).as('checkpoints'),
      exists(selectRecords('routes')).as('route'),
      exists(selectRecords('users').where('role', '=', 'guard')).as('guard'),
      exists(selectRecords('shifts')).as('shift'),
      exists(selectFrom('retentionPolicies').select('orgId').where('orgId', '=', orgId)).as('retention'),
    ])
    .$castTo<SetupStatus>()
    .executeTakeFirstOrThrow();
}
