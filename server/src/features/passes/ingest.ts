import { setTimeout as sleep } from 'node:timers/promises';
import { inspectPass } from '@patrol/domain/rules/pass-flags';
import { addPassesToProgress, evaluatePasses } from '@patrol/domain/rules/progress';
import type { ServerContext } from '../../context.ts';
import { runWrite } from '../../database/write.ts';
import { ApiError, createFieldError, createNotFoundError } from '../../http/api-error.ts';
import { resolveShiftAlerts } from '../alerts/resolution.ts';
import { addActivity, type LastActivity } from '../shifts/state.ts';
import { createReplayError, type OperationSource, type ReceivedOperation } from '../sync/operation.ts';
import { type IngestState, insertPasses, type NewPass, selectIngestState } from './ingest-queries.ts';

type PassOperation = ReceivedOperation<'createPass'>;
type InspectedPass = Omit<NewPass, 'roundIndex' | 'state'>;

const MIN_RETRY_DELAY_MS = 2;
const MAX_RETRY_DELAY_MS = 50;

function inspectOperation(
  shift: IngestState,
  source: OperationSource,
  operation: PassOperation,
): InspectedPass | ApiError {
  const { id, payload, payloadHash } = operation;
  const geofence = shift.geofences.find((checkpoint) => checkpoint.id === payload.checkpointId);
  if (geofence === undefined || !shift.routePlan?.checkpointIds.includes(geofence.id)) {
    return new ApiError(
      'checkpoint_not_on_route',
      `checkpointId ${payload.checkpointId} is not on the route of shift ${shift.id}`,
    );
  }
  if (payload.method === 'manual') {
    if (!shift.allowManualPass) {
      return new ApiError('manual_pass_not_allowed', `site ${shift.siteId} has allowManualPass false`);
    }
    if (!payload.reason) return createFieldError('reason', 'reason_required');
  }
  return { id, payloadHash, toleranceM: geofence.toleranceM, ...payload, ...inspectPass(payload, geofence, source) };
}

function inspectOperations(shift: IngestState, source: OperationSource, operations: PassOperation[]) {
  const hashesById = new Map(shift.storedHashes);
  const acceptedPasses: InspectedPass[] = [];
  const rejections = operations.map((operation) => {
    const storedHash = hashesById.get(operation.id);
    if (storedHash !== undefined) return createReplayError(operation, storedHash);
    const result = inspectOperation(shift, source, operation);
    if (result instanceof ApiError) return result;
    // One batch can hold the same operation twice.
    hashesById.set(operation.id, operation.payloadHash);
    acceptedPasses.push(result);
    return null;
  });
  return { rejections, passes: evaluatePasses(shift, acceptedPasses) };
}

/**
 * Stores passes of one shift in two statements: a read, and an atomic write that applies only if the shift
 * is unchanged since that read. Returns null for each stored operation, and the reason for each other one.
 */
export async function ingestPasses(
  context: ServerContext,
  source: OperationSource,
  shiftId: string,
  operations: PassOperation[],
  retryDelayMs = MIN_RETRY_DELAY_MS,
): Promise<(ApiError | null)[]> {
  const { caller, serverTime } = source;
  const shift = await selectIngestState(context.runBatched, caller, shiftId, operations);
  if (shift === undefined) return operations.map(() => createNotFoundError('shift', shiftId));

  const { rejections, passes } = inspectOperations(shift, source, operations);
  if (passes.length === 0) return rejections;

  let activity: LastActivity = shift;
  for (const { scannedAt, lat, lng } of passes) {
    activity = addActivity(activity, { occurredAt: scannedAt, lat, lng }, serverTime);
  }
  const progress = addPassesToProgress(shift, shift, passes);
  const isStored = await insertPasses(context.runBatched, source, shift, { ...activity, ...progress }, passes);
  if (!isStored) {
    // Another write to the shift came first, possibly a duplicate of this request.
    await sleep(retryDelayMs);
    return ingestPasses(context, source, shiftId, operations, Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS));
  }

  context.changeBus.publishChange({
    orgId: caller.orgId,
    topic: 'passes',
    id: shiftId,
    siteId: shift.siteId,
    guardId: null,
  });
  if (shift.hasUnresolvedAlert) {
    // The passes are committed, so a failure here must not reject them. The monitoring job resolves the alert then.
    await runWrite(context, caller, (write) => resolveShiftAlerts(write, shiftId)).catch((error: unknown) =>
      context.logger.error(error, `resolving the alerts of shift ${shiftId} failed`),
    );
  }
  return rejections;
}
