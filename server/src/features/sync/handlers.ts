import type { Operation, OperationType } from '@patrol/domain/schemas/sync';
import type { Write } from '../../database/write.ts';
import { EVENT_OPERATION_HANDLERS } from '../events/operations.ts';
import { MESSAGE_OPERATION_HANDLERS } from '../messages/operations.ts';
import { SAFETY_OPERATION_HANDLERS } from '../safety/operations.ts';
import { SHIFT_OPERATION_HANDLERS } from '../shifts/operations.ts';
import { TASK_OPERATION_HANDLERS } from '../tasks/operations.ts';
import type { OperationSource } from './operation.ts';

/** Passes are written set-wise, in passes/ingest.ts. Every other operation has a transaction of its own. */
export type SingleOperationType = Exclude<OperationType, 'createPass'>;

/** A handler runs at most once per operation id. It rejects an operation by throwing an ApiError. */
type OperationHandlers = {
  [Type in SingleOperationType]: (write: Write, source: OperationSource, operation: Operation<Type>) => Promise<void>;
};

const OPERATION_HANDLERS: OperationHandlers = {
  ...SHIFT_OPERATION_HANDLERS,
  ...EVENT_OPERATION_HANDLERS,
  ...TASK_OPERATION_HANDLERS,
  ...MESSAGE_OPERATION_HANDLERS,
  ...SAFETY_OPERATION_HANDLERS,
};

export function handleOperation<Type extends SingleOperationType>(
  write: Write,
  source: OperationSource,
  operation: Operation<Type>,
): Promise<void> {
  return OPERATION_HANDLERS[operation.type](write, source, operation);
}
