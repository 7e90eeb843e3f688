import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Formatter } from '@patrol/domain/locales/format';
import type { Translate } from '@patrol/domain/locales/translate';
import { type Selectable, sql } from 'kysely';
import type { Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import type { Tables } from '../../database/tables.ts';
import type { Write } from '../../database/write.ts';
import { getChanges } from '../audit/entries.ts';
import type { ImportRow } from './cells.ts';

export interface ImportContext {
  write: Write;
  caller: Caller;
  t: Translate;
  formatter: Formatter;
}

/** What one valid row does: it creates `next`, or gives the stored record `current` those values. */
export interface RowPlan<Current, Next> {
  row: ImportRow;
  current: Current | undefined;
  next: Next;
  changedFields: string[];
  /** For the preview: the record's name, then its details as they were understood. */
  describeRecord(): (string | null | undefined)[];
}

/** Planning reads and validates, and puts the errors on the rows. Only `storeRecords` writes. */
export interface ImportPlan {
  rowPlans: RowPlan<unknown, unknown>[];
  storeRecords(): Promise<void>;
}

const ROWS_PER_EVENT_LOOP_TURN = 50;
const MIN_ANALYSED_ROW_COUNT = 500;

/** Plans the rows that `planRow` accepts, and lets other requests run in between. */
export async function planRows<Row, Plan>(rows: Row[], planRow: (row: Row) => Plan | undefined): Promise<Plan[]> {
  const plans: Plan[] = [];
  for (const [index, row] of rows.entries()) {
    if (index % ROWS_PER_EVENT_LOOP_TURN === 0) await yieldToEventLoop();
    const plan = planRow(row);
    if (plan !== undefined) plans.push(plan);
  }
  return plans;
}

export function getChangedFields(current: object | undefined, next: object): string[] {
  return current === undefined ? [] : Object.keys(getChanges(current, next));
}

export function selectCreations<Next>(plans: RowPlan<unknown, Next>[]): Next[] {
  return plans.filter(({ current }) => current === undefined).map(({ next }) => next);
}

export function selectUpdates<Current, Next>(plans: RowPlan<Current, Next>[]): { current: Current; values: Next }[] {
  return plans.flatMap(({ current, next, changedFields }) =>
    current === undefined || changedFields.length === 0 ? [] : { current, values: next },
  );
}

/** The lock keeps a record that a row refers to from being deleted before the commit. */
export async function loadRecords<Table extends 'checkpoints' | 'clients' | 'routes' | 'sites'>(
  { write, caller }: ImportContext,
  table: Table,
): Promise<Selectable<Tables[Table]>[]> {
  // Kysely cannot type a query on a generic table.
  const rows: unknown[] = await write.transaction
    .selectFrom(table as 'sites')
    .selectAll()
    .where(matchScope(caller, table))
    .where('deletedAt', 'is', null)
    .forKeyShare()
    .execute();
  return rows as Selectable<Tables[Table]>[];
}

/** Until autovacuum runs, PostgreSQL would plan for an organisation without rows, which makes a list take seconds. */
export async function refreshStatistics(
  write: Write,
  table: 'checkpoints' | 'shifts',
  newRowCount: number,
): Promise<void> {
  if (newRowCount < MIN_ANALYSED_ROW_COUNT) return;
  await sql`analyze (skip_locked) ${sql.table(table)}`.execute(write.transaction);
}
