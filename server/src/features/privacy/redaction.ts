import { AUDIT_ENTITIES } from '@patrol/domain/schemas/audit';
import { type Expression, sql, type SqlBool } from 'kysely';
import { matchAny } from '../../database/conditions.ts';
import type { Tables } from '../../database/tables.ts';
import type { Write } from '../../database/write.ts';

/** The columns in which someone may have typed another person's name or contact data. */
const FREE_TEXT_COLUMNS: { [Table in keyof Tables]?: (keyof Tables[Table] & string)[] } = {
  alertEntries: ['note'],
  assets: ['name', 'condition'],
  clients: ['contactNote'],
  devices: ['label'],
  events: ['text'],
  eventTimelineEntries: ['note'],
  messages: ['body'],
  passes: ['reason'],
  shifts: ['lateStartReason', 'cancelReason', 'correctionReason', 'handoverNote'],
  sites: ['instructions'],
  tasks: ['title', 'detail', 'note'],
};

/** It needs no translation, and is never longer than what it replaces, so no text outgrows its limit. */
const REPLACEMENT = '[…]';

/** Finds any of `terms` as whole words, whatever their case and spacing, also with the s of a German genitive. */
function createTermPattern(terms: string[]): RegExp {
  const alternatives = terms
    .toSorted((first, second) => second.length - first.length)
    .map((term) => term.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&').replace(/\s+/g, '\\s*'));
  return new RegExp(`(?<![\\p{L}\\p{N}])(${alternatives.join('|')})s?(?![\\p{L}\\p{N}])`, 'giu');
}

export function redactText(text: string, terms: string[]): string {
  return terms.length === 0 ? text : text.replace(createTermPattern(terms), REPLACEMENT);
}

interface Redaction {
  table: string;
  column: string;
  condition?: Expression<SqlBool>;
  redactValue(text: string): string;
}

async function redactColumn(
  write: Write,
  terms: string[],
  { table, column, condition, redactValue }: Redaction,
): Promise<void> {
  // These patterns match too much, also in JSON with its escapes. redactValue makes the exact decision.
  const likePatterns = terms.map((term) => `%${term.replace(/[^\p{L}\p{N}]+/gu, '%')}%`);
  // The tables' keys differ, and ctid addresses a locked row in any of them.
  const { rows } = await sql<{ ctid: string; value: string }>`
    select ctid, ${sql.ref(column)}::text as value from ${sql.table(table)}
    where org_id = ${write.orgId} and ${condition ?? sql.lit(true)} and ${sql.ref(column)}::text ilike any(${likePatterns})
    for no key update`.execute(write.transaction);
  for (const { ctid, value } of rows) {
    await sql`update ${sql.table(table)} set ${sql.ref(column)} = ${redactValue(value)} where ctid = ${ctid}`.execute(
      write.transaction,
    );
  }
}

/** Replaces `terms` in all free text of the organisation, the audit log and the copies of rejected operations included. */
export async function redactTerms(write: Write, terms: string[]): Promise<void> {
  if (terms.length === 0) return;
  const redactValue = (text: string) => redactText(text, terms);
  const redactJson = (json: string) =>
    JSON.stringify(JSON.parse(json), (_key, value) => (typeof value === 'string' ? redactValue(value) : value));

  for (const [table, columns] of Object.entries(FREE_TEXT_COLUMNS)) {
    for (const column of columns) await redactColumn(write, terms, { table, column, redactValue });
  }
  await redactColumn(write, terms, { table: 'rejectedOperations', column: 'content', redactValue: redactJson });
  // Naming the other entities lets the index skip the entries of passes, which have no changes.
  const condition = matchAny(
    'entity',
    AUDIT_ENTITIES.filter((entity) => entity !== 'pass'),
  );
  await redactColumn(write, terms, { table: 'auditEntries', column: 'changes', condition, redactValue: redactJson });
}

/** A single word such as "Mark" or "Police" also occurs in texts that are not about the person. */
export function isFullName(name: string): boolean {
  return /\p{L}\S*\s+\S*\p{L}/u.test(name);
}
