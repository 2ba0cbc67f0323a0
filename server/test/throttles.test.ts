import { expect, test } from 'vitest';
import {
  caller,
  newSource,
  outcome,
  tally,
  times,
} from '../../test/support/http';
import { newEmail, newPassword } from '../../test/support/roster';
import { stackForFile } from '../../test/support/stackForFile';
import { sourceOf } from '../src/http/source';

const stack = await stackForFile();
const urls = [stack.url, (await stack.startInstance()).url];

let turn = 0;
const login = ({ email, password }, source = newSource()) =>
  caller(urls[turn++ % 2], { source }).post('/auth/login', { email, password });
const guess = ({ email }, source?) =>
  login({ email, password: newPassword() }, source);
const age = interval =>
  stack.sql(
    'update auth.sign_in_attempt set at = at - $1::interval, failed_at = failed_at - $1::interval',
    [interval],
  );

test('one address from one source gets ten guesses, in parallel across two instances', async () => {
  const engineer = await stack.addEngineer();
  const open = await stack.signIn(engineer);
  const source = newSource();

  expect(tally(await times(60, () => guess(engineer, source)))).toEqual({
    '401 wrong_password': 10,
    '429 too_many_attempts': 50,
  });

  const refused = await login(
    { ...engineer, email: engineer.email.toUpperCase() },
    source,
  );
  expect(refused.body.message).toBe(
    'Too many attempts. Try again in 15 minutes. Or reset your password to sign in now.',
  );
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(840);
  expect(outcome(await open.get('/jobs'))).toBe('200');
  expect(outcome(await login(engineer))).toBe('200');

  await age('15 minutes');
  expect(outcome(await login(engineer, source))).toBe('200');
});

test('one source gets a hundred failures, unknown addresses included, and a /64 is one source', async () => {
  const replies = await times(130, index =>
    guess({ email: newEmail() }, `2001:db8:0:1::${index}`),
  );
  expect(tally(replies)).toEqual({
    '401 not_on_roster': 100,
    '429 too_many_attempts': 30,
  });

  const engineer = await stack.addEngineer();
  expect((await login(engineer, '2001:db8:0:1:ffff::1')).body.message).toBe(
    'Too many attempts. Try again in 15 minutes.',
  );
  expect(outcome(await login(engineer, '2001:db8:0:2::1'))).toBe('200');
});

test('a hundred failures in a row from anywhere make an account wait a day', async () => {
  const engineer = await stack.addEngineer();
  expect(tally(await times(120, () => guess(engineer)))).toEqual({
    '401 wrong_password': 100,
    '429 too_many_attempts': 20,
  });
  await age('23 hours');
  expect((await login(engineer)).body.message).toContain(
    'Try again in 60 minutes. Or reset',
  );
  await age('1 hour');
  expect(outcome(await login(engineer))).toBe('200');
});

test('a success ends the run of failures', async () => {
  const engineer = await stack.addEngineer();
  await times(99, () => guess(engineer));
  await login(engineer);
  expect(tally(await times(5, () => guess(engineer)))).toEqual({
    '401 wrong_password': 5,
  });
});

test('a reset clears both of the account’s throttles', async () => {
  const engineer = await stack.addEngineer({ password: null });
  const source = newSource();
  await times(10, () => guess(engineer, source));
  await times(90, () => guess(engineer));
  expect(outcome(await guess(engineer))).toBe('429 too_many_attempts');

  const password = newPassword();
  await stack
    .stranger()
    .post(await stack.resetPath(engineer), new URLSearchParams({ password }));
  expect(outcome(await login({ ...engineer, password }, source))).toBe('200');
});

test('right passwords are never counted, however many arrive at once', async () => {
  const engineer = await stack.addEngineer();
  const source = newSource();
  await times(9, () => guess(engineer, source));
  expect(tally(await times(30, () => login(engineer, source)))).toEqual({
    200: 30,
  });
});

test('a forwarded address counts only from the trusted proxy', async () => {
  const { url } = await stack.startInstance({ TRUST_PROXY: '' });
  const body = { email: newEmail(), password: newPassword() };
  const replies = await times(12, () =>
    caller(url, { source: newSource() }).post('/auth/login', body),
  );
  expect(tally(replies)['429 too_many_attempts']).toBe(2);
});

test('one source gets 300 reset requests or submissions', async () => {
  const source = newSource();
  const replies = await times(310, index =>
    caller(urls[index % 2], { source }).post('/auth/reset', {
      email: newEmail(),
    }),
  );
  expect(tally(replies)).toEqual({ 202: 300, '429 too_many_attempts': 10 });

  const page = await stack
    .stranger({ source })
    .post('/reset/any', new URLSearchParams({ password: 'x' }));
  expect(page).toMatchObject({
    status: 429,
    body: expect.stringContaining('Too many attempts'),
  });
});

test.each([
  ['192.0.2.7', '192.0.2.7'],
  ['::ffff:192.0.2.7', '192.0.2.7'],
  ['192.0.2.7:51234', '192.0.2.7'],
  ['[2001:DB8:0:1::9]:443', '2001:db8:0:1::/64'],
  ['nonsense', 'unknown'],
])('%s is the source %s', (ip, source) => {
  expect(sourceOf({ ip })).toBe(source);
});
