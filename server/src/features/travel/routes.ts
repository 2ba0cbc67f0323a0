import {
  newTrackingSchema,
  pointSchema,
  progressSchema,
  Refusal,
  routeSchema,
  trackingLinkSchema,
  type Point,
} from '@fluebook/contract';
import type { Routes } from '../../context';
import { idParams } from '../../http/input';
import { noContent } from '../../http/replies';
import { findRoute } from './router';
import {
  endSharing,
  recordProgress,
  startSharing,
  trackingUrl,
} from './sharing';

export const travelRoutes: Routes = async (app, { context }) => {
  app.post(
    '/jobs/:id/route',
    {
      schema: {
        summary: 'Get the route and estimate from a position to a job',
        params: idParams,
        body: pointSchema,
        response: { 200: routeSchema },
      },
    },
    async request => {
      const [destination] = await request.asEngineer(sql =>
        sql<Point>(
          'select lat, lng from job join customer on customer.id = customer_id where job.id = $1',
          [request.params.id],
        ),
      );
      if (!destination) {
        throw new Refusal('job_not_found');
      }
      return findRoute(context, request.body, destination);
    },
  );

  app.post(
    '/tracking',
    {
      schema: {
        summary: 'Start sharing a journey, and e-mail the customer its link',
        body: newTrackingSchema,
        response: { 200: trackingLinkSchema },
      },
    },
    async request => {
      const token = await request.asEngineer(sql =>
        startSharing(sql, request.body),
      );
      return {
        id: request.body.id,
        token,
        url: trackingUrl(context.settings, token),
      };
    },
  );

  app.patch(
    '/tracking/:id',
    {
      schema: {
        summary: 'Post a position',
        params: idParams,
        body: progressSchema,
        response: noContent,
      },
    },
    async (request, reply) => {
      const progress = {
        approximate: !context.settings.ROUTER_URL,
        ...request.body,
      };
      await request.asEngineer(sql =>
        recordProgress(sql, request.params.id, progress),
      );
      return reply.code(204).send();
    },
  );

  app.post(
    '/tracking/:id/end',
    {
      schema: {
        summary: 'Stop sharing',
        params: idParams,
        response: noContent,
      },
    },
    async (request, reply) => {
      await request.asEngineer(sql => endSharing(sql, request.params.id));
      return reply.code(204).send();
    },
  );
};
