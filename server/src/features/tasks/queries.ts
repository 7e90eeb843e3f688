import type { Page } from '@patrol/domain/schemas/lists';
import type { Task, TaskListQuery } from '@patrol/domain/schemas/tasks';
import type { Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import { matchFilters } from '../../database/conditions.ts';
import type { Database } from '../../database/connection.ts';
import { joinById } from '../../database/joins.ts';
import { matchTextOrReferredName } from '../../database/name-search.ts';
import { fetchPage } from '../../database/pagination.ts';
import type { Write } from '../../database/write.ts';
import { createNotFoundError } from '../../http/api-error.ts';

export function selectAccessibleTasks(database: Database, caller: Caller) {
  return database
    .selectFrom('tasks')
    .innerJoin('sites', (join) => join.on(joinById('sites', 'tasks.siteId')))
    .innerJoin('users', (join) => join.on(joinById('users', 'tasks.assigneeId')))
    .selectAll('tasks')
    .select(['sites.name as siteName', 'sites.timezone', 'users.name as assigneeName'])
    .where(matchScope(caller, 'tasks'))
    .where('tasks.deletedAt', 'is', null);
}

export async function listTasks(database: Database, caller: Caller, query: TaskListQuery): Promise<Page<Task>> {
  const { siteId, shiftId, assigneeId, status } = query;
  const tasks = selectAccessibleTasks(database, caller)
    .where(matchFilters({ siteId, shiftId, assigneeId, status }))
    .where(await matchTextOrReferredName(database, caller.orgId, query.search, ['title'], { assigneeId: 'users' }));
  return fetchPage(tasks, query, { table: 'tasks', field: 'createdAt', direction: 'desc' });
}

export async function getAccessibleTask(database: Database, caller: Caller, id: string): Promise<Task> {
  const task = await selectAccessibleTasks(database, caller).where('tasks.id', '=', id).executeTakeFirst();
  if (task === undefined) throw createNotFoundError('task', id);
  return task;
}

export function publishTaskChange(
  write: Write,
  { id, siteId, assigneeId }: Pick<Task, 'id' | 'siteId' | 'assigneeId'>,
): void {
  write.publishChange({ topic: 'tasks', id, siteId, guardId: assigneeId });
}
