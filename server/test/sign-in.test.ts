import { grantSchema } from '@fluebook/contract';
import { expect, test } from 'vitest';
import { outcome, times } from '../../test/support/http';
import { newEmail, newPassword } from '../../test/support/roster';
import { stackForFile } from '../../test/support/stackForFile';

const stack = await stackForFile();
const login = (email, password) =>
  stack.stranger().post('/auth/login', { email, password });

test('an engineer on the roster gets tokens, their record and the company', async () => {
  const engineer = await stack.addEngineer({
    registration_expiry: '2031-07-01',
  });
  const grant = grantSchema.parse(
    (await login(engineer.email, engineer.password)).body,
  );

  expect(grant.engineer).toMatchObject({
    id: engineer.id,
    registrationExpiry: '2031-07-01',
  });
  expect(grant.company).toMatchObject({
    id: '000417',
    name: 'Airedale Warmth Ltd',
  });
  expect(Buffer.from(grant.accessToken, 'base64url')).toHaveLength(32);
  expect(
    (Date.parse(grant.sessionEndsAt) - Date.now()) / 86_400_000,
  ).toBeCloseTo(30, 1);
});

test('unknown and deactivated accounts get the same roster message, whatever the password', async () => {
  const left = await stack.addEngineer({ active: false });
  for (const [email, password] of [
    [newEmail(), newPassword()],
    [left.email, left.password],
    [left.email, 'x'],
  ]) {
    const { status, body } = await login(email, password);
    expect({ status, body }).toEqual({
      status: 401,
      body: {
        code: 'not_on_roster',
        message: "This account isn't on the engineer roster.",
      },
    });
  }
});

test('a wrong password, and one not yet set, say to try again or reset', async () => {
  for (const engineer of [
    await stack.addEngineer(),
    await stack.addEngineer({ password: null }),
  ]) {
    expect((await login(engineer.email, newPassword())).body).toEqual({
      code: 'wrong_password',
      message: "That password isn't right. Try again or reset it.",
    });
  }
});

test('an address matches whatever its case and spaces, as typed and as stored', async () => {
  const { password } = await stack.addEngineer({
    email: "\u00a0 Sean.O'Neill@Example.COM\t\n",
  });
  for (const typed of [
    "sean.o'neill@example.com",
    " SEAN.O'NEILL@EXAMPLE.COM ",
    'Sean.O’Neill@example.com',
  ]) {
    expect(outcome(await login(typed, password))).toBe('200');
  }
  await expect(
    stack.addEngineer({ email: "SEAN.o'neill@example.com" }),
  ).rejects.toThrow('engineer_email_is_unique');
});

test('a password is normalised but never trimmed', async () => {
  const password = ` é${newPassword()} `;
  const { email } = await stack.addEngineer({ password });
  expect(outcome(await login(email, password.normalize('NFD')))).toBe('200');
  expect(outcome(await login(email, password.trim()))).toBe(
    '401 wrong_password',
  );
});

test('sign-ins that race a deactivation leave no session to revive', async () => {
  const engineer = await stack.addEngineer();
  const racing = times(8, () => login(engineer.email, engineer.password));
  await login(engineer.email, engineer.password);
  await stack.setActive(engineer, false);
  await racing;
  await stack.setActive(engineer, true);

  const live = await stack.sql(
    'select from auth.session where engineer_id = $1 and ended_at is null',
    [engineer.id],
  );
  expect(live).toEqual([]);
});

test('no token, password or address is readable in the auth tables or the log', async () => {
  const engineer = await stack.addEngineer();
  const { grant } = await stack.signIn(engineer);
  const link = await stack.resetPath(engineer);
  const guess = newPassword();
  await stack.stranger().get(link);
  await login(engineer.email, guess);

  const [{ dump }] = await stack.sql(
    `select string_agg(query_to_xml(format('select t::text from %I.%I t', schemaname, tablename), true, false, '')::text, '') as dump
     from pg_tables where schemaname in ('auth', 'mail_queue')`,
  );
  expect(dump).toContain('$argon2id$v=19$m=19456,t=2,p=1$');
  const everything = dump + stack.logLines.join('');
  expect(everything).toContain('/reset/:token');
  const secrets = [
    grant.accessToken,
    grant.refreshToken,
    link.slice(7),
    engineer.password,
    guess,
    engineer.email,
  ];
  for (const secret of secrets) {
    expect(everything).not.toContain(secret);
    expect(everything).not.toContain(Buffer.from(secret).toString('hex'));
  }
});
