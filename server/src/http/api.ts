import type { Module } from '@patrol/domain/schemas/organisation';
import type { Role } from '@patrol/domain/schemas/users';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyTypeProvider,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import * as v from 'valibot';
import { assertModuleEnabled, assertRole, authenticateCaller, type Caller } from '../access/caller.ts';
import type { ServerContext } from '../context.ts';
import { parseInput } from './api-error.ts';
import { API_HEADERS } from './security-headers.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. An API route without `roles` rejects everyone. */
    roles?: readonly Role[] | 'anonymous';
    module?: Module;
  }
  interface FastifyRequest {
    /** Set on every API route that is not anonymous. */
    caller: Caller;
  }
}

interface ValibotTypeProvider extends FastifyTypeProvider {
  validator: this['schema'] extends v.GenericSchema ? v.InferOutput<this['schema']> : unknown;
  serializer: this['schema'] extends v.GenericSchema ? v.InferInput<this['schema']> : unknown;
}

/** A Fastify instance whose route schemas are valibot schemas. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ValibotTypeProvider
>;

export function createApi(instance: FastifyInstance, context: ServerContext): Api {
  instance.setValidatorCompiler<v.GenericSchema>(({ schema }) => (input) => ({
    value: parseInput(schema, input ?? {}),
  }));
  // Parsing drops every column that the response schema does not name.
  instance.setSerializerCompiler<v.GenericSchema>(
    ({ schema }) =>
      (output) =>
        JSON.stringify(v.parse(schema, output)),
  );

  instance.decorateRequest('caller');
  instance.addHook('onRequest', async (request, reply) => {
    reply.headers(API_HEADERS);
    const { roles = [], module } = request.routeOptions.config;
    if (roles === 'anonymous') return;
    request.caller = await authenticateCaller(context, request.headers.authorization);
    assertRole(request.caller, roles);
    if (module !== undefined) assertModuleEnabled(request.caller, module);
  });
  return instance.withTypeProvider<ValibotTypeProvider>();
}

/** Gives the routes of this plugin every request body as a Buffer, whatever its Content-Type says. */
export function acceptBinaryBodies(api: Api): void {
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
}
