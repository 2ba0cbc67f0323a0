import { resetRequestSchema } from '@fluebook/contract';
import { z } from 'zod';
import type { Routes } from '../../context';
import { requestLink } from './links';
import { limitResetTraffic } from './traffic';

export const resetRoutes: Routes = async (app, { context: { database } }) => {
  app.post(
    '/auth/reset',
    {
      config: { public: true },
      schema: {
        summary: 'Ask for a link to set a password',
        body: resetRequestSchema,
        response: { 202: z.undefined().describe('The same for every address') },
      },
    },
    async (request, reply) => {
      await limitResetTraffic(database.sql, request);
      await requestLink(database, request.body.email);
      return reply.code(202).send();
    },
  );
};
