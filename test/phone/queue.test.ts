import { expect, test, vi } from 'vitest';
import { deletionChange } from '../../src/services/sync/changes';
import { delayReply, failWith, unreachable } from '../memory-api/faults';
import { workingDay } from './phone';
import { MINUTE, SECOND } from './virtualClock';

const askForDeletion = phone =>
  phone.sync.save(deletionChange(phone.work.stamp()));

test('a change that fails five retries steps aside, holds what needs it, and can be retried', async () => {
  const { clock, api, phone, job } = await workingDay();
  const start = clock.now();
  api.disrupt(/events/, unreachable);
  await phone.move(job, 'travelling');
  await phone.move(job, 'on_site');
  await askForDeletion(phone);
  await clock.pass(10 * MINUTE);
  await phone.launch();

  expect(api.sent(/events/).map(({ at }) => (at - start) / SECOND)).toEqual([
    0, 1, 3, 7, 15, 31,
  ]);
  expect(phone.standings()).toEqual(['Start travel: failed', 'Arrived: held']);
  expect(phone.statusOf(job)).toBe('on_site');

  api.heal();
  await phone.sync.queue.retry(phone.changes()[0]);
  await clock.pass();
  expect(api.historyOf(job)).toEqual(['travelling', 'on_site']);
});

test('Retry-After is honoured', async () => {
  const { clock, api, phone, job } = await workingDay();
  api.disrupt(
    /events/,
    failWith('too_many_attempts', { retryAfterSeconds: 90 }),
    { times: 1 },
  );
  await phone.move(job, 'travelling');
  await clock.pass(89 * SECOND);
  expect(api.historyOf(job)).toEqual([]);
  await clock.pass(SECOND);
  expect(api.historyOf(job)).toEqual(['travelling']);
});

test('a rejection shows its message and refreshes the jobs, and discarding takes what needs it', async () => {
  const { clock, api, phone, job } = await workingDay();
  api.disrupt(/./, unreachable);
  await phone.move(job, 'travelling');
  await phone.move(job, 'on_site');
  api.cancelJob(job);
  api.heal();
  await clock.pass(MINUTE);

  expect(phone.standings()).toEqual([
    'Start travel: rejected',
    'Arrived: held',
  ]);
  expect(phone.sync.lastRejection.get().problem).toBe(
    'The office has cancelled this job.',
  );
  expect(phone.statusOf(job)).toBe('cancelled');

  await phone.sync.queue.discard(phone.changes()[0]);
  await phone.launch();
  expect(phone.changes()).toEqual([]);
});

test('making a rejected move again replaces it, and what waited for it follows', async () => {
  const { clock, api, phone, job } = await workingDay();
  api.disrupt(/./, unreachable);
  await phone.move(job, 'travelling');
  await phone.move(job, 'on_site');
  api.heal();
  api.disrupt(/events/, failWith('another_job_active'), { times: 1 });
  await clock.pass(MINUTE);
  expect(phone.statusOf(job)).toBe('assigned');

  await phone.move(job, 'travelling');
  await clock.pass();
  expect(api.historyOf(job)).toEqual(['travelling', 'on_site']);
  expect(phone.changes()).toEqual([]);
});

test('the rules apply on the phone: a double tap saves once, and one job is active', async () => {
  const { api, phone, job, nextJob } = await workingDay();
  api.disrupt(/./, unreachable);
  await Promise.allSettled([
    phone.move(job, 'travelling'),
    phone.move(job, 'travelling'),
  ]);
  await expect(phone.move(nextJob, 'travelling')).rejects.toThrow(
    'Finish your current job',
  );
  expect(phone.standings()).toEqual(['Start travel: waiting']);
});

test('a job list fetched before a move landed does not undo it on screen', async () => {
  const { clock, api, phone, job } = await workingDay();
  api.disrupt(/GET \/jobs/, delayReply(3 * SECOND));
  phone.sync.cache.refresh();
  await clock.pass();
  await phone.move(job, 'travelling');

  const seen = new Set();
  phone.sync.jobs.subscribe(() => seen.add(phone.statusOf(job)));
  await clock.pass(MINUTE);
  expect(seen).toEqual(new Set(['travelling']));
});

test('an older job list never replaces a newer one', async () => {
  const { clock, api, phone, job } = await workingDay();
  api.disrupt(/GET \/jobs/, delayReply(3 * SECOND), { times: 1 });
  phone.sync.cache.refresh();
  await clock.pass();
  api.cancelJob(job);
  await phone.sync.cache.refresh();
  await clock.pass(MINUTE);
  expect(phone.statusOf(job)).toBe('cancelled');
});

test('jobs refresh every five minutes and on a push message', async () => {
  const { clock, api, phone, device, job, nextJob } = await workingDay();
  api.cancelJob(job);
  await clock.pass(5 * MINUTE);
  expect(phone.statusOf(job)).toBe('cancelled');

  api.reassignJob(nextJob, api.addEngineer());
  device.sendPush({ title: 'Your jobs have changed' });
  await clock.pass();
  expect(phone.statusOf(nextJob)).toBeUndefined();
});

test('a full phone refuses a change with the reason, and still shows new jobs', async () => {
  const { clock, api, phone, device, job, engineer } = await workingDay();
  vi.spyOn(device.keyValues, 'setMany').mockRejectedValue(
    new Error('SQLITE_FULL'),
  );
  await expect(phone.move(job, 'travelling')).rejects.toThrow(
    'Free some storage',
  );

  const added = api.addJob(engineer);
  await clock.pass(5 * MINUTE);
  expect([phone.statusOf(job), phone.statusOf(added)]).toEqual([
    'assigned',
    'assigned',
  ]);
});

test('a damaged queue entry is left on disk and stops nothing else', async () => {
  const { clock, api, phone, device, job } = await workingDay();
  api.disrupt(/./, unreachable);
  await askForDeletion(phone);
  await phone.move(job, 'travelling');
  const [damaged] = phone.storedKeys(/deletion/);
  device.stored.keyValues.set(damaged, '{');

  api.heal();
  await phone.launch();
  await clock.pass();
  expect(api.historyOf(job)).toEqual(['travelling']);
  expect(phone.storedKeys(/queue/)).toEqual([damaged]);
});
