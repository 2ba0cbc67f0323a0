import { rename } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { outcome, times } from '../../test/support/http';
import { pdfText } from '../../test/support/pdf';
import { picture, samplePhoto } from '../../test/support/samples';
import { signInAt } from '../../test/support/stack';
import { stackForFile } from '../../test/support/stackForFile';

let now;
const stack = await stackForFile({ now: () => new Date(now) });

async function readyToIssue(time, engineerColumns = {}) {
  now = time;
  const engineer = await stack.addEngineer(engineerColumns);
  const job = await stack.addJob(engineer, { status: 'on_site' });
  const api = await stack.signIn(engineer);
  await api.completeVisit(job, { at: time });
  return { engineer, job, api, record: await api.signedDraft(job) };
}

test.each([
  ['on 10 March', '2021-03-10T11:00:00Z', 'AW-2021-000001', '2022-03-09'],
  [
    'at 00:30 in summer time',
    '2022-06-30T23:30:00Z',
    'AW-2022-000001',
    '2023-06-30',
  ],
  [
    'in the last second of a year',
    '2022-12-31T23:59:59Z',
    'AW-2022-000002',
    '2023-12-30',
  ],
  [
    'in the first second of a year',
    '2023-01-01T00:00:00Z',
    'AW-2023-000001',
    '2023-12-31',
  ],
  ['on a leap day', '2024-02-29T12:00:00Z', 'AW-2024-000001', '2025-02-27'],
])(
  'a record issued %s takes the UK’s date',
  async (_, time, serial, nextDue) => {
    const { api, job } = await readyToIssue(time);
    expect((await api.issue(job)).body).toMatchObject({
      serial,
      nextDue,
      nextCheckBy: null,
    });
  },
);

test('a registration is good on its last day in the UK, and no longer', async () => {
  const { api, job } = await readyToIssue('2020-06-30T23:00:00Z', {
    registration_expiry: '2020-06-30',
  });
  expect((await api.issue(job)).body.message).toMatch(
    'expired on 30 June 2020',
  );
  now = '2020-06-30T22:59:00Z';
  expect((await api.issue(job)).body.serial).toBe('AW-2020-000001');
});

test('a late issue says that the next check is needed sooner', async () => {
  const { api, job } = await readyToIssue('2019-03-01T12:00:00Z');
  now = '2019-03-10T12:00:00Z';
  await api.issue(job);
  expect((await api.get('/certificates')).body.certificates).toMatchObject([
    { nextDue: '2020-03-09', nextCheckBy: '2020-03-01' },
  ]);
  expect(
    await pdfText((await api.get(`/records/${job.id}/pdf`)).bytes),
  ).toContain('The next check is needed by 1 March 2020');
});

test('an issued record keeps its own copy of the details, and not even its owner can change it', async () => {
  const { api, job, engineer, record } = await readyToIssue(
    '2018-03-10T12:00:00Z',
  );
  const { body: issued } = await api.issue(job);
  await stack.office.sql(`update customer set town = 'York' where id = $1`, [
    job.customerId,
  ]);
  await stack.office.sql(
    `update engineer set full_name = 'New Name' where id = $1`,
    [engineer.id],
  );
  now = '2018-09-01T12:00:00Z';

  expect((await api.issue(job)).body).toEqual(issued);
  expect(
    await pdfText((await api.get(`/records/${job.id}/pdf`)).bytes),
  ).toMatch(/Leeds, LS8 1NT.*Morgan Tranter/);
  for (const statement of [
    `update gas_safety_record set state = 'draft' where id = $1`,
    'delete from gas_safety_record where id = $1',
    'update appliance_check set flue_ok = false where record_id = $1',
    'delete from appliance_check where record_id = $1',
    'insert into defect (record_id) values ($1)',
  ]) {
    await expect(stack.sql(statement, [record.jobId])).rejects.toThrow(
      'an issued record cannot be changed',
    );
  }
});

test('a mail outage does not undo an issue, and the PDF is sent afterwards', async () => {
  const { api, job } = await readyToIssue('2017-03-10T12:00:00Z');
  await stack.mailTo('');
  await stack.inbox.stop();
  expect(outcome(await api.issue(job))).toBe('200');
  await expect
    .poll(() =>
      stack.sql('select from mail_queue.jobs where last_error is not null'),
    )
    .toHaveLength(1);
  await stack.inbox.start();

  const [{ attachments }] = await stack.mailTo(job.customerEmail);
  expect(attachments[0].filename).toBe('AW-2017-000001.pdf');
  expect(
    attachments[0].content.equals(
      (await api.get(`/records/${job.id}/pdf`)).bytes,
    ),
  ).toBe(true);
});

test('a PDF that can’t be stored uses no serial', async () => {
  const { api, job } = await readyToIssue('2016-03-10T12:00:00Z');
  const incoming = `${stack.mediaDir}/incoming`;
  await rename(incoming, `${incoming}-away`);
  const failed = await api.issue(job);
  await rename(`${incoming}-away`, incoming);

  expect(outcome(failed)).toBe('507 storage_failed');
  expect((await api.issue(job)).body.serial).toBe('AW-2016-000001');
  expect(await stack.mailTo(job.customerEmail)).toHaveLength(1);
});

test.each([
  ['n/a', null],
  [' One@Example.com; two@example.com', 'one@example.com'],
  ['Jo Bloggs <jo@example.com>', 'jo@example.com'],
])(
  'with %j as the customer’s address, the app is told truly where mail goes',
  async (email, address) => {
    now = '2014-03-10T12:00:00Z';
    const { api, job } = await stack.engineerWithJob({
      status: 'completed',
      customer: { email },
    });
    await api.signedDraft(job);
    expect((await api.get('/jobs')).body.jobs[0].customer.email).toBe(address);
    expect((await api.issue(job)).body.customerEmail).toBe(address);
    expect(await stack.mailTo(address)).toHaveLength(address ? 1 : 0);
  },
);

test('a reassigned draft must be signed again, and its visit cannot be reopened', async () => {
  const { job } = await readyToIssue('2014-03-10T12:00:00Z');
  const { api, engineer } = await stack.engineerWithJob();
  await stack.reassignJob(job, engineer);
  expect((await api.issue(job)).body.message).toBe(
    "Add the engineer's signature.",
  );
  await expect(
    stack.office.sql(`update job set status = 'assigned' where id = $1`, [
      job.id,
    ]),
  ).rejects.toThrow('book a new job');
});

test('letters that would print as boxes are refused by name, and the smallest signature prints', async () => {
  const { api, job } = await readyToIssue('2013-03-10T12:00:00Z');
  await api.signedDraft(job, { ownerName: '王伟 Wang' });
  expect((await api.issue(job)).body.message).toContain('“王伟”');
  const { body } = await api.upload(
    samplePhoto(job, 'signature'),
    await picture(1, 1).jpeg().toBuffer(),
  );
  await api.signedDraft(job, { customerSignatureKey: body.storageKey });
  expect((await api.issue(job)).body.serial).toBe('AW-2013-000001');
});

test('100 records issued at once on two instances, among repeats and failures, get serials with no gaps and one mail each', async () => {
  now = '2015-03-10T12:00:00Z';
  const engineer = await stack.addEngineer();
  const apis = [
    await stack.signIn(engineer),
    await signInAt((await stack.startInstance()).url, engineer),
  ];
  const jobs = [];
  for (let index = 0; index < 120; index++) {
    jobs.push(await stack.addJob(engineer, { status: 'completed' }));
    await apis[0].signedDraft(
      jobs[index],
      { 0: { tightnessPass: null }, 6: { ownerName: 'Fails late' } }[
        index % 12
      ],
    );
  }
  // Fails at commit, when a serial has been taken and the PDF written.
  await stack.sql(`create constraint trigger late after update on gas_safety_record initially deferred for each row
    when (new.owner_name = 'Fails late') execute function internal.refuse_change('late')`);

  const replies = await times(120, index =>
    Promise.all(apis.map(api => api.issue(jobs[index]))),
  );

  const serials = replies
    .map(([one, other]) =>
      one.body.serial === other.body.serial ? one.body.serial : 'two serials',
    )
    .filter(Boolean);
  const expected = Array.from(
    { length: 100 },
    (_, index) => `AW-2015-${String(index + 1).padStart(6, '0')}`,
  );
  expect(serials.sort()).toEqual(expected);
  for (const [index, job] of jobs.entries()) {
    expect(await stack.mailTo(job.customerEmail)).toHaveLength(
      index % 6 ? 1 : 0,
    );
  }

  const { body: first } = await apis[0].get('/certificates');
  const { body: second } = await apis[1].get(
    `/certificates?before=${first.next}`,
  );
  expect(
    [...first.certificates, ...second.certificates].map(({ serial }) => serial),
  ).toEqual(expected.reverse());
  expect(second.next).toBeNull();
}, 180_000);
