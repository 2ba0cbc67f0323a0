import { expect, test, vi } from 'vitest';
import {
  delayReply,
  dropReply,
  failWith,
  foreignPage,
  hang,
  timeOut,
  unreachable,
} from '../memory-api/faults';
import { workingDay } from './phone';
import { DAY, HOUR, MINUTE, SECOND } from './virtualClock';

// The fifteenth, a session that ends under a half-typed form, needs the screens:
// it is in test/browser/session-expiry.spec.ts.

test('1. launching offline with an expired access token shows the cached jobs, and reconnecting needs no password', async () => {
  const { clock, api, phone, device, job, engineer } = await workingDay();
  api.disrupt(/./, hang);
  await clock.pass(HOUR);
  await phone.launch();
  expect(phone.statusOf(job)).toBe('assigned');

  const added = api.addJob(engineer);
  device.setConnected(false);
  api.heal();
  device.setConnected(true);
  await clock.pass();
  expect(phone.statusOf(added)).toBe('assigned');
  expect(api.sent(/login/)).toHaveLength(1);
});

test.each([
  ['times out', timeOut],
  ['is cut off', dropReply],
  ['gets 429', failWith('too_many_attempts')],
  ['gets 500', failWith('internal')],
  ['gets 503', failWith('unavailable')],
  ['gets a proxy’s HTML 401', foreignPage(401)],
  [
    'gets a look-alike 401',
    () => ({
      status: 401,
      headers: {},
      data: '{"code":"session_ended","message":""}',
    }),
  ],
])('2. a refresh that %s leaves the engineer signed in', async (_, fault) => {
  const { clock, api, phone, job, engineer } = await workingDay();
  api.expireAccessTokens(engineer);
  api.disrupt(/refresh/, fault);
  await phone.move(job, 'travelling');
  await clock.pass(10 * MINUTE);
  expect(phone.session.status).toBe('active');
  expect(phone.standings()).toEqual(['Start travel: waiting']);
  expect(api.sent(/refresh/).length).toBeLessThan(40);

  api.heal();
  await clock.pass(2 * MINUTE);
  expect(api.historyOf(job)).toEqual(['travelling']);
});

test('3. a refresh whose reply is lost, and a restart six hours later, leave the engineer signed in', async () => {
  const { clock, api, phone, job, engineer } = await workingDay();
  api.expireAccessTokens(engineer);
  api.disrupt(/refresh/, dropReply);
  await phone.sync.cache.refresh();
  expect(api.landed(/refresh/)).toHaveLength(1);
  api.disrupt(/./, unreachable);
  await clock.pass(6 * HOUR);

  api.heal();
  await phone.launch();
  await phone.move(job, 'travelling');
  await clock.pass();
  expect(api.historyOf(job)).toEqual(['travelling']);
});

test('4. ten requests that meet an expired token, one 401 arriving late, make one refresh and all succeed', async () => {
  const { clock, api, phone, engineer } = await workingDay();
  const successes = () =>
    api.landed(/GET \/jobs/).filter(request => !request.refusedWith).length;
  const before = successes();
  api.expireAccessTokens(engineer);
  api.disrupt(/GET \/jobs/, delayReply(5 * SECOND), { times: 1 });

  await clock.finish(
    Promise.all(Array.from({ length: 10 }, phone.sync.cache.refresh)),
  );
  expect(api.sent(/refresh/)).toHaveLength(1);
  expect(successes() - before).toBe(10);
});

test('5. a refresh reply that arrives after sign-out leaves the phone signed out and the keychain empty', async () => {
  const { clock, api, phone, device, engineer } = await workingDay();
  api.expireAccessTokens(engineer);
  api.disrupt(/refresh/, delayReply(5 * SECOND));
  phone.sync.cache.refresh();
  await clock.pass(SECOND);
  await phone.signOut();
  await clock.pass(MINUTE);

  expect(api.landed(/refresh/)).toHaveLength(1);
  expect(phone.session.status).toBe('signed_out');
  expect(device.stored.secret).toBeNull();
  expect(api.liveSessions(engineer)).toBe(0);
});

test.each([
  ['200', /GET \/jobs/, () => {}],
  [
    '200 to a refresh',
    /refresh/,
    (api, engineer) => api.expireAccessTokens(engineer),
  ],
  ['401', /GET \/jobs/, (api, engineer) => api.endSessions(engineer)],
  [
    '401 to a refresh',
    /refresh/,
    (api, engineer) => api.setActive(engineer, false),
  ],
])(
  '6. one engineer’s %s, arriving after another has signed in, changes nothing',
  async (_, route, arrange) => {
    const { clock, api, phone, device, engineer } = await workingDay();
    const colleague = api.addEngineer();
    const theirJob = api.addJob(colleague);
    arrange(api, engineer);
    api.disrupt(route, delayReply(4 * SECOND), { times: 1 });
    phone.sync.cache.refresh();
    await clock.pass(SECOND);
    await phone.signOut();
    await phone.signIn(colleague);
    await clock.pass();
    const [session, stored, requests] = [
      phone.session,
      structuredClone(device.stored),
      api.sent().length,
    ];

    await clock.pass(MINUTE);
    expect(phone.session).toBe(session);
    expect(device.stored).toEqual(stored);
    expect(api.sent()).toHaveLength(requests);
    expect([...phone.sync.jobs.get().keys()]).toEqual([theirJob.id]);
  },
);

test.each([
  ['ahead', DAY],
  ['behind', -DAY],
])(
  '7. a clock a day %s causes no refresh loop, sign-out, rejection or reordering',
  async (_, error) => {
    const { clock, api, phone, job } = await workingDay();
    phone.clockError = error;
    await phone.sync.cache.refresh();
    api.disrupt(/./, unreachable);
    await phone.launch();

    const tappedAt = clock.now();
    await phone.move(job, 'travelling');
    phone.clockError = -error;
    await phone.move(job, 'on_site');
    await phone.launch();
    api.heal();
    await clock.pass(HOUR);

    expect(api.historyOf(job)).toEqual(['travelling', 'on_site']);
    expect(Date.parse(job.events[0].at)).toBe(tappedAt);
    expect(api.sent(/refresh/).length).toBeLessThanOrEqual(4);
    expect(phone.session.status).toBe('active');
  },
);

test('8. ten minutes unreachable bring spaced attempts, the offline banner and no expiry', async () => {
  const { clock, api, phone, job } = await workingDay();
  api.disrupt(/./, unreachable);
  await phone.move(job, 'travelling');
  await clock.pass(10 * MINUTE);

  const attempts = api.sent(/events/);
  const gaps = attempts
    .slice(1)
    .map(({ at }, index) => (at - attempts[index].at) / SECOND);
  expect(gaps).toEqual([1, 2, 4, 8, 16, 32, ...Array(8).fill(60)]);
  expect(phone.runtime.client.online.get()).toBe(false);
  expect(phone.session.status).toBe('active');
  expect(phone.standings()).toEqual(['Start travel: waiting']);
});

test('9. a keychain item that outlives a reinstall is removed, and Sign in shows', async () => {
  const { phone, device } = await workingDay();
  device.stored.keyValues.clear();
  await phone.launch();
  expect(phone.session.status).toBe('signed_out');
  expect(device.stored.secret).toBeNull();
});

test('10. a keychain that fails one read deletes nothing, and one that fails every read still allows sign-in', async () => {
  const { clock, api, phone, device, job, engineer } = await workingDay();
  const stored = structuredClone(device.stored);
  const read = vi
    .spyOn(device.keychain, 'read')
    .mockRejectedValueOnce(new Error('locked'));
  await clock.finish(phone.launch());
  expect(phone.session.status).toBe('active');

  read.mockRejectedValue(new Error('broken'));
  await clock.finish(phone.launch());
  expect(device.stored).toEqual(stored);
  await phone.signIn(engineer);
  await clock.pass(HOUR);
  await phone.move(job, 'travelling');
  await clock.pass();
  expect(api.historyOf(job)).toEqual(['travelling']);
});

test.each([
  ['before sending', unreachable],
  ['while sending', hang],
  ['after the server commits', delayReply(DAY)],
])('11. an app killed %s makes exactly one row', async (_, fault) => {
  const { clock, api, phone, job } = await workingDay();
  api.disrupt(/events/, fault, { times: 1 });
  await phone.move(job, 'travelling');
  await clock.pass();
  await phone.launch();
  await clock.pass();
  expect(api.historyOf(job)).toEqual(['travelling']);
  expect(phone.changes()).toEqual([]);
});

test('12. a write answered by a 200 HTML page stays queued', async () => {
  const { clock, api, phone, job } = await workingDay();
  api.disrupt(/./, foreignPage(200));
  await phone.move(job, 'travelling');
  await clock.pass(HOUR);
  expect(phone.standings()).toEqual(['Start travel: waiting']);
  expect(phone.statusOf(job)).toBe('travelling');
});

test('13. when the server comes back with no network event, the queue drains untouched', async () => {
  const { clock, api, phone, job } = await workingDay();
  api.disrupt(/./, failWith('unavailable'));
  await phone.move(job, 'travelling');
  await phone.move(job, 'on_site');
  await clock.pass(3 * HOUR);
  api.heal();
  await clock.pass(MINUTE);
  expect(api.historyOf(job)).toEqual(['travelling', 'on_site']);
});

test('14. a corrupt job cache does not stop the queue', async () => {
  const { clock, api, phone, device, job } = await workingDay();
  api.disrupt(/./, unreachable);
  await phone.move(job, 'travelling');
  for (const key of phone.storedKeys(/cache/)) {
    device.stored.keyValues.set(key, '{"id":');
  }
  await phone.launch();
  expect(phone.sync.cache.loaded.get()).toBe(false);

  api.heal();
  await clock.pass(MINUTE);
  expect(api.historyOf(job)).toEqual(['travelling']);
  expect(phone.statusOf(job)).toBe('travelling');
});
