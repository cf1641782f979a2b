import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { VERSION } from '../version.js';

const refusal = z
  .object({ message: z.string(), fields: z.record(z.string(), z.string()).optional() })
  .describe('A refusal');

function transform({ schema = {}, ...document }) {
  const response = { ...(schema.response ?? { '2xx': z.unknown() }), '4xx': refusal };
  const security = document.route.config?.public ? [] : [{ session: [] }];
  return jsonSchemaTransform({ ...document, schema: { ...schema, response, security } });
}

/** Describes every route that is added after it. */
export async function describeRoutes(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Coffee Guide', version: VERSION },
      servers: [{ url: '/api' }],
      components: {
        securitySchemes: { session: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
    },
    transform,
  });
  app.get('/openapi.json', { config: { public: true } }, async () => app.swagger());
}
