import type { Client, ClientInput, ClientListItem, ClientPatch } from '@patrol/domain/schemas/clients';
import type { ArchivableListQuery, Page } from '@patrol/domain/schemas/lists';
import type { Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import { matchFilters, matchSearch } from '../../database/conditions.ts';
import type { Database } from '../../database/connection.ts';
import { joinById } from '../../database/joins.ts';
import { fetchPage } from '../../database/pagination.ts';
import type { Write } from '../../database/write.ts';
import {
  getAccessibleRecord,
  insertRecord,
  lockAccessibleRecord,
  matchUndeleted,
  softDeleteRecord,
  updateRecord,
} from '../records/queries.ts';
import { assertUnreferenced } from '../records/validation.ts';

export function listClients(
  database: Database,
  caller: Caller,
  query: ArchivableListQuery,
): Promise<Page<ClientListItem>> {
  const clientSites = database
    .selectFrom('sites')
    .where(joinById('clients', 'sites.clientId'))
    .where(matchScope(caller, 'sites'))
    .where('sites.deletedAt', 'is', null);
  const siteCount = clientSites
    .where('sites.archived', '=', false)
    .select((eb) => eb.fn.countAll<number>().as('count'));
  const clients = database
    .selectFrom('clients')
    .selectAll()
    .select(siteCount.$asScalar().$notNull().as('siteCount'))
    .where(matchScope(caller, 'clients'))
    .where('deletedAt', 'is', null)
    .where('archived', '=', query.archived)
    .where(matchSearch(query.search, ['name', 'contactNote']))
    .$if(query.siteId !== undefined, (builder) =>
      builder.where((eb) => eb.exists(clientSites.where(matchFilters({ 'sites.id': query.siteId })))),
    );
  return fetchPage(clients, query, { table: 'clients', field: 'name' });
}

export function createClient(write: Write, input: ClientInput): Promise<Client> {
  return insertRecord(write, 'clients', input);
}

export async function updateClient(write: Write, caller: Caller, id: string, patch: ClientPatch): Promise<Client> {
  return updateRecord(write, 'clients', await getAccessibleRecord(write.transaction, caller, 'clients', id), patch);
}

export async function deleteClient(write: Write, caller: Caller, id: string): Promise<void> {
  const client = await lockAccessibleRecord(write, caller, 'clients', id);
  const selectReferences = (table: 'sites' | 'users' | 'reportShares') =>
    write.transaction.selectFrom(table).where(matchUndeleted(write)).where('clientId', '=', id);
  await assertUnreferenced(write, id, {
    sites: selectReferences('sites'),
    users: selectReferences('users'),
    'report-shares': selectReferences('reportShares'),
  });
  await softDeleteRecord(write, 'clients', client);
}
