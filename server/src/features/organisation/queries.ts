import type { Organisation, SetupStatus } from '@patrol/domain/schemas/organisation';
import type { Database } from '../../database/connection.ts';
import type { Write } from '../../database/write.ts';

function selectOrganisation(database: Database, orgId: string) {
  return database.selectFrom('organisations').selectAll().where('id', '=', orgId);
}

export function getOrganisation(database: Database, orgId: string): Promise<Organisation> {
  return selectOrganisation(database, orgId).executeTakeFirstOrThrow();
}

/** Serialises administrative writes. The lock mode does not block the foreign key checks of other writes. */
export function lockOrganisation({ transaction, orgId }: Write): Promise<Organisation> {
  return selectOrganisation(transaction, orgId).forNoKeyUpdate().executeTakeFirstOrThrow();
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
