import swagger from '@fastify/swagger';
import { errorReplySchema } from '@fluebook/contract';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import { buildApp } from '../app';
import type { ServerContext } from '../context';

const refusalSchema = errorReplySchema.meta({ id: 'Refusal' });

/** The OpenAPI document, made from the routes' own schemas. */
export async function describeApi() {
  // No request is served, so the routes need nothing behind them.
  const app = await buildApp({ settings: {} } as ServerContext, empty =>
    empty.register(swagger, {
      openapi: {
        openapi: '3.1.0',
        info: { title: 'Fluebook API', version: '1.0.0' },
        components: {
          securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
        },
      },
      transform: input =>
        jsonSchemaTransform({
          ...input,
          schema: {
            ...input.schema,
            security: input.route.config?.public ? [] : [{ accessToken: [] }],
            response: input.schema.response && {
              ...input.schema.response,
              default: refusalSchema,
            },
          },
        }),
      transformObject: jsonSchemaTransformObject,
    }),
  );
  await app.ready();
  return app.swagger();
}
