import { jobListSchema, moveSchema } from '@fluebook/contract';
import type { FastifyReply } from 'fastify';
import type { Routes } from '../../context';
import { idParams } from '../../http/input';
import { noContent } from '../../http/replies';
import { completeReport } from '../visit/report';
import { jobListJson } from './jobList';
import { hasMove, holdJob, moveJob } from './moves';

export const jobRoutes: Routes = async (app, { context: { database } }) => {
  app.get(
    '/jobs',
    {
      schema: {
        summary: 'List open jobs, and those closed in the last 14 days',
        response: { 200: jobListSchema },
      },
    },
    async (request, reply: FastifyReply) =>
      reply
        .type('application/json; charset=utf-8')
        .send(await jobListJson(database.sqlAsEngineer(request.engineerId))),
  );

  app.post(
    '/jobs/:id/events',
    {
      schema: {
        summary: "Move a job's status",
        params: idParams,
        body: moveSchema,
        response: noContent,
      },
    },
    async (request, reply) => {
      const move = request.body;
      await request.asEngineer(async sql => {
        const job = await holdJob(sql, request.params.id);
        if (await hasMove(sql, job, move)) {
          return;
        }
        await moveJob(sql, job, move);
        if (move.toStatus === 'completed') {
          await completeReport(sql, job.id);
        }
      });
      return reply.code(204).send();
    },
  );
};
