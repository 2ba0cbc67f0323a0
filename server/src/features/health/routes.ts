import type { Routes } from '../../context';
import { noContent } from '../../http/replies';

export const healthRoutes: Routes = async (app, { context }) => {
  app.get(
    '/health',
    {
      config: { public: true },
      schema: {
        summary: 'Check that the database answers',
        response: noContent,
      },
    },
    async (_request, reply) => {
      await context.database.sql('select');
      return reply.code(204).send();
    },
  );
};
