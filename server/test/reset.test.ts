import { expect, test } from 'vitest';
import { outcome, tally, times } from '../../test/support/http';
import { newEmail, newPassword } from '../../test/support/roster';
import { stackForFile } from '../../test/support/stackForFile';

const stack = await stackForFile();
const open = link => stack.stranger().get(link);
const submit = (link, password = newPassword()) =>
  stack.stranger().post(link, new URLSearchParams({ password }));
const ask = (email, headers?) =>
  stack.stranger().send('POST', '/auth/reset', { email }, headers);

test('every address gets the same answer, and only an active engineer gets mail', async () => {
  const active = await stack.addEngineer();
  const left = await stack.addEngineer({ active: false });
  for (const [email, mails] of [
    [active.email, 1],
    [left.email, 0],
    [newEmail(), 0],
  ]) {
    expect(await ask(email)).toMatchObject({ status: 202, body: '' });
    expect(await stack.mailTo(email)).toHaveLength(mails);
  }
});

test('the link is built from PUBLIC_URL, whatever host the request names', async () => {
  const { email } = await stack.addEngineer();
  await ask(email, { 'x-forwarded-host': 'elsewhere.example' });
  expect((await stack.mailTo(email))[0].text).toContain(
    `\n${stack.url}/reset/`,
  );
});

test('an engineer gets three mails an hour at most, even when asked in parallel', async () => {
  const { email } = await stack.addEngineer();
  await times(12, () => ask(email));
  expect(await stack.mailTo(email)).toHaveLength(3);
});

test('opening a link spends nothing; setting a password ends it, other links and all sessions', async () => {
  const engineer = await stack.addEngineer();
  const session = await stack.signIn(engineer);
  const [link, otherLink] = [
    await stack.resetPath(engineer),
    await stack.resetPath(engineer),
  ];
  expect(tally(await times(3, () => open(link)))).toEqual({ 200: 3 });

  const password = newPassword();
  expect((await submit(link, password)).body).toContain('Your password is set');

  expect((await open(link)).body).toContain('This link no longer works');
  expect((await submit(otherLink)).status).toBe(410);
  expect(outcome(await session.get('/jobs'))).toBe('401 unauthenticated');
  await expect(stack.signIn(engineer)).rejects.toThrow('wrong_password');
  await stack.signIn({ ...engineer, password });
  expect((await stack.mailTo(engineer.email)).at(-1).subject).toBe(
    'Your Fluebook password was changed',
  );
});

test('a link submitted many times at once works once', async () => {
  const link = await stack.resetPath(await stack.addEngineer());
  expect(tally(await times(6, () => submit(link)))).toEqual({ 200: 1, 410: 5 });
});

test('a link lasts an hour', async () => {
  const link = await stack.resetPath(await stack.addEngineer());
  const age = interval =>
    stack.sql('update auth.reset_link set ends_at = ends_at - $1::interval', [
      interval,
    ]);
  await age('58 minutes');
  expect((await open(link)).status).toBe(200);
  await age('2 minutes');
  expect((await submit(link)).status).toBe(410);
});

test('deactivation ends a link for good', async () => {
  const engineer = await stack.addEngineer();
  const link = await stack.resetPath(engineer);
  await stack.setActive(engineer, false);
  await stack.setActive(engineer, true);
  expect((await submit(link)).status).toBe(410);
});

test.each([
  ['an empty password', '', 'Enter your password.'],
  ['14 characters', newPassword().slice(0, 14), 'Use at least 15 characters.'],
  ['eight emoji', '🔥🚐🧰🔧🧤🏠🧯🔩', 'Use at least 15 characters.'],
  [
    '129 characters',
    newPassword().repeat(6).slice(0, 129),
    'at most 128 characters',
  ],
  ['a repeated word', 'passwordpassword', 'too easy to guess'],
  ['the engineer’s name', 'Zbigniew Wrzesniewski', 'too easy to guess'],
  ['the company’s name', 'AiredaleWarmthLtd1', 'too easy to guess'],
  ['the product’s name', 'fluebookfluebook', 'too easy to guess'],
])(
  '%s is refused with the reason, and the link still works',
  async (_, password, reason) => {
    const link = await stack.resetPath(
      await stack.addEngineer({ full_name: 'Zbigniew Wrzesniewski' }),
    );
    expect(await submit(link, password)).toMatchObject({
      status: 400,
      body: expect.stringContaining(reason),
    });
    expect((await submit(link)).status).toBe(200);
  },
);

test('names and addresses stay text in the mail and on the page', async () => {
  const engineer = await stack.addEngineer({
    full_name: 'Al\r\nBcc: spy@example.com',
    email: `a&b'${newEmail()}`,
  });
  const page = await open(await stack.resetPath(engineer));

  expect((await stack.mailTo(engineer.email))[0].to).toEqual([engineer.email]);
  expect(page.body).toContain('a&amp;b&#39;');
  expect(page.headers.get('referrer-policy')).toBe('no-referrer');
  expect(page.headers.get('cache-control')).toBe('no-store');
});
