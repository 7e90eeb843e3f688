import { CATALOGUES } from '@patrol/domain/locales/catalogues';
import { ROLES, type User, type UserInput, UserInputSchema } from '@patrol/domain/schemas/users';
import { matchScope } from '../../access/scope.ts';
import { splitIntoChunks } from '../../chunks.ts';
import type { Write } from '../../database/write.ts';
import { getOrganisation } from '../organisation/queries.ts';
import { updateRecords } from '../records/bulk-update.ts';
import { findEmailsInUse } from '../users/accounts.ts';
import { inviteUsers } from '../users/invitations.ts';
import { publishAccessChange, selectUsers } from '../users/queries.ts';
import { normaliseRights } from '../users/validation.ts';
import {
  createDuplicateCheck,
  type ImportRow,
  parseRow,
  readChoice,
  readMatch,
  readReference,
  readReferences,
  rejectCell,
} from './cells.ts';
import {
  getChangedFields,
  type ImportContext,
  type ImportPlan,
  loadRecords,
  planRows,
  type RowPlan,
  selectCreations,
  selectUpdates,
} from './import-plan.ts';
import { indexByName, indexRecords, translateToAllLanguages } from './names.ts';

type UserPlan = RowPlan<User, UserInput>;

const INVITATIONS_PER_BATCH = 500;

const findRoles = indexByName(ROLES, (role) => [role, ...translateToAllLanguages(`common.role.${role}`)]);

export function loadUsers({ write, caller }: ImportContext): Promise<User[]> {
  return selectUsers(write.transaction).where(matchScope(caller, 'users')).execute();
}

async function rejectEmailsInUse(write: Write, plans: UserPlan[]): Promise<void> {
  const newEmails = selectCreations(plans).map(({ email }) => email);
  const emailsInUse = new Set(await findEmailsInUse(write.transaction, newEmails));
  for (const { row } of plans.filter(({ next }) => emailsInUse.has(next.email))) {
    rejectCell(row, 'email', 'email_in_use');
  }
}

function rejectLastAdminDemotion(plans: UserPlan[], storedUsers: User[]): void {
  const isActiveAdmin = (user?: User) => user?.role === 'admin' && user.active;
  const demotions = plans.filter(({ current, next }) => isActiveAdmin(current) && next.role !== 'admin');
  if (demotions.length < storedUsers.filter(isActiveAdmin).length) return;
  for (const { row } of demotions) rejectCell(row, 'role', 'last_admin');
}

async function storeUsers(write: Write, plans: UserPlan[]): Promise<void> {
  // The email only identifies the person, and is stored on the account.
  const updates = selectUpdates(plans).map(({ current, values: { email, ...values } }) => ({ current, values }));
  await updateRecords(write, 'users', updates);
  for (const { current, values } of updates) {
    if (getChangedFields(current, normaliseRights(values)).length > 0) publishAccessChange(write, current.id);
  }
  for (const inputs of splitIntoChunks(selectCreations(plans), INVITATIONS_PER_BATCH)) await inviteUsers(write, inputs);
}

export async function planUserImport(context: ImportContext, rows: ImportRow[]): Promise<ImportPlan> {
  const { write, t } = context;
  const { languages } = await getOrganisation(write.transaction, write.orgId);
  const storedUsers = await loadUsers(context);
  const findUsers = indexByName(storedUsers, ({ email }) => [email]);
  const findSites = indexRecords(await loadRecords(context, 'sites'));
  const findClients = indexRecords(await loadRecords(context, 'clients'));
  const findLanguages = indexByName(languages, (language) => [language, CATALOGUES[language].languageName]);
  const rejectDuplicate = createDuplicateCheck('email');

  const rowPlans = await planRows(rows, (row): UserPlan | undefined => {
    const current = readMatch(row, 'email', findUsers);
    const sites = readReferences(row, 'siteIds', findSites);
    const client = readReference(row, 'clientId', findClients);
    const input = parseRow(row, UserInputSchema, current ?? { role: 'guard' }, {
      ...row.cells,
      role: readChoice(row, 'role', findRoles, 'unknown_role'),
      siteIds: sites?.map(({ id }) => id),
      clientId: client?.id,
      language: readChoice(row, 'language', findLanguages, 'language_not_enabled'),
    });
    if (input === undefined) return undefined;
    if (input.role === 'client' && input.clientId === null) return rejectCell(row, 'clientId', 'client_required');
    rejectDuplicate(row, input.email);
    const next = { ...input, ...normaliseRights(input) };
    const siteNames = sites?.map(({ name }) => name) ?? [];
    const describeRecord = () => [next.name, next.email, t(`common.role.${next.role}`), ...siteNames, client?.name];
    return { row, current, next, changedFields: getChangedFields(current, next), describeRecord };
  });
  await rejectEmailsInUse(write, rowPlans);
  rejectLastAdminDemotion(rowPlans, storedUsers);
  return { rowPlans, storeRecords: () => storeUsers(write, rowPlans) };
}
