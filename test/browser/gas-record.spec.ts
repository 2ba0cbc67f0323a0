import { pdfText } from '../support/pdf';
import { expect, test } from './support/fixtures';

const CHECKS = ['Safety device OK', 'Ventilation OK', 'Flue OK', 'Safe to use'];

const records = (stack, job) =>
  stack.sql('select * from gas_safety_record where job_id = $1', [job.id]);
const pdfPages = app => app.page.frameLocator('iframe').locator('canvas, img');

async function openRecord(app, stack, columns = {}, engineerColumns = {}) {
  const engineer = await stack.addEngineer(engineerColumns);
  const job = await stack.addJob(engineer, { status: 'completed', ...columns });
  await app.signIn(engineer);
  await app.openJob();
  await app.tap('Gas safety record');
  await app.sees('Same as customer');
  return { engineer, job };
}

async function answer(app, checks = CHECKS) {
  await app.tap('Same as customer');
  for (const check of checks) {
    await app.pill(check, 'Yes').click();
  }
  await app.pill('Gas tightness', 'Pass').click();
}

async function sign(app, signer) {
  await app.tap(`Sign, ${signer}'s signature`);
  const { x, y } = await app.field('Signature pad').boundingBox();
  await app.page.mouse.move(x + 40, y + 150);
  await app.page.mouse.down();
  for (const [index, height] of [60, 160, 90, 140, 100, 120].entries()) {
    await app.page.mouse.move(x + 70 + 32 * index, y + height, { steps: 4 });
  }
  await app.page.mouse.up();
  // Issue is underneath, and the second tap must not reach it.
  await app.button('Save the signature').dblclick({ delay: 60 });
  await expect(app.button(`Sign again, ${signer}'s signature`)).toBeVisible();
}

async function fillAndSign(app) {
  await answer(app);
  await sign(app, 'Engineer');
  await app.field('Customer not present? Give the reason').fill('At work');
}

test('acceptance 7: Issue is blocked by a missing flue check, which is highlighted and in view', async ({
  app,
  stack,
}) => {
  const { job } = await openRecord(app, stack);
  await app.review('record-empty');
  await expect(app.page.getByRole('radio', { checked: true })).toHaveText([
    /Room sealed/,
  ]);
  await answer(
    app,
    CHECKS.filter(check => check !== 'Flue OK'),
  );
  await app.tap("Sign, Engineer's signature");
  await app.sees('Put the highlighted fields right before anyone signs.');

  await app.field("Owner's name").click();
  await app.tap('Issue');
  await expect(app.text('Answer this check.')).toBeInViewport();
  await expect(app.pill('Flue OK', 'Yes')).toBeInViewport();
  await app.sees("Add the engineer's signature.");
  await app.review('record-blocked');
  await app.pill('Flue OK', 'Yes').click();
  await app.seesNo('Answer this check.');
  expect(await records(stack, job)).toEqual([]);
});

test('acceptance 8: issued on 10 March 2026, it is due on 9 March 2027, is mailed, and opens in Certificates', async ({
  app,
  page,
  stack,
}) => {
  stack.clock.fixedAt = '2026-03-10T11:00:00Z';
  const { job } = await openRecord(app, stack);
  await answer(app);
  await app.field('CO/CO2 ratio').fill('0,0004');
  await sign(app, 'Engineer');
  await sign(app, 'Customer');
  await app.review('record-signed');
  await app.tap('Preview');
  await expect(pdfPages(app)).toHaveCount(1);
  await app.review('record-preview');
  await app.tap('Back');
  await app.tap('Issue');
  await app.isOn('Record issued');
  await app.sees('9 March 2027');
  await app.review('record-issued');

  const [{ serial, next_due }] = await records(stack, job);
  expect([serial, next_due]).toEqual([
    expect.stringMatching(/^AW-2026-\d{6}$/),
    '2027-03-09',
  ]);
  const [mail] = await stack.mailTo(job.customerEmail);
  expect(await pdfText(mail.attachments[0].content)).toMatch(
    /AW-2026-.*9 March 2027.*0\.0004/,
  );

  await app.tap('Back to Jobs');
  await app.openTab('Certificates');
  await app.sees('Next due 9 March 2027');
  await app.review('certificates');
  await app.tap(new RegExp(serial));
  await expect(pdfPages(app)).toHaveCount(1);
  await app.review('certificate');

  await app.simulate({ offline: true });
  await page.reload();
  await app.openTab('Certificates');
  await app.tap(new RegExp(serial));
  await expect(pdfPages(app)).toHaveCount(1);
  await app.tap('Resend');
  await expect.poll(() => app.simulated('handedOver')).toBe(`${serial}.pdf`);
});

test('acceptance 10: an immediately dangerous defect fixes safe-to-use to No', async ({
  app,
  stack,
}) => {
  const { job } = await openRecord(app, stack, { customer: { email: null } });
  await answer(app);
  await app.tap('Add a defect');
  await app.review('record-defect-place');
  await app.tap('1. Combi boiler, Kitchen');
  await app.pill('Warning category', 'Immediately Dangerous').click();
  await app.field('Description').fill('The flue joint has parted.');
  await app.field('Action taken').fill('Capped off and labelled.');
  await expect(app.pill('Safe to use', 'No')).toBeChecked();
  await expect(app.pill('Safe to use', 'Yes')).toBeDisabled();
  await app.pill('Safe to use', 'No').scrollIntoViewIfNeeded();
  await app.review('record-dangerous');

  await sign(app, 'Engineer');
  await sign(app, 'Customer');
  await app.tap('Issue');
  await app.sees('This customer has no e-mail address.');
  await app.review('record-issued-no-email');
  await app.tap('Share the PDF');
  await expect.poll(() => app.simulated('handedOver')).toMatch(/^AW-.*\.pdf$/);
  expect(
    await stack.sql(
      'select safe_to_use from appliance_check where record_id = $1',
      [job.id],
    ),
  ).toEqual([{ safe_to_use: false }]);
});

test('filling a blank keeps the signatures, and changing an answer clears them after a warning', async ({
  app,
  stack,
}) => {
  await openRecord(app, stack);
  await answer(app);
  await app.tap("Sign, Engineer's signature");
  await app.tap('Save the signature');
  await app.sees('Sign in the box first.');
  await app.review('signature');
  await app.tap('Back');
  await sign(app, 'Engineer');

  await app.field('Operating pressure (mbar)').pressSequentially('20.5');
  await app.pill('Flue type', 'Flueless').click();
  await app.isOn('Change a signed record?');
  await app.review('record-unsign');
  await app.tap('Cancel');
  await expect(app.pill('Flue type', 'Room sealed')).toBeChecked();
  await expect(app.button("Sign again, Engineer's signature")).toBeVisible();

  await app.pill('Flue type', 'Flueless').click();
  await app.tap('Clear signatures');
  await expect(app.button("Sign, Engineer's signature")).toBeVisible();
  await expect(app.pill('Flue OK', 'No flue')).not.toBeChecked();
  await expect(app.field('Operating pressure (mbar)')).toHaveValue('20.5');
});

test('removing an appliance takes its defects, and leaves the others as they were', async ({
  app,
  stack,
}) => {
  await openRecord(app, stack, {
    appliances: [
      { location: 'Cellar' },
      { type: 'Hob', flue_type: 'flueless' },
    ],
  });
  await app.pill('Flue OK', 'No flue').click();
  for (const place of ['1. Combi boiler, Cellar', '2. Hob, Kitchen']) {
    await app.tap('Add a defect');
    await app.tap(place);
    await app.field('Description').last().fill(place);
  }
  await app.tap('Remove appliance 1');
  await app.isOn('Remove appliance 1 and its defects?');
  await app.tap('Remove');
  await expect(app.field('Type')).toHaveValue('Hob');
  await expect(app.pill('Flue OK', 'No flue')).toBeChecked();
  await expect(app.field('Description')).toHaveValue('2. Hob, Kitchen');
  await app.sees('1. Hob, Kitchen');
});

test('offline, a record survives a restart, waits, and then issues by itself', async ({
  app,
  page,
  stack,
}) => {
  const { job } = await openRecord(app, stack);
  await app.simulate({ offline: true });
  await fillAndSign(app);
  await app.tap('Preview');
  await app.sees('A preview needs a connection.');
  await app.review('record-preview-offline');
  await page.reload();
  await app.openJob();
  await app.tap('Gas safety record');
  await app.tap('Issue');
  await app.sees('Will issue when online');
  await app.review('record-waiting');

  await app.simulate({ offline: false });
  await app.isOn('Record issued');
  expect(await records(stack, job)).toMatchObject([
    { state: 'issued', customer_absent_reason: 'At work' },
  ]);
});

test('an expired registration is refused with the reason, and the record reopens whole', async ({
  app,
  stack,
}) => {
  const { engineer } = await openRecord(
    app,
    stack,
    {},
    { registration_expiry: '2020-01-31' },
  );
  await app.sees('Your registration expired on 31 January 2020.');
  await fillAndSign(app);
  await app.tap('Issue');
  await app.sees("This record wasn't issued.");
  await expect(app.field("Owner's name")).toHaveValue('Adaeze Okoro');
  await app.review('record-rejected');

  await stack.office.sql(
    `update engineer set registration_expiry = '2099-01-01' where id = $1`,
    [engineer.id],
  );
  await app.tap('Issue');
  await app.isOn('Record issued');
});

test('Certificates says when it can’t load, and when there are none', async ({
  app,
  stack,
}) => {
  await app.signIn(await stack.addEngineer());
  await app.simulate({ offline: true });
  await app.openTab('Certificates');
  await app.sees("Couldn't load your certificates.");
  await app.review('certificates-failed');
  await app.simulate({ offline: false });
  await app.sees('No certificates yet.');
  await app.review('certificates-empty');
});
