import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { sampleDefect } from '../../test/support/samples';
import { stackForFile } from '../../test/support/stackForFile';

const stack = await stackForFile();

/** An engineer with a row in every table. */
async function busyEngineer() {
  const { engineer, job, api } = await stack.engineerWithJob();
  await api.share(job);
  await api.move(job, 'on_site');
  await api.completeVisit(job);
  await api.signedDraft(job, { defects: [sampleDefect()] });
  await api.delete(`/photos/${randomUUID()}`);
  await api.logNoAccess(await stack.addJob(engineer));
  await api.post('/deletion-requests', { id: randomUUID() });
  return { ...engineer, job: await stack.addJob(engineer) };
}

const owner = await busyEngineer();
const other = await stack.addEngineer();
const as = (engineer, text, values?) =>
  stack.database.asEngineer(engineer.id, sql => sql(text, values));

const tables = (
  await stack.sql(
    `select tablename from pg_tables where schemaname = 'public' and tablename <> 'fluebook_migration'`,
  )
).map(row => row.tablename);

test.each(tables)(
  '%s shows an engineer only their own rows, and nobody any without an id',
  async table => {
    const ids = `select id from ${table}`;
    expect(await as(owner, ids)).not.toEqual([]);
    expect(await as(other, ids)).toEqual(
      table === 'engineer' ? [{ id: other.id }] : [],
    );
    expect(await as({ id: '' }, ids)).toEqual([]);
    expect(await stack.office.sql(ids)).not.toEqual([]);
  },
);

test.each([
  `insert into engineer (full_name, email, phone, registration_number, registration_expiry)
   values ('A', 'a@example.com', '1', '1', '2099-01-01')`,
  `update engineer set registration_expiry = '2199-01-01'`,
  `update job set engineer_id = engineer_id`,
  `update job set status = 'cancelled' where status = 'assigned'`,
  `delete from job`,
  `delete from job_event`,
  `update customer set phone = ''`,
  `update deletion_request set state = 'done'`,
  `update visit_report set findings = ''`,
  `update tracking_session set expires_at = 'infinity'`,
  `delete from no_access_log`,
  `select end_sessions(gen_random_uuid())`,
  `select erase_engineer(gen_random_uuid())`,
])('an engineer may not: %s', async statement => {
  await expect(as(owner, statement)).rejects.toMatchObject({ code: '42501' });
});

test('an engineer cannot move another’s job, or reopen a cancelled one', async () => {
  const job = await stack.addJob(owner);
  const reopen = `update job set status = 'assigned' where id = $1 returning id`;
  expect(await as(other, reopen, [job.id])).toEqual([]);
  await stack.cancelJob(job);
  await expect(as(owner, reopen, [job.id])).rejects.toThrow('closed job');
});

test.each([
  'select from auth.credential',
  'select from auth.session',
  'select from mail_queue.jobs',
  `select internal.queue_mail('reset_link', gen_random_uuid())`,
])('neither role may: %s', async statement => {
  await expect(as(owner, statement)).rejects.toMatchObject({ code: '42501' });
  await expect(stack.office.sql(statement)).rejects.toMatchObject({
    code: '42501',
  });
});

test('a connection keeps nothing of the engineer who last used it', async () => {
  await as(owner, 'select');
  const [row] = await stack.sql(
    'select current_user = session_user as own, current_engineer_id() as id',
  );
  expect(row).toEqual({ own: true, id: null });
});
