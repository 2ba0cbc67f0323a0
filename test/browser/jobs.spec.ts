import { addDays, addHours, set } from 'date-fns';
import { expect, test } from './support/fixtures';

function onDay(days) {
  const start = set(addDays(new Date(), days), { hours: 10, minutes: 30 });
  return { window_start: start, window_end: addHours(start, 2) };
}

test('acceptance 2 and 3: no jobs, and then a refresh brings one under Today', async ({
  app,
  stack,
}) => {
  const engineer = await stack.addEngineer();
  await app.signIn(engineer);
  await app.sees('No jobs assigned.');
  await app.review('jobs-empty');

  await stack.addJob(engineer, {
    visit_type: 'gas_safety',
    customer: { postcode: 'ls62ab' },
  });
  await app.tap('Refresh');
  await app.isOn('Today');
  await expect(app.jobRow()).toHaveAccessibleName(
    /Okoro, LS6 2AB, Gas safety, Assigned/,
  );
});

test('jobs are grouped, and open from the cache with no signal', async ({
  app,
  page,
  stack,
}) => {
  const engineer = await stack.addEngineer();
  const add = (full_name, columns) =>
    stack.addJob(engineer, { customer: { full_name }, ...columns });
  await add('Łukasz Nowak', { ...onDay(2), visit_type: 'install' });
  await add('Graham Hale', { ...onDay(-2), status: 'completed' });
  await add('Nasreen Iqbal', { ...onDay(-3), status: 'no_access' });
  await add('Orla Featherstonehaugh-Cholmondeley', { status: 'travelling' });
  await add('Helen Ashdown', onDay(-2));
  await app.signIn(engineer);
  await app.simulate({ offline: true });
  await page.reload();

  await expect(page.getByRole('heading').or(app.jobRow())).toContainText([
    'Jobs',
    'Today',
    'Ashdown',
    'Featherstonehaugh',
    'Upcoming',
    'Nowak',
    'Completed',
    'Hale',
    'Iqbal',
  ]);
  await app.sees(/^Offline/);
  await app.review('jobs-offline');
});

test('a first load shows its progress, and a failure can be retried', async ({
  app,
  page,
  stack,
}) => {
  const { engineer } = await stack.engineerWithJob();
  const held = [];
  await page.route('**/jobs', route => held.push(route));
  await app.submitSignIn(engineer);
  await expect(
    page.getByRole('progressbar', { name: 'Loading jobs' }),
  ).toBeVisible();
  await app.review('jobs-loading');

  await held[0].abort();
  await app.sees("Your jobs haven't loaded.");
  await app.review('jobs-failed');
  await page.unrouteAll();
  await app.tap('Refresh');
  await expect(app.jobRow()).toBeVisible();
});

test('Job detail shows the job, reaches the customer, and says when it is taken away', async ({
  app,
  stack,
}) => {
  const { engineer, job } = await stack.engineerWithJob({
    office_notes: 'Park at the <b>rear</b>.',
  });
  await app.signIn(engineer);
  await app.openJob();
  for (const detail of [
    '14 Sample Terrace',
    'Leeds LS8 1NT',
    'Adaeze Okoro',
    'No hot water.',
    'Combi boiler · Calder C30 · Kitchen',
    'Park at the <b>rear</b>.',
    /^Assigned · /,
  ]) {
    await app.sees(detail);
  }
  await app.review('job-detail');

  await app.tap('Call');
  expect(await app.simulated('handedOver')).toBe('tel:07700900123');
  await app.tap('Message');
  expect(await app.simulated('handedOver')).toBe('sms:07700900123');

  await stack.reassignJob(job, await stack.addEngineer());
  await app.push();
  await app.sees('This job is no longer assigned to you.');
  await app.review('job-gone');
  await app.tap('Back to Jobs');
  await app.sees('No jobs assigned.');
});

test('Start travel names the job that is still active, and leads to it', async ({
  app,
  stack,
}) => {
  const { engineer } = await stack.engineerWithJob();
  const active = await stack.addJob(engineer, {
    status: 'on_site',
    customer: { full_name: 'Graham Hale' },
  });
  await app.signIn(engineer);
  await app.openJob('Okoro');
  await app.tap('Start travel');
  await app.sees(new RegExp(`${active.reference} \\(Hale`));
  await app.review('job-other-active');

  await app.tap('Call the office');
  expect(await app.simulated('handedOver')).toBe('tel:01134960100');
  await app.tap('Go to that job');
  await app.isOn(`Job ${active.reference}`);
});
