import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { outcome, times } from '../../test/support/http';
import { stackForFile } from '../../test/support/stackForFile';
import { keepHouse } from '../src/housekeeping';

const stack = await stackForFile({
  env: {
    MAP_TILE_URL: 'https://{s}.tiles.example/{z}/{x}/{y}.png',
    MAP_ATTRIBUTION: '<b>Maps</b>',
  },
});
const customer = stack.stranger();
const view = async ({ token }) =>
  (await customer.get(`/track/${token}/position`)).body;
const age = (link, column, by) =>
  stack.sql(
    `update tracking_session set ${column} = ${column} - $2::interval where id = $1`,
    [link.id, by],
  );

async function journey(columns = {}) {
  const day = await stack.engineerWithJob(columns);
  return { ...day, link: await day.api.share(day.job) };
}

test('a live link gives the position, the estimate and a first name, and nothing else of the engineer', async () => {
  const { link, engineer } = await journey();
  expect(link.url).toBe(`${stack.url}/track/${link.token}`);
  expect(await view(link)).toMatchObject({
    state: 'live',
    firstName: 'Morgan',
    lat: 53.8123,
    lng: -1.5432,
    etaMinutes: 12,
  });

  const page = await customer.get(`/track/${link.token}.`);
  expect(page.body).toContain('Arriving in about 12 minutes');
  expect(page.body).not.toMatch(
    new RegExp(`Tranter|07700|${engineer.email}|<b>`),
  );
  expect(page.headers.get('referrer-policy')).toBe('no-referrer');
  expect(page.headers.get('content-security-policy')).toContain(
    'https://*.tiles.example',
  );
});

test.each([
  ['arrival', 'arrived', ({ api, job }) => api.move(job, 'on_site')],
  [
    'Stop sharing',
    'ended',
    ({ api, link }) => api.post(`/tracking/${link.id}/end`),
  ],
  [
    'Stop sharing and then arrival',
    'ended',
    ({ api, job, link }) =>
      api.post(`/tracking/${link.id}/end`).then(() => api.move(job, 'on_site')),
  ],
  ['a newer link', 'ended', ({ api, job }) => api.share(job)],
  ['no access', 'ended', ({ api, job }) => api.logNoAccess(job)],
  [
    'the last session ending',
    'ended',
    ({ engineer }) => stack.endSessions(engineer),
  ],
  ['cancellation', 'ended', ({ job }) => stack.cancelJob(job)],
  [
    'reassignment',
    'ended',
    async ({ job }) => stack.reassignJob(job, await stack.addEngineer()),
  ],
  [
    'deactivation',
    'ended',
    ({ engineer }) =>
      stack
        .setActive(engineer, false)
        .then(() => stack.setActive(engineer, true)),
  ],
  ['three hours', 'expired', ({ link }) => age(link, 'started_at', '3 hours')],
])(
  'after %s the link says %s, and no coordinate is served or taken',
  async (_, state, end) => {
    const day = await journey();
    await end(day);
    const late = await day.api.patch(`/tracking/${day.link.id}`, {
      lat: 53.9,
      lng: -1.6,
    });
    expect([401, 404, 409]).toContain(late.status);
    expect(await view(day.link)).toEqual({ state, words: expect.anything() });
    expect((await customer.get(`/track/${day.link.token}`)).body).not.toMatch(
      /53\.\d|miles/,
    );
  },
);

test('a link expires 30 minutes after it ends, and then looks like one that never existed', async () => {
  const { api, job, link } = await journey();
  await api.move(job, 'on_site');
  await age(link, 'ended_at', '29 minutes');
  expect((await view(link)).state).toBe('arrived');
  await age(link, 'ended_at', '1 minute');
  for (const token of ['0'.repeat(32), '%00', "'"]) {
    expect(await view(link)).toEqual(await view({ token }));
  }
});

test('an old position says when it was updated, and its estimate is a time until that has passed', async () => {
  const { link } = await journey();
  const wait = by =>
    Promise.all([age(link, 'last_at', by), age(link, 'eta_at', by)]);
  await wait('3 minutes');
  expect((await view(link)).words).toMatchObject({
    estimate: expect.stringMatching(/^Expected at about \d\d:\d\d$/),
    warning: expect.stringMatching(/^Position last updated at \d\d:\d\d\.$/),
  });
  await wait('10 minutes');
  expect((await view(link)).words.estimate).toBe('');
});

test('a link is mailed once, however often and however late it is asked for', async () => {
  const { api, job } = await stack.engineerWithJob({ status: 'travelling' });
  const ask = () => api.post('/tracking', { id: job.id, jobId: job.id });
  const replies = await times(6, ask);
  await stack.mailTo(job.customerEmail);
  await api.move(job, 'on_site');
  const { url } = (await ask()).body;

  expect(replies.map(({ body }) => body.url)).toEqual(Array(6).fill(url));
  expect(await stack.mailTo(job.customerEmail)).toMatchObject([
    { text: expect.stringContaining(url) },
  ]);
  expect(
    outcome(await api.post('/tracking', { id: randomUUID(), jobId: job.id })),
  ).toBe('409 not_travelling');
});

test('a link that could not be mailed during the journey is not mailed after it', async () => {
  await stack.mailTo('');
  await stack.inbox.stop();
  const { api, job } = await journey();
  await expect
    .poll(() =>
      stack.sql('select from mail_queue.jobs where last_error is not null'),
    )
    .toHaveLength(1);
  await api.move(job, 'on_site');
  await stack.inbox.start();
  expect(await stack.mailTo(job.customerEmail)).toEqual([]);
});

test('impossible coordinates and another engineer’s journey are refused', async () => {
  const { api, job, link } = await journey();
  for (const body of [
    { lat: 91, lng: 0 },
    { lat: 0, lng: -181 },
    { lat: '53', lng: 0 },
    { lat: 0, lng: 0, etaMinutes: -1 },
  ]) {
    expect(
      (await api.patch(`/tracking/${link.id}`, body)).body.message,
    ).toMatch(/^(Latitude|Longitude|Give the estimate)/);
  }
  const { api: other } = await stack.engineerWithJob();
  const point = { lat: 0, lng: 0 };
  expect(outcome(await other.patch(`/tracking/${link.id}`, point))).toBe(
    '404 sharing_not_found',
  );
  expect(outcome(await other.post(`/tracking/${link.id}/end`))).toBe(
    '404 sharing_not_found',
  );
  expect(
    outcome(await other.post('/tracking', { id: link.id, jobId: job.id })),
  ).toBe('404 job_not_found');
  expect(outcome(await other.post(`/jobs/${job.id}/route`, point))).toBe(
    '404 job_not_found',
  );
  expect((await view(link)).lat).toBe(53.8123);
});

test('housekeeping wipes the position of a lapsed link, and later the link', async () => {
  const { link } = await journey();
  const stored = () =>
    keepHouse(stack.context).then(() =>
      stack.sql('select last_lat from tracking_session where id = $1', [
        link.id,
      ]),
    );
  expect(await stored()).toEqual([{ last_lat: 53.8123 }]);
  await age(link, 'started_at', '3 hours');
  expect(await stored()).toEqual([{ last_lat: null }]);
  await age(link, 'started_at', '31 days');
  expect(await stored()).toEqual([]);
});

test('no token, position or address reaches the log', async () => {
  const { link, job } = await journey();
  await Promise.all([
    view(link),
    customer.get(`/track/${link.token}`),
    customer.get(`/track/${link.token}/x`),
    stack.mailTo(''),
  ]);
  expect(stack.logLines.join()).toContain('/track/:token');
  expect(stack.logLines.join()).not.toMatch(
    new RegExp(`${link.token}|53\\.8123|${job.customerEmail}`),
  );
});
