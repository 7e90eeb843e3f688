import type { Organisation } from '@patrol/domain/schemas/organisation';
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
