import { createPageSchema } from '@patrol/domain/schemas/lists';
import { IdParamsSchema } from '@patrol/domain/schemas/primitives';
import { TaskInputSchema, TaskListQuerySchema, TaskPatchSchema, TaskSchema } from '@patrol/domain/schemas/tasks';
import { CONTROL_ROLES, STAFF_ROLES } from '@patrol/domain/schemas/users';
import type { ServerContext } from '../../context.ts';
import { runWrite } from '../../database/write.ts';
import type { Api } from '../../http/api.ts';
import { getAccessibleTask, listTasks } from './queries.ts';
import { createTask, deleteTask, updateTask } from './service.ts';

export function registerTaskRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/tasks',
    {
      config: { roles: STAFF_ROLES, module: 'tasks' },
      schema: {
        summary: 'List tasks, newest first',
        querystring: TaskListQuerySchema,
        response: { 200: createPageSchema(TaskSchema) },
      },
    },
    ({ caller, query }) => listTasks(context.database, caller, query),
  );

  api.get(
    '/tasks/:id',
    {
      config: { roles: STAFF_ROLES, module: 'tasks' },
      schema: { summary: 'Get a task', params: IdParamsSchema, response: { 200: TaskSchema } },
    },
    ({ caller, params }) => getAccessibleTask(context.database, caller, params.id),
  );

  api.post(
    '/tasks',
    {
      config: { roles: CONTROL_ROLES, module: 'tasks' },
      schema: { summary: 'Assign a task to a guard', body: TaskInputSchema, response: { 201: TaskSchema } },
    },
    ({ caller, body }, reply) => {
      reply.code(201);
      return runWrite(context, caller, (write) => createTask(write, caller, body));
    },
  );

  api.patch(
    '/tasks/:id',
    {
      config: { roles: CONTROL_ROLES, module: 'tasks' },
      schema: {
        summary: 'Edit the title, the detail or the due time of a task without a result',
        params: IdParamsSchema,
        body: TaskPatchSchema,
        response: { 200: TaskSchema },
      },
    },
    ({ caller, params, body }) => runWrite(context, caller, (write) => updateTask(write, caller, params.id, body)),
  );

  api.delete(
    '/tasks/:id',
    {
      config: { roles: CONTROL_ROLES, module: 'tasks' },
      schema: { summary: 'Delete a task without a result', params: IdParamsSchema },
    },
    async ({ caller, params }, reply) => {
      await runWrite(context, caller, (write) => deleteTask(write, caller, params.id));
      return reply.code(204).send();
    },
  );
}
