import type { Page, ShiftRecordListQuery } from '@patrol/domain/schemas/lists';
import { IdSchema } from '@patrol/domain/schemas/primitives';
import type { RejectedOperation } from '@patrol/domain/schemas/sync';
import * as v from 'valibot';
import type { Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import type { ServerContext } from '../../context.ts';
import { matchFilters } from '../../database/conditions.ts';
import type { Database } from '../../database/connection.ts';
import { joinById } from '../../database/joins.ts';
import { fetchPage } from '../../database/pagination.ts';
import { hashText } from '../../hash.ts';
import type { ApiError } from '../../http/api-error.ts';
import { selectAccessibleShifts } from '../shifts/queries.ts';
import { truncateNesting } from './nesting.ts';
import { isOperationType, type OperationSource } from './operation.ts';

const TypedOperationSchema = v.object({ type: v.custom<string>(isOperationType) });
const ShiftOperationSchema = v.object({ payload: v.object({ shiftId: IdSchema }) });

/** Keeps a copy for the shift's supervisors, or for the admins if it names no shift of the sender. */
export async function storeRejectedOperation(
  { database, changeBus }: ServerContext,
  { caller, serverTime }: OperationSource,
  input: unknown,
  { body }: ApiError,
): Promise<void> {
  const shift = v.is(ShiftOperationSchema, input)
    ? await selectAccessibleShifts(database, caller)
        .select(['id', 'siteId'])
        .where('id', '=', input.payload.shiftId)
        .executeTakeFirst()
    : undefined;
  const content = JSON.stringify(truncateNesting(input));
  // The id is derived from the content, so a retry stores no second copy.
  const id = hashText(`${caller.userId} ${content}`);
  await database
    .insertInto('rejectedOperations')
    .values({
      orgId: caller.orgId,
      id,
      userId: caller.userId,
      shiftId: shift?.id,
      siteId: shift?.siteId,
      type: v.is(TypedOperationSchema, input) ? input.type : null,
      content,
      code: Object.values(body.fields ?? {})[0] ?? body.code,
      message: body.message,
      receivedAt: serverTime,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  changeBus.publishChange({
    orgId: caller.orgId,
    topic: 'rejected-operations',
    id,
    siteId: shift?.siteId ?? null,
    guardId: null,
  });
}

export function listRejectedOperations(
  database: Database,
  caller: Caller,
  query: ShiftRecordListQuery,
): Promise<Page<RejectedOperation>> {
  const operations = database
    .selectFrom('rejectedOperations')
    .innerJoin('users', (join) => join.on(joinById('users', 'rejectedOperations.userId')))
    .selectAll('rejectedOperations')
    .select('users.name as userName')
    .where(matchScope(caller, 'rejectedOperations'))
    .where(matchFilters({ siteId: query.siteId, shiftId: query.shiftId }));
  return fetchPage(operations, query, { table: 'rejectedOperations', field: 'receivedAt', direction: 'desc' });
}
