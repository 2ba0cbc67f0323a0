import { Refusal } from '@fluebook/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';
import type { Sql } from '../../database/database';
import { engineerFor } from './sessions';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A route needs a session unless it says this. */
    public?: true;
  }

  interface FastifyRequest {
    engineerId: string;
    /** One transaction under the signed-in engineer's row rules. */
    asEngineer<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  }
}

export function requireSessions(
  app: FastifyInstance,
  context: ServerContext,
): void {
  app.decorateRequest('engineerId', '');
  app.decorateRequest('asEngineer', function (work) {
    return context.database.asEngineer(this.engineerId, work);
  });

  app.addHook('onRequest', async request => {
    if (request.is404 || request.routeOptions.config.public) {
      return;
    }
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    const engineerId = token && (await engineerFor(context, token));
    if (!engineerId) {
      throw new Refusal('unauthenticated');
    }
    request.engineerId = engineerId;
  });
}
