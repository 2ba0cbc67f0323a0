import { expect, test } from 'vitest';
import {
  delayReply,
  dropReply,
  failWith,
  timeOut,
  unreachable,
} from '../memory-api/faults';
import { times } from '../support/http';
import { onSite } from './phone';
import { HOUR, MINUTE, SECOND } from './virtualClock';

const UPLOAD = /POST \/photos/;

/** A photo that has used up its five retries. */
async function failedPhoto(
  { clock, api, phone, job },
  kind,
  fault = failWith('storage_failed'),
) {
  await clock.pass();
  api.disrupt(UPLOAD, fault, { times: 6 });
  const photo = await phone.addPhoto(job, kind);
  await clock.pass(MINUTE);
  return photo;
}

test('an upload is retried five times with backoff, fails with the reason, and goes on Retry', async () => {
  const day = await onSite();
  const { clock, api, phone, job } = day;
  const start = clock.now();
  const photo = await failedPhoto(day, 'before');
  await phone.launch();
  await clock.pass(HOUR);

  expect(api.sent(UPLOAD).map(({ at }) => (at - start) / SECOND)).toEqual([
    0, 1, 3, 7, 15, 31,
  ]);
  expect(phone.standings()).toEqual(['Before photo: failed']);
  expect(phone.changes()[0].problem).toMatch('disk may be full');

  await phone.retryAll();
  await clock.pass();
  expect(api.visitOf(job).photos).toEqual([photo]);
  expect(phone.changes()).toEqual([]);
});

test('hours without signal spend none of a photo’s retries', async () => {
  const { clock, api, phone, job } = await onSite();
  api.disrupt(/./, timeOut);
  const photo = await phone.addPhoto(job, 'before');
  await clock.pass(3 * HOUR);
  api.heal();
  await clock.pass(5 * MINUTE);
  expect(api.visitOf(job).photos).toEqual([photo]);
});

test('a completion waits for a slot’s only photo, as does the next Start travel, until it is replaced', async () => {
  const day = await onSite();
  const { clock, api, phone, job, nextJob } = day;
  const before = await phone.addPhoto(job, 'before');
  const replaced = await failedPhoto(day, 'after');
  await phone.complete(job);
  await phone.move(nextJob, 'travelling');
  await clock.pass(MINUTE);
  expect(phone.standings()).toEqual([
    'After photo: failed',
    'Complete visit: held',
    'Start travel: held',
  ]);

  const after = await phone.addPhoto(job, 'after', { replaced });
  await clock.pass();
  expect(api.visitOf(job).photos).toEqual([before, after]);
  expect([job.status, nextJob.status]).toEqual(['completed', 'travelling']);
  expect(phone.sync.lastRejection.get()).toBeNull();
});

test('a completion does not wait for a failed photo whose slot has another, and the photo can follow', async () => {
  const day = await onSite();
  const { clock, api, phone, job } = day;
  const late = await failedPhoto(day, 'before');
  await phone.addPhoto(job, 'before');
  await phone.addPhoto(job, 'after');
  await phone.complete(job);
  await clock.pass();
  expect(job.status).toBe('completed');
  expect(phone.standings()).toEqual(['Before photo: failed']);

  await phone.retryAll();
  await clock.pass();
  expect(api.visitOf(job).photos).toContainEqual(late);
});

test('a completion goes once the phone learns that its failed photo had arrived', async () => {
  const day = await onSite();
  const { clock, phone, job } = day;
  await phone.addPhoto(job, 'before');
  await failedPhoto(day, 'after', dropReply);
  await phone.complete(job);
  await clock.pass();
  expect(phone.standings()).toContain('Complete visit: held');

  await phone.sync.refreshVisit(job.id);
  await clock.pass();
  expect(job.status).toBe('completed');
});

test('an eleventh photo is refused on the phone, but a failed tenth can be replaced', async () => {
  const day = await onSite();
  const { clock, api, phone, job } = day;
  await times(9, () => phone.addPhoto(job, 'before'));
  const replaced = await failedPhoto(day, 'before');
  await expect(phone.addPhoto(job, 'before')).rejects.toThrow(
    'up to 10 before photos',
  );

  await phone.addPhoto(job, 'before', { replaced });
  await clock.pass();
  expect(api.visitOf(job).photos).toHaveLength(10);
  expect(phone.changes()).toEqual([]);
});

test('a rejected photo stays in its slot with the reason', async () => {
  const { clock, phone, job } = await onSite();
  const photo = await phone.addPhoto(job, 'before', {
    bytes: Buffer.from('GIF89a'),
  });
  await clock.pass();
  expect(phone.changes()).toMatchObject([
    { standing: 'rejected', problem: expect.stringMatching('whole JPEG') },
  ]);
  expect(phone.sync.visitOf(job.id).photos).toEqual([photo]);
});

test.each([
  ['has not been sent', unreachable],
  ['is on its way', delayReply(5 * SECOND)],
  ['arrived unacknowledged', dropReply],
  ['has been uploaded', ({ serve }) => serve()],
])('a photo removed when it %s is gone from both sides', async (_, fault) => {
  const { clock, api, phone, job } = await onSite();
  api.disrupt(UPLOAD, fault, { times: 1 });
  const photo = await phone.addPhoto(job, 'before');
  await clock.pass();
  await phone.work.pictures.remove(photo);
  const shown = new Set([phone.sync.visitOf(job.id).photos.length]);
  phone.sync.visits.subscribe(() =>
    shown.add(phone.sync.visitOf(job.id).photos.length),
  );
  await clock.pass(MINUTE);

  expect([...shown]).toEqual([0]);
  expect(api.visitOf(job).photos).toEqual([]);
  expect([phone.changes(), phone.storedFiles()]).toEqual([[], []]);
});

test('a visit fetched before a photo landed does not take the photo off the screen', async () => {
  const { clock, api, phone, job } = await onSite();
  api.disrupt(/visit/, delayReply(5 * SECOND), { times: 1 });
  const fetching = phone.sync.refreshVisit(job.id);
  await clock.pass();
  const photo = await phone.addPhoto(job, 'before');
  await clock.finish(fetching);
  expect(phone.sync.visitOf(job.id).photos).toEqual([photo]);
});

test.each([
  ['at once', 0],
  ['on a second try', 1],
])(
  'signing in with a visit half sent fetches its other half %s, ready for the cellar',
  async (_, failures) => {
    const { clock, api, phone, job, engineer } = await onSite();
    const sent = await phone.addPhoto(job, 'before');
    await clock.pass(SECOND);
    api.disrupt(UPLOAD, unreachable, { times: 1 });
    const queued = await phone.addPhoto(job, 'after');
    await clock.pass();
    await phone.signOut();

    api.disrupt(/visit/, failWith('unavailable'), { times: failures });
    await phone.signIn(engineer);
    await clock.pass(failures * 5 * MINUTE);
    expect(phone.sync.visitOf(job.id).photos).toEqual([sent, queued]);
  },
);

test('a no-access log waits for its photo, and is discarded with it', async () => {
  const { clock, api, phone, job } = await onSite();
  api.disrupt(UPLOAD, failWith('storage_failed'));
  await phone.logNoAccess(job);
  await clock.pass(MINUTE);
  expect(phone.standings()).toEqual([
    'Frontage photo: failed',
    'No-access log: held',
  ]);
  expect(phone.statusOf(job)).toBe('no_access');

  await phone.sync.queue.discard(phone.changes()[0]);
  expect(phone.changes()).toEqual([]);
  expect(phone.statusOf(job)).toBe('on_site');
});
