import type { Operation } from '../schemas/sync.ts';
import type { Task } from '../schemas/tasks.ts';
import type { Instant } from './time.ts';

export type TaskResultOperation = Operation<'completeTask' | 'declineTask'>;

type TaskResult = Pick<Task, 'status' | 'note' | 'photoKey' | 'completedAt' | 'lat' | 'lng'>;

export function getTaskResult({ type, payload }: TaskResultOperation): TaskResult {
  const action = { completedAt: payload.occurredAt, lat: payload.lat, lng: payload.lng };
  return type === 'completeTask'
    ? { ...action, status: 'done', note: payload.note || null, photoKey: payload.photoKey }
    : { ...action, status: 'declined', note: payload.reason, photoKey: null };
}

export function isTaskOverdue({ status, dueAt }: Pick<Task, 'status' | 'dueAt'>, now: Instant): boolean {
  return status === 'assigned' && dueAt !== null && now > dueAt;
}
