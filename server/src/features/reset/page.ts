import formBody from '@fastify/formbody';
import { passwordLength, passwordSchema } from '@fluebook/contract';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Routes } from '../../context';
import { tokenParams } from '../../http/input';
import { servePages } from '../../http/pages';
import { hashPassword } from '../auth/passwords';
import { ownerOfLink, spendLink, type LinkOwner } from './links';
import { passwordProblem } from './strength';
import { limitResetTraffic } from './traffic';

export const resetPageRoutes: Routes = async (
  app,
  { context: { database, settings } },
) => {
  await app.register(formBody);
  const { sendPage, sendNotice } = servePages(app, settings);

  const sendForm = (
    reply: FastifyReply,
    { email }: LinkOwner,
    problem?: string,
  ) => sendPage(reply, 'reset', { email, problem, passwordLength });

  const sendDeadLink = (reply: FastifyReply) =>
    sendNotice(reply.code(410), {
      tone: 'warning',
      title: 'This link no longer works',
      detail:
        'A link works once, for an hour. For a new one, tap “Forgot password?” in the Fluebook app.',
    });

  app.get(
    '/reset/:token',
    {
      config: { public: true },
      schema: {
        summary: 'The page for setting a password',
        params: tokenParams,
      },
    },
    async (request, reply) => {
      const owner = await ownerOfLink(database.sql, request.params.token);
      return owner ? sendForm(reply, owner) : sendDeadLink(reply);
    },
  );

  app.post(
    '/reset/:token',
    {
      config: { public: true },
      schema: {
        summary: 'Set a password',
        consumes: ['application/x-www-form-urlencoded'],
        params: tokenParams,
        body: z.object({ password: z.string('Enter one password.') }),
      },
    },
    async (request, reply) => {
      await limitResetTraffic(database.sql, request);
      const { token } = request.params;
      const owner = await ownerOfLink(database.sql, token);
      if (!owner) {
        return sendDeadLink(reply);
      }

      const { data: password, error } = passwordSchema.safeParse(
        request.body.password,
      );
      if (error) {
        return sendForm(reply.code(400), owner, error.issues[0]?.message);
      }
      const names = [
        owner.fullName,
        owner.email,
        settings.COMPANY_NAME,
        'Fluebook',
      ];
      const problem = await passwordProblem(password, names);
      if (problem) {
        return sendForm(reply.code(400), owner, problem);
      }

      return (await spendLink(
        database,
        token,
        owner.id,
        await hashPassword(password),
      ))
        ? sendNotice(reply, {
            tone: 'success',
            title: 'Your password is set',
            detail: 'Go back to the Fluebook app and sign in with it.',
          })
        : sendDeadLink(reply);
    },
  );
};
