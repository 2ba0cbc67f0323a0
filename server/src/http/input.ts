import { idSchema, parseOrRefuse } from '@fluebook/contract';
import type { FastifyInstance } from 'fastify';
import { z, type ZodType } from 'zod';

export const idParams = z.object({ id: idSchema });

export const tokenParams = z.object({ token: z.string() });

export function readInput(app: FastifyInstance): void {
  app.setValidatorCompiler<ZodType>(({ schema }) => input => ({
    value: parseOrRefuse(schema, input ?? {}),
  }));

  // HTTP clients name a content type even on a POST that has no body.
  app.addHook('onRequest', ({ headers }, _reply, done) => {
    if (!headers['transfer-encoding'] && !Number(headers['content-length'])) {
      delete headers['content-type'];
    }
    done();
  });
}
