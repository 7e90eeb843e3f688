import * as v from 'valibot';
import type { ServerContext } from '../context.ts';
import type { Api } from './api.ts';

export function registerHealthRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/health',
    {
      config: { roles: 'anonymous' },
      schema: { summary: 'Check that the database answers', response: { 200: v.object({ status: v.string() }) } },
    },
    async () => {
      await context.pool.query('select 1');
      return { status: 'ok' };
    },
  );
}
