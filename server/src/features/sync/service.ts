import type { OperationResult, OperationType } from '@patrol/domain/schemas/sync';
import * as v from 'valibot';
import type { Caller } from '../../access/caller.ts';
import type { ServerContext } from '../../context.ts';
import { runWrite, type Write } from '../../database/write.ts';
import { ApiError } from '../../http/api-error.ts';
import { resolveShiftAlerts } from '../alerts/resolution.ts';
import { ingestPasses } from '../passes/ingest.ts';
import { handleOperation, type SingleOperationType } from './handlers.ts';
import {
  createReplayError,
  type OperationSource,
  parseOperation,
  type ReceivedOperation,
  toRejection,
} from './operation.ts';
import { storeRejectedOperation } from './rejections.ts';

/** The unit of one transaction: consecutive passes of one shift, or one other operation. */
type Step =
  | { type: 'passes'; shiftId: string; operations: ReceivedOperation<'createPass'>[] }
  | { type: 'single'; operation: ReceivedOperation<SingleOperationType> }
  | { type: 'invalid'; error: ApiError };

const OperationIdSchema = v.fallback(v.object({ id: v.string() }), { id: '' });

function planSteps(caller: Caller, inputs: unknown[]): Step[] {
  const steps: Step[] = [];
  for (const input of inputs) {
    try {
      const operation = parseOperation(caller, input);
      const lastStep = steps.at(-1);
      if (operation.type !== 'createPass') steps.push({ type: 'single', operation });
      else if (lastStep?.type === 'passes' && lastStep.shiftId === operation.payload.shiftId) {
        lastStep.operations.push(operation);
      } else steps.push({ type: 'passes', shiftId: operation.payload.shiftId, operations: [operation] });
    } catch (error) {
      steps.push({ type: 'invalid', error: toRejection(error) });
    }
  }
  return steps;
}

/** A concurrent duplicate waits at the primary key until this transaction ends, and then finds the receipt. */
async function insertReceipt({ transaction, orgId }: Write, operation: ReceivedOperation): Promise<void> {
  const { id, payloadHash } = operation;
  const inserted = await transaction
    .insertInto('operationReceipts')
    .values({ orgId, id, payloadHash })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  const stored = await transaction
    .selectFrom(inserted === undefined ? 'operationReceipts' : 'passes')
    .select('payloadHash')
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (stored !== undefined) throw createReplayError(operation, stored.payloadHash);
}

async function applySingleOperation(
  context: ServerContext,
  source: OperationSource,
  operation: ReceivedOperation<SingleOperationType>,
): Promise<null> {
  await runWrite(context, source.caller, async (write) => {
    await insertReceipt(write, operation);
    await handleOperation<SingleOperationType>(write, source, operation);
    const { payload } = operation;
    if ('shiftId' in payload && payload.shiftId) await resolveShiftAlerts(write, payload.shiftId);
  });
  return null;
}

async function applyPasses(
  context: ServerContext,
  source: OperationSource,
  shiftId: string,
  operations: ReceivedOperation<'createPass'>[],
): Promise<(ApiError | null)[]> {
  const result = await ingestPasses(context, source, shiftId, operations).catch(toRejection);
  if (Array.isArray(result)) return result;
  if (operations.length === 1) return [result];

  // The passes share one statement, so only a separate attempt for each shows which one PostgreSQL rejects.
  const rejections: (ApiError | null)[] = [];
  for (const operation of operations) rejections.push(...(await applyPasses(context, source, shiftId, [operation])));
  return rejections;
}

/** Returns one entry per input, in order: null if the operation was stored, or else the reason why not. */
async function applyOperations(
  context: ServerContext,
  source: OperationSource,
  inputs: unknown[],
): Promise<(ApiError | null)[]> {
  const rejections: (ApiError | null)[] = [];
  for (const step of planSteps(source.caller, inputs)) {
    switch (step.type) {
      case 'passes':
        rejections.push(...(await applyPasses(context, source, step.shiftId, step.operations)));
        break;
      case 'single':
        rejections.push(await applySingleOperation(context, source, step.operation).catch(toRejection));
        break;
      case 'invalid':
        rejections.push(step.error);
    }
  }
  return rejections;
}

export async function syncOperations(
  context: ServerContext,
  source: OperationSource,
  inputs: unknown[],
): Promise<OperationResult[]> {
  const results: OperationResult[] = [];
  for (const [index, rejection] of (await applyOperations(context, source, inputs)).entries()) {
    const { id } = v.parse(OperationIdSchema, inputs[index]);
    results.push(rejection === null ? { id, status: 201 } : { id, status: rejection.status, ...rejection.body });
    if (rejection !== null && rejection.body.code !== 'already_synced') {
      await storeRejectedOperation(context, source, inputs[index], rejection);
    }
  }
  return results;
}

/** Applies the body of a per-entity endpoint, a payload with its `id`, and returns that id. */
export async function submitOperation(
  context: ServerContext,
  caller: Caller,
  type: OperationType,
  body: unknown,
): Promise<string> {
  const { id } = v.parse(OperationIdSchema, body);
  const serverTime = context.getNow();
  const [rejection] = await applyOperations(context, { caller, serverTime, deviceSentAt: serverTime }, [
    { id, type, payload: body },
  ]);
  if (rejection) throw rejection;
  return id;
}
