import { expect, test } from './support/fixtures';

const links = (stack, job) =>
  stack.office.sql(
    'select * from tracking_session where job_id = $1 order by started_at',
    [job.id],
  );

async function setOff(app, stack, columns = {}, conditions = {}) {
  const { engineer, job } = await stack.engineerWithJob(columns);
  await app.simulate(conditions);
  await app.signIn(engineer);
  await app.openJob();
  await app.startTravel('Share location and start');
  return job;
}

test('acceptance 4 and 5: the customer watches the marker move, and then sees the arrival', async ({
  app,
  stack,
  openMailedLink,
}) => {
  const job = await setOff(app, stack);
  await app.sees('Sharing location with customer');
  await app.sees('Approximate, from the straight-line distance');
  await app.review('travelling');
  expect(await stack.historyOf(job)).toEqual(['travelling']);
  expect((await links(stack, job))[0].token).toHaveLength(32);
  expect(await app.simulated('awake')).toBe(true);

  const customer = await openMailedLink(job.customerEmail);
  await customer.isOn('Morgan is on the way');
  await customer.sees(/^Arriving in about \d+ minutes$/);
  await customer.review('page-tracking');
  const marker = () => customer.page.locator('.marker.engineer').boundingBox();
  const before = await marker();
  await app.simulate({ position: { lat: 53.815, lng: -1.52 } });
  await expect.poll(marker, { timeout: 30_000 }).not.toEqual(before);

  await app.tap('Arrived');
  await app.isOn('Visit report');
  await customer.isOn('The engineer has arrived');
  await expect(customer.page.locator('.marker.engineer')).toHaveCount(0);
  await customer.review('page-tracking-arrived');
  expect(await stack.historyOf(job)).toEqual(['travelling', 'on_site']);
  expect(await app.simulated('awake')).toBe(false);
});

test('acceptance 12: an expired link says so, and gives no position', async ({
  app,
  page,
  stack,
}) => {
  const { api, job } = await stack.engineerWithJob();
  const { id, url } = await api.share(job);
  await stack.sql(
    'update tracking_session set expires_at = now() where id = $1',
    [id],
  );
  const html = await (await page.goto(url)).text();
  await app.isOn('This link is no longer active.');
  await app.review('page-tracking-expired');
  expect(
    html + (await (await page.request.get(`${url}/position`)).text()),
  ).not.toMatch(/53\.8|Morgan/);
});

test('the page waits for a first position, and keeps what it has through a failed poll', async ({
  app,
  page,
  stack,
}) => {
  const { api, job } = await stack.engineerWithJob({ status: 'travelling' });
  const { body: link } = await api.post('/tracking', {
    id: job.id,
    jobId: job.id,
  });
  await page.clock.install();
  await page.goto(link.url);
  const poll = () => page.clock.runFor(15_000);
  await app.sees('Their position will appear here in a moment.');
  await app.review('page-tracking-waiting');

  await api.patch(`/tracking/${link.id}`, {
    lat: 53.81,
    lng: -1.54,
    etaMinutes: 65,
  });
  await poll();
  await app.sees('Arriving in about 1 hour 5 minutes');

  await page.route('**/position', route =>
    route.fulfill({ status: 502, body: 'Bad gateway' }),
  );
  await poll();
  await app.sees(/^Reconnecting/);
  await expect(page.locator('.marker.engineer')).toBeVisible();

  await page.unrouteAll();
  await api.post(`/tracking/${link.id}/end`);
  await poll();
  await app.isOn('Tracking has ended.');
  await app.seesNo(/^Reconnecting/);
});

test('with the permission denied, travel starts and no link is sent', async ({
  app,
  stack,
}) => {
  const job = await setOff(app, stack, {}, { denyLocation: true });
  await app.sees("Customer can't see your location");
  await app.review('travelling-denied');
  await expect.poll(() => stack.historyOf(job)).toEqual(['travelling']);
  await app.tap('Allow location');
  await app.tap('Open settings');
  await expect.poll(() => app.simulated('handedOver')).toMatch(/settings/);
  expect(await links(stack, job)).toEqual([]);
  expect(await stack.mailTo(job.customerEmail)).toEqual([]);

  await app.simulate({ denyLocation: false });
  await app.tap('Allow location');
  await app.sees('Sharing location with customer');
});

test('sharing survives a restart, is texted, stopped, and started again with a new link', async ({
  app,
  page,
  stack,
}) => {
  const job = await setOff(app, stack, { customer: { email: null } });
  await app.sees('This customer has no e-mail address, so text them the link.');
  await app.review('travelling-no-email');
  await page.reload();
  await app.openJob();
  await app.review('job-travelling');
  await app.tap('Back to Travelling');
  await app.sees('Sharing location with customer');
  await app.tap('Text the link');
  expect(await app.simulated('handedOver')).toContain(
    `/track/${(await links(stack, job))[0].token}`,
  );

  await app.simulate({ offline: true });
  await app.sees("Customer can't see your location");
  await app.tap('Stop sharing');
  await app.tap('Share location');
  await app.sees('Link not sent yet');
  await app.review('travelling-offline');
  await app.simulate({ offline: false });
  await app.sees('Sharing location with customer');
  expect((await links(stack, job)).map(link => link.ended_at === null)).toEqual(
    [false, true],
  );
});

test('the prompt can be cancelled, and a cancelled job ends the journey on screen', async ({
  app,
  stack,
}) => {
  const { engineer, job } = await stack.engineerWithJob();
  await app.signIn(engineer);
  await app.openJob();
  await app.tap('Start travel');
  await app.review('travel-prompt');
  await app.tap('Cancel');
  await app.startTravel();
  await app.sees("You aren't sharing this journey.");
  await expect.poll(() => stack.historyOf(job)).toEqual(['travelling']);

  await stack.cancelJob(job);
  await app.push();
  await app.sees('The job is now marked Cancelled.');
  await app.review('travelling-over');
});
