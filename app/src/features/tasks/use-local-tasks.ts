import { getTaskResult } from '@patrol/domain/rules/tasks';
import type { Task } from '@patrol/domain/schemas/tasks';
import { defineTable } from '../../store/local-store.ts';
import { isUnsent } from '../../sync/outbox.ts';
import { useCacheSection, useLocalRows, useOperations } from '../outbox/use-guard-client.ts';

export interface TaskDraft {
  /** A copy, so that the guard's note and photo outlive control's deletion of the task. */
  task: Task;
  note: string;
  photoIds: string[];
}

export type LocalTask = Task & { isResultUnsent: boolean; isDeleted: boolean };

/** Keyed by task id. */
export const taskDraftTable = defineTable<TaskDraft>('taskDrafts');

/** The cached tasks, soonest due first, with the results in the outbox applied. */
export function useLocalTasks(): LocalTask[] {
  const cachedTasks = useCacheSection('tasks');
  const results = [...useOperations('completeTask'), ...useOperations('declineTask')];
  const deletedTasks = useLocalRows(taskDraftTable)
    .map(({ task }) => task)
    .filter((task) => !cachedTasks.some(({ id }) => id === task.id));
  return [...cachedTasks, ...deletedTasks].map((task) => {
    const result = results.find(({ payload }) => payload.taskId === task.id);
    return {
      ...task,
      ...(result && getTaskResult(result)),
      isResultUnsent: result !== undefined && isUnsent(result),
      isDeleted: deletedTasks.includes(task),
    };
  });
}
