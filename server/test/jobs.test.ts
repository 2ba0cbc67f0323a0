import { randomUUID } from 'node:crypto';
import { jobListSchema } from '@fluebook/contract';
import { addDays } from 'date-fns';
import { expect, test } from 'vitest';
import { outcome, tally, times } from '../../test/support/http';
import { stackForFile } from '../../test/support/stackForFile';

const stack = await stackForFile();
const onDay = days => ({
  window_start: addDays(new Date(), days),
  window_end: addDays(new Date(), days),
});

test('the list that PostgreSQL builds is exactly what the contract describes', async () => {
  const purpose = 'Say "hello" \\ <b>Siân</b>\n';
  const { api, job, engineer } = await stack.engineerWithJob({
    purpose,
    office_notes: null,
  });
  await stack.addJob(engineer, {
    ...onDay(1),
    appliances: [],
    customer: { email: ' ' },
  });
  await api.move(job, 'travelling', { lat: 53.8, lng: -1.5 });

  const { body } = await api.get('/jobs');
  expect(jobListSchema.parse(body)).toEqual(body);
  expect(body.jobs).toMatchObject([
    {
      purpose,
      officeNotes: '',
      customer: { postcode: 'LS8 1NT' },
      appliances: [{ flueType: 'room_sealed' }],
      events: [{ fromStatus: 'assigned', toStatus: 'travelling', lat: 53.8 }],
    },
    { customer: { email: null }, appliances: [], events: [] },
  ]);
});

test('the list has every open job, and those closed in the last 14 days', async () => {
  const engineer = await stack.addEngineer();
  const add = (reference, days, status = 'assigned') =>
    stack.addJob(engineer, { reference, status, ...onDay(days) });
  await stack.cancelJob(await add('old, cancelled today', -500));
  await add('overdue', -400);
  await add('long done', -15, 'completed');
  await add('just done', -13, 'completed');
  await add('far ahead', 400);
  await stack.addJob(await stack.addEngineer());

  const { body } = await (await stack.signIn(engineer)).get('/jobs');
  expect(body.jobs.map(job => job.reference)).toEqual([
    'old, cancelled today',
    'overdue',
    'just done',
    'far ahead',
  ]);
});

test('a move sent ten times at once lands once, with the time of the tap', async () => {
  const { api, job } = await stack.engineerWithJob();
  const move = { id: randomUUID(), at: '2026-07-01T09:30:00+01:00' };
  expect(
    tally(await times(10, () => api.move(job, 'travelling', move))),
  ).toEqual({ 204: 10 });
  expect(
    await stack.sql('select id, at from job_event where job_id = $1', [job.id]),
  ).toEqual([{ id: move.id, at: '2026-07-01T08:30:00.000Z' }]);
});

test('a move from a clock that is ahead is accepted, and not dated in the future', async () => {
  const { api, job } = await stack.engineerWithJob();
  expect(
    outcome(await api.move(job, 'travelling', { at: addDays(new Date(), 1) })),
  ).toBe('204');
  expect(await stack.sql('select from job_event where at > now()')).toEqual([]);
});

test('of five jobs started at once one becomes active, and the office is bound too', async () => {
  const { api, engineer } = await stack.engineerWithJob();
  const jobs = await times(5, () => stack.addJob(engineer));
  expect(
    tally(await Promise.all(jobs.map(job => api.move(job, 'travelling')))),
  ).toEqual({
    204: 1,
    '409 another_job_active': 4,
  });
  await expect(stack.addJob(engineer, { status: 'on_site' })).rejects.toThrow(
    'one_active_job_per_engineer',
  );
});

test.each([
  [{ window_end: new Date(0) }, 'job_window_ends_after_it_starts'],
  [{ window_start: '0027-03-09' }, 'job_window_is_a_real_date'],
  [{ customer: { lat: 'NaN' } }, 'latitude'],
])(
  'the office is told of a row that no phone could show: %j',
  async (columns, constraint) => {
    await expect(
      stack.addJob(await stack.addEngineer(), columns),
    ).rejects.toThrow(constraint);
  },
);

test.each([
  `update job set purpose = 'Changed' where customer_id = $1`,
  `update customer set phone = 'Changed' where id = $1`,
  `update customer_appliance set make = 'Changed' where customer_id = $1`,
  `insert into customer_appliance (customer_id, location, type) values ($1, 'Loft', 'Boiler')`,
  'delete from customer_appliance where customer_id = $1',
  'delete from job where customer_id = $1',
])('the very next list shows: %s', async statement => {
  const { api, job } = await stack.engineerWithJob();
  const list = async () => (await api.get('/jobs')).body;
  const before = await list();
  expect(await list()).toEqual(before);
  await stack.office.sql(statement, [job.customerId]);
  expect(await list()).not.toEqual(before);
});
