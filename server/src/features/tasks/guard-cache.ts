import { addDays } from '@patrol/domain/rules/time';
import type { Database } from '../../database/connection.ts';
import type { CacheScope } from '../guard-cache/cache-scope.ts';
import { selectAccessibleTasks } from './queries.ts';

/** The guard's open tasks, and those that got their result within the last day. */
export async function loadTaskSections(database: Database, { caller, now }: CacheScope) {
  if (!caller.modules.includes('tasks')) return { tasks: [] };
  const tasks = await selectAccessibleTasks(database, caller)
    .where((eb) => eb('completedAt', 'is', null).or('completedAt', '>', addDays(now, -1)))
    .orderBy('dueAt', (order) => order.asc().nullsLast())
    .orderBy('tasks.createdAt')
    .orderBy('tasks.id')
    .execute();
  return { tasks };
}
