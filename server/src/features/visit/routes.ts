import { noAccessSchema, reportSchema, visitSchema } from '@fluebook/contract';
import type { Routes } from '../../context';
import { idParams } from '../../http/input';
import { noContent } from '../../http/replies';
import { holdJob } from '../jobs/moves';
import { logNoAccess } from './noAccess';
import { saveReport } from './report';
import { visitOf } from './visit';

export const visitRoutes: Routes = async app => {
  app.get(
    '/jobs/:id/visit',
    {
      schema: {
        summary: 'Get all that has been recorded for a job',
        params: idParams,
        response: { 200: visitSchema },
      },
    },
    request =>
      request.asEngineer(async sql =>
        visitOf(sql, (await holdJob(sql, request.params.id)).id),
      ),
  );

  app.put(
    '/reports/:id',
    {
      schema: {
        summary: "Replace a job's draft report",
        params: idParams,
        body: reportSchema,
        response: noContent,
      },
    },
    async (request, reply) => {
      await request.asEngineer(sql =>
        saveReport(sql, request.params.id, request.body),
      );
      return reply.code(204).send();
    },
  );

  app.post(
    '/no-access',
    {
      schema: {
        summary: 'Close a job as no access',
        body: noAccessSchema,
        response: noContent,
      },
    },
    async (request, reply) => {
      await request.asEngineer(sql => logNoAccess(sql, request.body));
      return reply.code(204).send();
    },
  );
};
