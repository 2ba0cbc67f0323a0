import {
  credentialsSchema,
  grantSchema,
  refreshRequestSchema,
} from '@fluebook/contract';
import pLimit from 'p-limit';
import type { Routes } from '../../context';
import { noContent } from '../../http/replies';
import { sourceOf } from '../../http/source';
import { endSession, refreshSession } from './sessions';
import { signIn } from './signIn';

/** Enough to keep the hashing threads busy, and to settle each attempt promptly. */
const SIGN_INS_AT_ONCE = 16;

export const authRoutes: Routes = async (app, { context }) => {
  const inTurn = pLimit(SIGN_INS_AT_ONCE);

  app.post(
    '/auth/login',
    {
      config: { public: true },
      schema: {
        summary: 'Sign in as an engineer on the roster',
        body: credentialsSchema,
        response: { 200: grantSchema },
      },
    },
    request => inTurn(signIn, context, request.body, sourceOf(request)),
  );

  app.post(
    '/auth/refresh',
    {
      config: { public: true },
      schema: {
        summary: 'Exchange a refresh token for new tokens',
        body: refreshRequestSchema,
        response: { 200: grantSchema },
      },
    },
    request => refreshSession(context, request.body.refreshToken),
  );

  app.post(
    '/auth/logout',
    {
      config: { public: true },
      schema: {
        summary: 'End a session',
        body: refreshRequestSchema,
        response: noContent,
      },
    },
    async (request, reply) => {
      await endSession(context.database.sql, request.body.refreshToken);
      return reply.code(204).send();
    },
  );
};
