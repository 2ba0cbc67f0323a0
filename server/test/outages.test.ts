import { expect, test } from 'vitest';
import { outcome } from '../../test/support/http';
import { newEmail } from '../../test/support/roster';
import { stackForFile } from '../../test/support/stackForFile';
import { keepHouse } from '../src/housekeeping';

const noSuchMailbox = newEmail();
const stack = await stackForFile({
  smtp: {
    onRcptTo: ({ address }, _session, done) =>
      done(
        address === noSuchMailbox
          ? new Error(`${address} is unknown`)
          : undefined,
      ),
  },
});
const ask = ({ email }) => stack.stranger().post('/auth/reset', { email });
const failedMail = () =>
  stack.sql(
    'select from mail_queue.jobs where last_error is not null and locked_at is null',
  );

async function queueDuringMailOutage() {
  const engineer = await stack.addEngineer();
  await stack.inbox.stop();
  expect(outcome(await ask(engineer))).toBe('202');
  await expect.poll(failedMail).toHaveLength(1);
  return engineer;
}

test('a database outage gives a plain 503, and the API and mail recover by themselves', async () => {
  const { api, engineer } = await stack.engineerWithJob();
  await stack.postgres.goDown();
  const replies = [
    await api.get('/health'),
    await api.get('/jobs'),
    await api.post('/auth/login', engineer),
    await api.post('/auth/refresh', api.grant),
  ];
  const page = await api.get('/reset/any');
  await stack.postgres.comeBack();

  expect(new Set(replies.map(outcome))).toEqual(new Set(['503 unavailable']));
  expect(page.body).toMatch(/<html.*The server is unavailable/s);
  expect(outcome(await api.get('/health'))).toBe('204');
  expect(outcome(await api.get('/jobs'))).toBe('200');
  expect(await stack.resetPath(engineer)).toMatch(/^\/reset\//);
});

test('a link asked for during a mail outage arrives afterwards, and works', async () => {
  const engineer = await queueDuringMailOutage();
  await stack.inbox.start();
  const [mail] = await stack.mailTo(engineer.email);
  expect((await fetch(mail.text.match(/http\S+/)[0])).status).toBe(200);
});

test('a queued link is dropped if the office changes the address meanwhile', async () => {
  const engineer = await queueDuringMailOutage();
  const email = newEmail();
  await stack.office.sql('update engineer set email = $2 where id = $1', [
    engineer.id,
    email,
  ]);
  await stack.inbox.start();
  expect([
    ...(await stack.mailTo(engineer.email)),
    ...(await stack.mailTo(email)),
  ]).toEqual([]);
});

test.each([
  [
    'held by a killed worker',
    `locked_by = 'dead', locked_at = now() - interval '3 minutes'`,
  ],
  ['backed off for hours', `run_at = now() + interval '6 hours'`],
])('housekeeping frees mail that is %s', async (_, state) => {
  const engineer = await queueDuringMailOutage();
  await stack.sql(`update mail_queue._private_jobs set ${state}`);
  await stack.inbox.start();
  await keepHouse(stack.context);
  expect(await stack.mailTo(engineer.email)).toHaveLength(1);
});

test('mail to a mailbox that does not exist is given up, without logging the address', async () => {
  await ask(await stack.addEngineer({ email: noSuchMailbox }));
  expect(await stack.mailTo(noSuchMailbox)).toEqual([]);
  expect(stack.logLines.join()).toContain('undeliverable');
  expect(stack.logLines.join()).not.toContain(noSuchMailbox);
});
