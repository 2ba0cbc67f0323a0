import { expect, test, vi } from 'vitest';
import {
  delayReply,
  failWith,
  foreignPage,
  hang,
  timeOut,
  unreachable,
} from '../memory-api/faults';
import { workingDay } from './phone';
import { DAY, MINUTE, SECOND } from './virtualClock';

async function expiredWithWork() {
  const day = await workingDay();
  day.api.endSessions(day.engineer);
  await day.phone.move(day.job, 'travelling');
  await day.clock.pass();
  return day;
}

test.each([
  ['no reply', unreachable],
  ['a time-out', timeOut],
  ['a 500', failWith('internal')],
  ['a Wi-Fi login page', foreignPage(200)],
])(
  'signing in against %s says that the server can’t be reached',
  async (_, fault) => {
    const { clock, api, phone, engineer } = await workingDay();
    await phone.signOut();
    api.disrupt(/login/, fault);
    await expect(clock.finish(phone.signIn(engineer))).rejects.toThrow(
      "Can't reach the server. Check your connection and try again.",
    );
  },
);

test('an ended session pauses the queue and blocks sign-out, also after a restart', async () => {
  const { clock, api, phone, job, engineer } = await expiredWithWork();
  const requests = api.sent().length;
  await phone.launch();
  await clock.pass(DAY);
  expect(phone.session).toMatchObject({
    status: 'expired',
    account: { engineer: { email: engineer.email } },
  });
  expect(api.sent()).toHaveLength(requests);
  await expect(phone.signOut()).rejects.toThrow('unsent changes');

  await phone.signIn(engineer);
  await clock.pass();
  expect(api.historyOf(job)).toEqual(['travelling']);
});

test('with nothing queued, an ended session can be signed out of or taken over', async () => {
  const { clock, api, phone, engineer } = await workingDay();
  const colleague = api.addEngineer();
  api.endSessions(engineer);
  await clock.pass(5 * MINUTE);
  await phone.signIn(colleague);
  expect(phone.storedKeys(new RegExp(engineer.id))).toEqual([]);

  api.endSessions(colleague);
  await clock.pass(5 * MINUTE);
  expect(phone.session.status).toBe('expired');
  await phone.signOut();
  expect(phone.session.status).toBe('signed_out');
});

test('while changes wait, another engineer is turned away and their new session ended', async () => {
  const { clock, api, phone, device, engineer } = await expiredWithWork();
  const colleague = api.addEngineer();
  await expect(phone.signIn(colleague)).rejects.toThrow(
    'Morgan Tranter has unsent changes',
  );
  await clock.pass();

  expect(api.liveSessions(colleague)).toBe(0);
  expect(device.stored.secret).toBeNull();
  expect(phone.session.account.engineer.id).toBe(engineer.id);
});

test('deactivation frees the phone, wipes the cache and sets the work aside until they are restored', async () => {
  const { clock, api, phone, device, job, engineer } = await workingDay();
  device.stored.files.set(`cache/${engineer.id}/certificate.pdf`, '');
  api.setActive(engineer, false);
  await phone.move(job, 'travelling');
  await clock.pass();
  expect(phone.storedKeys(/cache/)).toEqual([]);
  expect(device.stored.files.size).toBe(0);
  await phone.launch();
  expect(phone.session).toEqual({
    status: 'signed_out',
    dismissal: { email: engineer.email, unsent: 1 },
  });

  await phone.signIn(api.addEngineer());
  await clock.pass(MINUTE);
  expect(phone.changes()).toEqual([]);
  await phone.signOut();

  api.setActive(engineer, true);
  await phone.signIn(engineer);
  await clock.pass();
  expect(api.historyOf(job)).toEqual(['travelling']);
});

test('only the stored address, and not a mistyped one, shows that an engineer is off the roster', async () => {
  const { api, phone, engineer } = await expiredWithWork();
  api.setActive(engineer, false);

  await expect(
    phone.signIn({ ...engineer, email: `x${engineer.email}` }),
  ).rejects.toThrow('roster');
  expect(phone.session.status).toBe('expired');
  await expect(
    phone.signIn({ ...engineer, email: engineer.email.toUpperCase() }),
  ).rejects.toThrow('roster');
  expect(phone.session).toMatchObject({
    status: 'signed_out',
    dismissal: { unsent: 1 },
  });
});

test('signing out waits on no request, and queued changes go at the next sign-in', async () => {
  const { clock, api, phone, device, job, engineer } = await workingDay();
  api.disrupt(/./, hang);
  await phone.move(job, 'travelling');
  await phone.signOut();
  expect(device.stored.secret).toBeNull();
  expect(phone.storedKeys(/cache/)).toEqual([]);

  api.heal();
  await phone.signIn(engineer);
  await clock.pass();
  expect(api.historyOf(job)).toEqual(['travelling']);
});

test('signing in again early replaces the session and keeps the work open', async () => {
  const { clock, api, phone, engineer } = await workingDay();
  const { work, account } = phone.session;
  await clock.pass(MINUTE);
  await phone.signIn(engineer);
  await clock.pass();

  expect(phone.work).toBe(work);
  expect(phone.session.account.sessionEndsAt > account.sessionEndsAt).toBe(
    true,
  );
  expect(api.liveSessions(engineer)).toBe(1);
});

test('tokens are kept only in the keychain, and are not used until it has them', async () => {
  const { clock, api, phone, device, job, engineer } = await workingDay();
  const { accessToken, refreshToken } = JSON.parse(device.stored.secret);
  expect([...device.stored.keyValues.values()].join()).not.toMatch(
    new RegExp(`${accessToken}|${refreshToken}`),
  );

  const write = vi
    .spyOn(device.keychain, 'write')
    .mockRejectedValue(new Error('locked'));
  api.expireAccessTokens(engineer);
  await phone.move(job, 'travelling');
  await clock.pass(5 * MINUTE);
  expect(api.historyOf(job)).toEqual([]);

  write.mockRestore();
  await phone.launch();
  await clock.pass();
  expect(api.historyOf(job)).toEqual(['travelling']);
});

test('storage that can’t be read at launch is not mistaken for a reinstall', async () => {
  const { phone, device } = await workingDay();
  vi.spyOn(device.keyValues, 'getMany').mockRejectedValueOnce(
    new Error('busy'),
  );
  await expect(phone.launch()).rejects.toThrow('busy');
  await phone.launch();
  expect(phone.session.status).toBe('active');
});

test('a 401 that a refresh does not cure causes no loop and no sign-out', async () => {
  const { api, phone } = await workingDay();
  api.disrupt(/GET \/jobs/, failWith('unauthenticated'));
  await phone.sync.cache.refresh();
  expect(api.sent(/refresh/)).toHaveLength(1);
  expect(phone.session.status).toBe('active');
});

test.each([
  ['a sign-out', false],
  ['a colleague’s sign-in', true],
])(
  'a sign-in whose reply arrives after %s changes nothing, and its session is ended',
  async (_, handedOver) => {
    const { clock, api, phone, engineer } = await workingDay();
    api.endSessions(engineer);
    await phone.sync.cache.refresh();
    api.disrupt(/login/, delayReply(10 * SECOND), { times: 1 });
    const late = Promise.allSettled([phone.signIn(engineer)]);
    await clock.pass(SECOND);
    await phone.signOut();
    if (handedOver) {
      await phone.signIn(api.addEngineer());
    }
    const { session } = phone;

    await clock.finish(late);
    expect(phone.session).toBe(session);
    expect(api.liveSessions(engineer)).toBe(0);
  },
);
