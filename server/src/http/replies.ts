import { SERVER_TIME_HEADER } from '@fluebook/contract';
import type { FastifyReply, onResponseHookHandler } from 'fastify';
import { z } from 'zod';

/** The response schema of a route that only acknowledges. */
export const noContent = { 204: z.undefined().describe('Done') };

export function stampReply<Reply extends FastifyReply>(reply: Reply): Reply {
  reply.header(SERVER_TIME_HEADER, new Date().toISOString());
  if (!reply.hasHeader('cache-control')) {
    reply.header('cache-control', 'no-store');
  }
  return reply;
}

/** Logs the route's pattern, because the address itself can hold a token. */
export const logReply: onResponseHookHandler = (request, reply, done) => {
  request.log.info(
    {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    },
    'request',
  );
  done();
};
