import type { DataSubject } from '@patrol/domain/schemas/privacy';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { Caller } from '../../access/caller.ts';
import { matchAny } from '../../database/conditions.ts';
import type { Tables } from '../../database/tables.ts';
import type { Write } from '../../database/write.ts';
import { insertAuditEntry } from '../audit/entries.ts';
import { listNames } from '../records/names.ts';
import { selectUnerasedUsers, selectVisits } from './data-subjects.ts';

type Row = { id: string } & Record<string, unknown>;

/** Credentials and checksums, which say nothing about the person. */
const OMITTED_FIELDS = new Set([
  'authId',
  'orgId',
  'passGrid',
  'payloadHash',
  'pdfHash',
  'pushId',
  'sessionId',
  'verificationCode',
]);

async function listRows(
  { transaction, orgId }: Write,
  table: keyof Tables,
  ...alternatives: Expression<SqlBool>[]
): Promise<Row[]> {
  const condition = sql.join(alternatives, sql` or `);
  return (
    await sql<Row>`select * from ${sql.table(table)} where org_id = ${orgId} and (${condition})`.execute(transaction)
  ).rows;
}

function matchParents(column: string, parents: { id: string }[]): Expression<SqlBool> {
  const ids = parents.map(({ id }) => id);
  return matchAny(column, ids);
}

function omitVisitorDetails(event: Row): Row {
  return { ...event, visitorName: undefined, text: event.type === 'visit' ? undefined : event.text };
}

async function collectUserRecords(write: Write, caller: Caller, userId: string): Promise<Record<string, Row[]>> {
  const matchUser = (column: string) => matchAny(column, [userId]);
  const shifts = await listRows(write, 'shifts', matchUser('guardId'));
  const isInOwnShift = matchParents('shiftId', shifts);
  const alerts = await listRows(write, 'alerts', isInOwnShift);
  const isAboutUser = sql<SqlBool>`entity = 'user' and entity_id = ${userId}`;
  const auditEntries = await listRows(write, 'auditEntries', matchUser('userId'), isAboutUser);
  const events = await listRows(write, 'events', matchUser('reporterId'));
  const rejections = await listRows(write, 'rejectedOperations', matchUser('userId'));
  return {
    profiles: await selectUnerasedUsers(write.transaction, caller).where('users.id', '=', userId).execute(),
    shifts,
    passes: await listRows(write, 'passes', isInOwnShift),
    // The file is handed to this person, so it leaves out what is about others: visitors, and edits of other records.
    events: events.map(omitVisitorDetails),
    rejectedOperations: rejections.map((rejection) => ({
      ...rejection,
      content: JSON.parse(String(rejection.content), (_key, value) =>
        value?.visitorName ? omitVisitorDetails(value) : value,
      ),
    })),
    auditEntries: auditEntries.map((entry) => (entry.entityId === userId ? entry : { ...entry, changes: undefined })),
    eventTimelineEntries: await listRows(write, 'eventTimelineEntries', matchUser('userId')),
    tasks: await listRows(write, 'tasks', matchUser('assigneeId')),
    messages: await listRows(write, 'messages', isInOwnShift, matchUser('senderId')),
    alerts,
    alertEntries: await listRows(write, 'alertEntries', matchParents('alertId', alerts), matchUser('userId')),
    sosSignals: await listRows(write, 'sosSignals', matchParents('alertId', alerts)),
    welfareChecks: await listRows(write, 'welfareChecks', isInOwnShift),
    instructionConfirmations: await listRows(write, 'instructionConfirmations', matchUser('guardId')),
    devices: await listRows(write, 'devices', matchUser('assignedTo')),
    accessChips: await listRows(write, 'accessChips', matchUser('holderId')),
    reportShares: await listRows(write, 'reportShares', matchUser('createdBy')),
  };
}

async function collectVisitorRecords(write: Write, caller: Caller, name: string): Promise<Record<string, Row[]>> {
  const visits = await selectVisits(write.transaction, caller, name).selectAll().orderBy('createdAt').execute();
  return {
    visits,
    eventTimelineEntries: await listRows(write, 'eventTimelineEntries', matchParents('eventId', visits)),
  };
}

function collectIds(rows: Row[], column: string): string[] {
  return rows.map((row) => row[column]).filter((id) => typeof id === 'string');
}

/** Returns every record about the person as JSON, and audits that it was exported. */
export async function exportPersonalData(
  write: Write,
  caller: Caller,
  { type, id, name }: DataSubject,
): Promise<Buffer> {
  const records = await (type === 'user'
    ? collectUserRecords(write, caller, id)
    : collectVisitorRecords(write, caller, name));
  const rows = Object.values(records).flat();
  const document = {
    name,
    exportedAt: write.now,
    ...records,
    // Without these names the file would not say where anything happened.
    sites: await listNames(write.transaction, caller, 'sites', collectIds(rows, 'siteId')),
    checkpoints: await listNames(write.transaction, caller, 'checkpoints', collectIds(rows, 'checkpointId')),
  };
  await insertAuditEntry(write, { action: 'export', entity: type === 'user' ? 'user' : 'event', entityId: id });
  return Buffer.from(JSON.stringify(document, (key, value) => (OMITTED_FIELDS.has(key) ? undefined : value), 2));
}
