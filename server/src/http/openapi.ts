import { fastifySwagger, type SwaggerTransform } from '@fastify/swagger';
import { ErrorBodySchema } from '@patrol/domain/schemas/errors';
import { PAYLOAD_SCHEMAS } from '@patrol/domain/schemas/sync';
import { type ConversionConfig, toJsonSchema } from '@valibot/to-json-schema';
import type { FastifyInstance } from 'fastify';
import type { GenericSchema } from 'valibot';

const CONVERSION_CONFIG: ConversionConfig = {
  typeMode: 'input',
  // JSON Schema cannot express custom checks, so the document leaves them out.
  errorMode: 'ignore',
  overrideAction: ({ valibotAction, jsonSchema }) =>
    valibotAction.type === 'max_code_points' && 'requirement' in valibotAction
      ? { ...jsonSchema, maxLength: Number(valibotAction.requirement) }
      : undefined,
};

function convertSchema(schema: unknown): object {
  const { $schema, ...jsonSchema } = toJsonSchema(schema as GenericSchema, CONVERSION_CONFIG);
  return jsonSchema;
}

function convertSchemas(schemas: object): Record<string, object> {
  return Object.fromEntries(
    Object.entries(schemas).flatMap(([name, schema]) => (schema ? [[name, convertSchema(schema)]] : [])),
  );
}

const describeRoute: SwaggerTransform = ({ schema, url, route }) => {
  const roles = route.config?.roles;
  if (roles === undefined) return { url, schema: { hide: true } };
  const { summary, params, querystring, body, response } = schema;
  return {
    url,
    schema: {
      summary,
      tags: url.split('/').slice(2, 3),
      ...(roles === 'anonymous' ? { security: [] } : { description: `Roles: ${roles.join(', ')}.` }),
      ...convertSchemas({ params, querystring, body }),
      response: {
        ...(response === undefined && { '2XX': { description: 'A file, a stream or no content', type: 'null' } }),
        ...convertSchemas({ ...(response as object), '4XX': ErrorBodySchema }),
      },
    },
  };
};

/** Serves a document that is generated from the schemas that validate requests and responses. */
export async function registerOpenApi(server: FastifyInstance): Promise<void> {
  await server.register(fastifySwagger, {
    transform: describeRoute,
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Security Guard Patrol System',
        version: '1',
        description: 'The schemas under `components` are the payloads of the operations of POST /api/sync, by type.',
      },
      security: [{ accessToken: [] }],
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
        schemas: convertSchemas(PAYLOAD_SCHEMAS),
      },
    },
  });
  server.get('/api/openapi.json', async () => server.swagger());
}
