import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  postLogin,
  postLogout,
  postRefresh,
  postReset,
} from '../../src/services/api/endpoints/auth.api';
import { postDeletionRequest } from '../../src/services/api/endpoints/deletion.api';
import { isHealthy } from '../../src/services/api/endpoints/health.api';
import { getJobs } from '../../src/services/api/endpoints/jobs.api';
import { newEmail } from '../support/roster';
import { bothBackends, verdict } from './backends';

describe.each(await bothBackends())(
  '$name',
  ({ office, stranger, under, signedIn }) => {
    const refresh = grant => postRefresh(stranger, grant.refreshToken);

    test('lets in only the roster', async () => {
      const { engineer } = await signedIn();
      const login = changes =>
        verdict(postLogin(stranger, { ...engineer, ...changes }));
      expect(await login({ email: ` ${engineer.email.toUpperCase()}` })).toBe(
        'ok',
      );
      expect(await login({ password: 'wrong' })).toBe('wrong_password');
      expect(await login({ email: newEmail() })).toBe('not_on_roster');
      expect(await login({ email: '' })).toBe('invalid_request');
      expect(
        await verdict(stranger({ method: 'POST', url: '/auth/register' })),
      ).toBe('not_found');
      expect(await verdict(getJobs(stranger))).toBe('unauthenticated');
      expect(await verdict(postReset(stranger, { email: newEmail() }))).toBe(
        'ok',
      );
      expect(await isHealthy(stranger)).toBe(true);
    });

    test('takes an old refresh token until a newer one has been used', async () => {
      const { engineer, grant, send } = await signedIn();
      await office.expireAccessTokens(engineer);
      expect(await verdict(getJobs(send))).toBe('unauthenticated');

      await refresh(grant);
      const latest = await refresh(await refresh(grant));
      expect(await verdict(getJobs(under(latest)))).toBe('ok');
      expect(await verdict(refresh(grant))).toBe('session_ended');
      expect(await verdict(refresh(latest))).toBe('session_ended');
    });

    test.each([
      [
        'a sign-out',
        'session_ended',
        ({ grant }) => postLogout(stranger, grant.refreshToken),
      ],
      [
        'the office',
        'session_ended',
        ({ engineer }) => office.endSessions(engineer),
      ],
      [
        'deactivation',
        'not_on_roster',
        ({ engineer }) => office.setActive(engineer, false),
      ],
    ])('answers a session ended by %s with %s', async (_, code, end) => {
      const session = await signedIn();
      await end(session);
      expect(await verdict(getJobs(session.send))).toBe('unauthenticated');
      expect(await verdict(refresh(session.grant))).toBe(code);
    });

    test('makes the allowed moves once each, however late they are resent', async () => {
      const { engineer, job, move } = await signedIn();
      const id = randomUUID();
      expect(await move('on_site')).toBe('move_not_allowed');
      expect(await move('cancelled')).toBe('invalid_request');
      expect(await move('no_access')).toBe('invalid_request');
      expect(await move('travelling', { id })).toBe('ok');
      expect(
        await move('travelling', { jobId: (await office.addJob(engineer)).id }),
      ).toBe('another_job_active');
      expect(await move('on_site', { id })).toBe('id_taken');
      expect(await move('on_site')).toBe('ok');

      await office.cancelJob(job);
      expect(await move('travelling', { id })).toBe('ok');
      expect(await move('completed')).toBe('job_cancelled');
      expect(await office.historyOf(job)).toEqual([
        'travelling',
        'on_site',
        'cancelled',
      ]);
    });

    test('hides a job that has been reassigned', async () => {
      const { job, move, send } = await signedIn();
      await office.reassignJob(job, await office.addEngineer());
      expect(await move('travelling')).toBe('job_not_found');
      expect(await getJobs(send)).toEqual({ jobs: [] });
    });

    test('takes a deletion request, again and again, with a reason of up to 10,000 characters', async () => {
      const { send } = await signedIn();
      const ask = reason =>
        verdict(postDeletionRequest(send, { id: randomUUID(), reason }));
      expect([await ask('Leaving\0'), await ask(undefined)]).toEqual([
        'ok',
        'ok',
      ]);
      expect(await ask('x'.repeat(10_001))).toBe('invalid_request');
    });
  },
);
