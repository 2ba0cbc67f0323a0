import { expect, onTestFinished, test } from 'vitest';
import { times } from '../support/http';
import { noisyJpeg } from '../support/samples';
import { stackForFile } from '../support/stackForFile';
import { overHttp, recordedFor, signedInPhone, workJob } from './realServer';
import { HOUR, MINUTE } from './virtualClock';

const stack = await stackForFile();

/** Two visits and a no-access with no signal, a restart after each, and a session that ends meanwhile. */
async function dayOffline() {
  const engineer = await stack.addEngineer();
  const jobs = await times(3, () => stack.addJob(engineer));
  const writes = [];
  let signal = true;

  async function adapter(request) {
    if (!signal) {
      throw new Error('Network Error');
    }
    const reply = await overHttp(request);
    if (
      reply.status < 300 &&
      request.method !== 'get' &&
      !/auth/.test(request.url)
    ) {
      writes.push(
        request.url === '/photos' ? request.data.get('id') : request.url,
      );
    }
    return reply;
  }
  const phone = await signedInPhone({ apiUrl: stack.url, adapter }, engineer);
  onTestFinished(() => phone.runtime.stop());

  signal = false;
  // The server's clock can't be moved on, so the day is set in its past.
  phone.clockError = -9 * HOUR;
  const pause = () => (phone.clockError += 10 * MINUTE);
  const saved = [];
  for (const job of jobs) {
    saved.push(
      await workJob(phone, job, {
        pause,
        photos: 15,
        noAccess: job === jobs[1],
      }),
    );
    await phone.launch();
  }

  async function reconnect() {
    await stack.endSessions(engineer);
    signal = true;
    phone.device.setConnected(true);
    await expect.poll(() => phone.session.status).toBe('expired');
    await expect(phone.signOut()).rejects.toThrow('unsent changes');
    await phone.signIn(engineer);
  }

  const recorded = () => Promise.all(jobs.map(job => recordedFor(stack, job)));
  return { phone, jobs, saved, writes, reconnect, recorded };
}

test('a whole day offline arrives complete, in order and once, with the times of the taps', async () => {
  const { phone, jobs, saved, writes, reconnect, recorded } =
    await dayOffline();
  expect(jobs.map(phone.statusOf)).toEqual([
    'completed',
    'no_access',
    'completed',
  ]);
  await reconnect();
  await expect.poll(phone.standings).toEqual([]);

  expect(await recorded()).toEqual(saved);
  expect(writes).toEqual(
    jobs.flatMap(({ id }, index) => {
      const move = `/jobs/${id}/events`;
      const photos = saved[index].photos.map(photo => photo.id);
      const last = photos.pop();
      const ending = saved[index].logs.length
        ? [last, '/no-access']
        : [
            `/reports/${id}`,
            move,
            last,
            `/records/${id}`,
            `/records/${id}/issue`,
          ];
      return [move, move, ...photos, ...ending];
    }),
  );
  expect(await stack.mailTo(jobs[0].customerEmail)).toMatchObject([
    { subject: expect.stringMatching('gas safety record') },
  ]);
});

test('a job cancelled during that day still gets its report and photos, the engineer is told, and the others go through', async () => {
  const { phone, jobs, saved, reconnect, recorded } = await dayOffline();
  await stack.cancelJob(jobs[0]);
  await reconnect();
  await expect
    .poll(phone.standings)
    .toEqual([
      'Start travel: rejected',
      'Arrived: held',
      'Complete visit: held',
      'Issue the record: held',
    ]);

  expect(phone.sync.lastRejection.get().problem).toBe(
    'The office has cancelled this job.',
  );
  expect(phone.statusOf(jobs[0])).toBe('cancelled');
  const [cancelled, ...others] = await recorded();
  expect(others).toEqual(saved.slice(1));
  expect(cancelled).toMatchObject({
    events: [{ toStatus: 'cancelled' }],
    photos: saved[0].photos,
    reports: [{ ...saved[0].reports[0], completedAt: null }],
    records: [{ ...saved[0].records[0], state: 'draft' }],
  });
});

test('a full-size photo that meets an expired access token is sent again whole', async () => {
  const engineer = await stack.addEngineer();
  const job = await stack.addJob(engineer);
  const phone = await signedInPhone(
    { apiUrl: stack.url, adapter: overHttp },
    engineer,
  );
  onTestFinished(() => phone.runtime.stop());
  const bytes = await noisyJpeg();

  await stack.expireAccessTokens(engineer);
  await phone.addPhoto(job, 'before', { bytes });
  await expect.poll(phone.standings).toEqual([]);
  const { photos } = await recordedFor(stack, job);
  expect(photos.map(photo => photo.bytes.equals(bytes))).toEqual([true]);
});
