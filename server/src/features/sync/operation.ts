import type { SyncTimes } from '@patrol/domain/rules/pass-flags';
import { IdSchema } from '@patrol/domain/schemas/primitives';
import { type Operation, type OperationType, PAYLOAD_SCHEMAS } from '@patrol/domain/schemas/sync';
import pg from 'pg';
import * as v from 'valibot';
import type { Caller } from '../../access/caller.ts';
import { hashText } from '../../hash.ts';
import { ApiError, parseInput } from '../../http/api-error.ts';
import { truncateNesting } from './nesting.ts';

/** Who sent an operation, and when. */
export interface OperationSource extends SyncTimes {
  caller: Caller;
}

export type ReceivedOperation<Type extends OperationType = OperationType> = Operation<Type> & { payloadHash: string };

/**
 * The SQLSTATE codes that the same input causes every time: an invalid value, a violated constraint or an exceeded
 * size limit. A unique violation (23505) is left out, because it results from a race and the retry succeeds.
 */
const PERMANENT_ERROR_CODE = /^(22|23(?!505)|54)/;

const EnvelopeSchema = v.object({
  id: IdSchema,
  type: v.pipe(v.string(), v.maxLength(64)),
  payload: v.looseObject({}),
});

export function isOperationType(type: unknown): type is OperationType {
  return typeof type === 'string' && Object.hasOwn(PAYLOAD_SCHEMAS, type);
}

/**
 * The hash is taken before validation, so that a later release with other defaults recognises a replay.
 * It ignores key order, and the `id` that the per-entity endpoints carry inside the payload.
 */
function hashPayload(userId: string, type: string, payload: Record<string, unknown>): string {
  const keys = Object.keys(payload).filter((key) => key !== 'id');
  const entries = keys.sort().map((key) => [key, truncateNesting(payload[key])]);
  return hashText(`${userId} ${type} ${JSON.stringify(entries)}`);
}

export function parseOperation(caller: Caller, input: unknown): ReceivedOperation {
  const { id, type, payload } = parseInput(EnvelopeSchema, input);
  if (!isOperationType(type)) {
    throw new ApiError('unknown_operation', `operation type ${JSON.stringify(type)} is unknown`);
  }
  const payloadHash = hashPayload(caller.userId, type, payload);
  return { id, type, payloadHash, payload: parseInput(PAYLOAD_SCHEMAS[type], payload) } as ReceivedOperation;
}

/** The answer to an operation whose id is already stored. */
export function createReplayError({ id, payloadHash }: ReceivedOperation, storedHash: string): ApiError {
  return payloadHash === storedHash
    ? new ApiError('already_synced', `operation ${id} is already stored`)
    : new ApiError('id_conflict', `id ${id} is already stored with other content`);
}

/** For a catch clause: a rejection becomes a value, and any other error fails the whole request. */
export function toRejection(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  // As a server failure it would be retried for ever, and block every later operation in the phone's outbox.
  if (error instanceof pg.DatabaseError && PERMANENT_ERROR_CODE.test(error.code ?? '')) {
    return new ApiError('validation_failed', error.message);
  }
  throw error;
}
