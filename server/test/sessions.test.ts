import { expect, test } from 'vitest';
import { outcome, tally, times } from '../../test/support/http';
import { newEmail } from '../../test/support/roster';
import { stackForFile } from '../../test/support/stackForFile';
import { keepHouse } from '../src/housekeeping';

const stack = await stackForFile();
const refresh = ({ refreshToken }) =>
  stack.stranger().post('/auth/refresh', { refreshToken });
const refreshed = async grant => (await refresh(grant)).body;
const tryRefresh = async grant => outcome(await refresh(grant));
const tryAccess = async ({ accessToken }) =>
  outcome(await stack.stranger({ token: accessToken }).get('/jobs'));

async function signedIn() {
  const engineer = await stack.addEngineer();
  return { engineer, grant: (await stack.signIn(engineer)).grant };
}

const letDaysPass = (engineer, days) =>
  stack.sql(
    `update auth.session set last_used_at = last_used_at - $2::interval, ended_at = ended_at - $2::interval,
       idle_ends_at = idle_ends_at - $2::interval, ends_at = ends_at - $2::interval
     where engineer_id = $1`,
    [engineer.id, `${days * 24} hours`],
  );

test('an expired access token is refused, and a refresh replaces both tokens', async () => {
  const { engineer, grant } = await signedIn();
  await stack.expireAccessTokens(engineer);
  expect(await tryAccess(grant)).toBe('401 unauthenticated');

  const next = await refreshed(grant);
  expect(next.refreshToken).not.toBe(grant.refreshToken);
  expect(next.sessionEndsAt).toBe(grant.sessionEndsAt);
  expect(await tryAccess(next)).toBe('200');
});

test.each([0, 3, 7])(
  'of eight parallel refreshes, reply %i works',
  async kept => {
    const { grant } = await signedIn();
    const replies = await times(8, () => refresh(grant));
    expect(tally(replies)).toEqual({ 200: 8 });
    expect(await tryAccess(replies[kept].body)).toBe('200');
    expect(await tryRefresh(replies[kept].body)).toBe('200');
  },
);

test.each(['old', 'sibling'])(
  'once a new token has refreshed, the %s token ends the session',
  async which => {
    const { grant: old } = await signedIn();
    const sibling = await refreshed(old);
    const latest = await refreshed(await refreshed(old));

    expect(await tryRefresh({ old, sibling }[which])).toBe('401 session_ended');
    expect(await tryRefresh(latest)).toBe('401 session_ended');
    expect(await tryAccess(latest)).toBe('401 unauthenticated');
  },
);

test('a session ends after 14 days unused', async () => {
  const { engineer, grant } = await signedIn();
  await letDaysPass(engineer, 14);
  expect(await tryAccess(grant)).toBe('401 unauthenticated');
  expect(await tryRefresh(grant)).toBe('401 session_ended');
});

test('use keeps a session going, for 30 days in all', async () => {
  const { engineer, grant } = await signedIn();
  await letDaysPass(engineer, 13);
  expect(await tryAccess(grant)).toBe('200');
  await letDaysPass(engineer, 13);
  expect(await tryRefresh(grant)).toBe('200');
  await letDaysPass(engineer, 4);
  expect(await tryRefresh(grant)).toBe('401 session_ended');
});

test('deactivation bites on the next request, and reactivation revives nothing', async () => {
  const { engineer, grant } = await signedIn();
  await stack.setActive(engineer, false);
  expect(await tryAccess(grant)).toBe('401 unauthenticated');
  expect(await tryRefresh(grant)).toBe('401 not_on_roster');

  await stack.setActive(engineer, true);
  expect(await tryAccess(grant)).toBe('401 unauthenticated');
  expect(await tryRefresh(grant)).toBe('401 session_ended');
});

test('a phone is told why for 30 days, and then the session is pruned', async () => {
  const { engineer, grant } = await signedIn();
  await stack.setActive(engineer, false);
  await letDaysPass(engineer, 29);
  await keepHouse(stack.context);
  expect(await tryRefresh(grant)).toBe('401 not_on_roster');

  await letDaysPass(engineer, 2);
  await keepHouse(stack.context);
  expect(
    await stack.sql('select from auth.session where engineer_id = $1', [
      engineer.id,
    ]),
  ).toEqual([]);
});

test('signing out ends that session alone, and may be repeated', async () => {
  const { engineer, grant } = await signedIn();
  const otherPhone = await stack.signIn(engineer);
  const replies = await times(2, () =>
    stack.stranger().post('/auth/logout', { refreshToken: grant.refreshToken }),
  );

  expect(tally(replies)).toEqual({ 204: 2 });
  expect(await tryAccess(grant)).toBe('401 unauthenticated');
  expect(await tryAccess(otherPhone.grant)).toBe('200');
});

test('neither token does the other’s job', async () => {
  const { grant } = await signedIn();
  expect(await tryAccess({ accessToken: grant.refreshToken })).toBe(
    '401 unauthenticated',
  );
  expect(await tryRefresh({ refreshToken: grant.accessToken })).toBe(
    '401 session_ended',
  );
});

test('a new address takes the password, sessions and links; a new spelling does not', async () => {
  const { engineer, grant } = await signedIn();
  const link = await stack.resetPath(engineer);
  const setEmail = email =>
    stack.office.sql('update engineer set email = $2 where id = $1', [
      engineer.id,
      email,
    ]);

  await setEmail(` ${engineer.email.toUpperCase()}`);
  expect(await tryAccess(grant)).toBe('200');

  const email = newEmail();
  await setEmail(email);
  expect(await tryRefresh(grant)).toBe('401 session_ended');
  expect((await stack.stranger().get(link)).status).toBe(410);
  await expect(stack.signIn({ ...engineer, email })).rejects.toThrow(
    'wrong_password',
  );
});
