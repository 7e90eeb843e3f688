import { isDeepStrictEqual } from 'node:util';
import { DEFAULT_LANGUAGE } from '@patrol/domain/locales/catalogues';
import type { DataSubject } from '@patrol/domain/schemas/privacy';
import type { User } from '@patrol/domain/schemas/users';
import { sql } from 'kysely';
import type { Caller } from '../../access/caller.ts';
import type { MediaStorage } from '../../adapters/media-storage.ts';
import { matchSearch } from '../../database/conditions.ts';
import type { Write } from '../../database/write.ts';
import { ApiError } from '../../http/api-error.ts';
import { getTranslator } from '../../translator.ts';
import { insertAuditEntry } from '../audit/entries.ts';
import { publishEventChange } from '../events/queries.ts';
import { lockOrganisation } from '../organisation/queries.ts';
import { updateRecord } from '../records/queries.ts';
import { publishSiteChange } from '../sites/queries.ts';
import { replaceAccount } from '../users/accounts.ts';
import { selectUsers } from '../users/queries.ts';
import { selectUnerasedUsers, selectVisits, toUserSubject } from './data-subjects.ts';
import { isFullName, redactTerms, redactText } from './redaction.ts';
import { removeRejectedVisitorNames, removeVisitorNames } from './removal.ts';

const IDENTITY_FIELDS = ['name', 'email', 'phone'] as const;

// A shorter number is an extension or an emergency number, and occurs in texts that are not about the person.
const MIN_PERSONAL_PHONE_LENGTH = 7;

/** The user's present and former names, emails and phone numbers, except those that a colleague has too. */
async function listIdentifiers({ transaction, orgId }: Write, user: User): Promise<string[]> {
  const entries = await transaction
    .selectFrom('auditEntries')
    .select('changes')
    .where('orgId', '=', orgId)
    .where('entity', '=', 'user')
    .where('entityId', '=', user.id)
    .execute();
  const colleagues = await selectUsers(transaction)
    .where('orgId', '=', orgId)
    .where('authId', '!=', user.authId)
    .execute();

  function listValues(field: (typeof IDENTITY_FIELDS)[number]): string[] {
    const values = [user[field], ...entries.map(({ changes }) => changes?.[field]?.from)];
    return values
      .filter((value) => typeof value === 'string')
      .filter((value) => !colleagues.some((colleague) => colleague[field] === value));
  }

  const phones = listValues('phone').filter((phone) => phone.replace(/\D/g, '').length >= MIN_PERSONAL_PHONE_LENGTH);
  return [...listValues('name').filter(isFullName), ...listValues('email'), ...phones];
}

/** Removes the contacts that are the person, and redacts the names of those that only mention them. */
async function eraseSiteContacts(write: Write, identifiers: string[]): Promise<void> {
  const { transaction, orgId } = write;
  const normaliseText = (text: string) => text.replace(/\s/g, '').toLowerCase();
  const isIdentifier = (text: string | null) =>
    text !== null && identifiers.map(normaliseText).includes(normaliseText(text));
  for (const site of await transaction.selectFrom('sites').selectAll().where('orgId', '=', orgId).execute()) {
    const contacts = site.contacts
      .filter(({ name, phone }) => !isIdentifier(name) && !isIdentifier(phone))
      .map((contact) => ({ ...contact, name: redactText(contact.name, identifiers) }));
    const emergencyPhone = isIdentifier(site.emergencyPhone) ? null : site.emergencyPhone;
    if (isDeepStrictEqual(contacts, site.contacts) && emergencyPhone === site.emergencyPhone) continue;
    await updateRecord(write, 'sites', site, { version: site.version, contacts, emergencyPhone });
    await publishSiteChange(write, site.id);
  }
}

/** Numbered, so that a report by guard still tells two erased people apart. */
async function generatePseudonym(write: Write): Promise<string> {
  const { languages } = await lockOrganisation(write);
  const { erasedCount } = await write.transaction
    .selectFrom('users')
    .select((eb) => eb.fn.count<number>('erasedAt').as('erasedCount'))
    .where('orgId', '=', write.orgId)
    .executeTakeFirstOrThrow();
  return getTranslator(languages[0] ?? DEFAULT_LANGUAGE)('privacy.erasedUser', { number: erasedCount + 1 });
}

async function eraseProfile(write: Write, user: User): Promise<void> {
  const { transaction, orgId, now } = write;
  const identifiers = await listIdentifiers(write, user);
  // This audits the contacts that it removes, so it comes before the redaction of the audit log.
  await eraseSiteContacts(write, identifiers);
  await redactTerms(write, identifiers);
  await transaction
    .updateTable('auditEntries')
    .set({ changes: sql`changes - ${IDENTITY_FIELDS}::text[]` })
    .where('orgId', '=', orgId)
    .where('entity', '=', 'user')
    .where('entityId', '=', user.id)
    .execute();
  await transaction
    .updateTable('devices')
    .set({ assignedTo: null, pushId: null, sessionId: null })
    .where('orgId', '=', orgId)
    .where('assignedTo', '=', user.id)
    .execute();
  await transaction
    .updateTable('users')
    .set({ name: await generatePseudonym(write), phone: null, lastContactAt: null, deletedAt: now, erasedAt: now })
    .where('orgId', '=', orgId)
    .where('id', '=', user.id)
    .execute();
  // The account may belong to a profile in another organisation by now, so it is replaced instead of edited.
  await replaceAccount(write, user, `${user.id}@erased.invalid`);
  await insertAuditEntry(write, { action: 'erase', entity: 'user', entityId: user.id });
}

/** Someone who was deleted and invited again has several profiles with one email. */
async function eraseUser(write: Write, caller: Caller, { id, email }: DataSubject): Promise<void> {
  await lockOrganisation(write);
  const profiles = await selectUnerasedUsers(write.transaction, caller).where('email', '=', email).execute();
  if (!profiles.every((profile) => toUserSubject(profile).isErasable)) {
    throw new ApiError('user_still_active', `user ${id} has an active profile; deactivate it first`);
  }
  for (const profile of profiles) await eraseProfile(write, profile);
}

async function eraseVisitor(
  write: Write,
  caller: Caller,
  mediaStorage: MediaStorage,
  { id, name }: DataSubject,
): Promise<void> {
  const visits = await selectVisits(write.transaction, caller, name).selectAll().execute();
  const rejections = await write.transaction
    .selectFrom('rejectedOperations')
    .select(['id', 'content'])
    .where('orgId', '=', write.orgId)
    .where(matchSearch(`"visitorName":${JSON.stringify(name)}`, ['content']))
    .execute();
  await removeRejectedVisitorNames(write, rejections);
  await redactTerms(write, [name].filter(isFullName));
  await insertAuditEntry(write, { action: 'erase', entity: 'event', entityId: id });
  await removeVisitorNames(write, mediaStorage, visits);
  for (const visit of visits) publishEventChange(write, visit);
}

export function eraseDataSubject(
  write: Write,
  caller: Caller,
  mediaStorage: MediaStorage,
  subject: DataSubject,
): Promise<void> {
  return subject.type === 'user'
    ? eraseUser(write, caller, subject)
    : eraseVisitor(write, caller, mediaStorage, subject);
}
