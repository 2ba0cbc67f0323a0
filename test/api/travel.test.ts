import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  patchTracking,
  postRoute,
  postTracking,
  postTrackingEnd,
} from '../../src/services/api/endpoints/travel.api';
import { bothBackends, verdict } from './backends';

const depot = { lat: 53.7965, lng: -1.5478 };

describe.each(await bothBackends())('$name', ({ office, signedIn }) => {
  const share = ({ send, job }, id = randomUUID()) =>
    postTracking(send, { id, jobId: job.id });
  const post = ({ send }, link, fix = depot) =>
    verdict(patchTracking(send, link.id, fix));
  const travelling = () => signedIn({ status: 'travelling' });

  test('gives a straight, approximate route when there is no router', async () => {
    const { job, send } = await signedIn();
    expect(await postRoute(send, job.id, depot)).toEqual({
      line: [depot, { lat: 53.8305, lng: -1.5094 }],
      etaMinutes: 12,
      approximate: true,
    });
  });

  test('makes a link only while travelling, and gives the same one for any resend', async () => {
    const session = await signedIn();
    expect(await verdict(share(session))).toBe('not_travelling');
    await session.move('travelling');
    const link = await share(session);
    expect(link.token).toHaveLength(32);
    expect(await post(session, link, { lat: 91, lng: 0 })).toBe(
      'invalid_request',
    );
    await session.move('on_site');
    expect(await share(session, link.id)).toEqual(link);
  });

  test.each([
    ['Stop sharing', ({ send }, link) => postTrackingEnd(send, link.id)],
    ['arrival', ({ move }) => move('on_site')],
    ['cancellation', ({ job }) => office.cancelJob(job)],
    ['a newer link', session => share(session)],
  ])(
    'takes no position after %s, but takes a late Stop sharing',
    async (_, end) => {
      const session = await travelling();
      const link = await share(session);
      expect(await post(session, link)).toBe('ok');
      await end(session, link);
      await share(session, link.id);
      expect(await post(session, link)).toBe('sharing_ended');
      expect(await verdict(postTrackingEnd(session.send, link.id))).toBe('ok');
    },
  );

  test('hides a journey from another engineer, and from its own once the job is reassigned', async () => {
    const [owner, colleague] = [await travelling(), await signedIn()];
    const link = await share(owner);
    const answersTo = ({ send }) =>
      Promise.all([
        verdict(postRoute(send, owner.job.id, depot)),
        verdict(share({ send, job: owner.job })),
        post({ send }, link),
        verdict(postTrackingEnd(send, link.id)),
      ]);
    const hidden = [
      'job_not_found',
      'job_not_found',
      'sharing_not_found',
      'sharing_not_found',
    ];

    expect(await answersTo(colleague)).toEqual(hidden);
    expect(await post(owner, link)).toBe('ok');
    await office.reassignJob(owner.job, colleague.engineer);
    expect(await answersTo(owner)).toEqual(hidden);
  });
});
