import helmet from '@fastify/helmet';
import { limits } from '@fluebook/contract';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
} from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import type { ServerContext } from './context';
import { requireSessions } from './features/auth/guard';
import { authRoutes } from './features/auth/routes';
import { deletionRoutes } from './features/deletion/routes';
import { healthRoutes } from './features/health/routes';
import { jobRoutes } from './features/jobs/routes';
import { photoRoutes } from './features/photos/routes';
import { recordRoutes } from './features/records/routes';
import { resetPageRoutes } from './features/reset/page';
import { resetRoutes } from './features/reset/routes';
import { trackingPageRoutes } from './features/travel/page';
import { travelRoutes } from './features/travel/routes';
import { visitRoutes } from './features/visit/routes';
import { assetRoutes } from './http/assets';
import { answerError, answerNotFound, answerUnreadable } from './http/errors';
import { readInput } from './http/input';
import { pagePolicy } from './http/pages';
import { logReply, stampReply } from './http/replies';

const routes = [
  assetRoutes,
  healthRoutes,
  authRoutes,
  resetRoutes,
  resetPageRoutes,
  jobRoutes,
  travelRoutes,
  trackingPageRoutes,
  visitRoutes,
  photoRoutes,
  recordRoutes,
  deletionRoutes,
];

/** `observe` runs before any route is added, for whatever needs to list them. */
export async function buildApp(
  context: ServerContext,
  observe?: (app: FastifyInstance) => unknown,
): Promise<FastifyInstance> {
  const {
    TLS_CERT_FILE: cert,
    TLS_KEY_FILE: key,
    TRUST_PROXY,
  } = context.settings;
  const loggerInstance: FastifyBaseLogger = context.log;
  const app: FastifyInstance = Fastify({
    https: cert ? { cert, key } : null,
    trustProxy: TRUST_PROXY ?? false,
    routerOptions: { maxParamLength: 2000 },
    bodyLimit: limits.jsonBytes,
    // Long enough for a photo on one bar of signal.
    requestTimeout: 5 * 60_000,
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    return503OnClosing: false,
    clientErrorHandler: answerUnreadable,
    frameworkErrors: (error, request, reply) =>
      answerError(error, request, stampReply(reply)),
  });

  await observe?.(app);
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: pagePolicy(context.settings),
    },
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    stampReply(reply);
    done();
  });
  app.addHook('onResponse', logReply);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(answerNotFound);
  readInput(app);
  requireSessions(app, context);

  for (const plugin of routes) {
    await app.register(plugin, { context });
  }
  return app;
}
