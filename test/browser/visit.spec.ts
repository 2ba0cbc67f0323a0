import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { picture } from '../support/samples';
import { expect, test } from './support/fixtures';

const photos = (stack, job) =>
  stack.office.sql('select * from photo where job_id = $1 order by taken_at', [
    job.id,
  ]);
const reports = (stack, job) =>
  stack.office.sql(
    'select findings, parts, state from visit_report where job_id = $1',
    [job.id],
  );

async function openReport(app, stack) {
  const { engineer, job } = await stack.engineerWithJob({ status: 'on_site' });
  await app.signIn(engineer);
  await app.openJob();
  await app.tap('Visit report');
  return { engineer, job };
}

async function chooseFromGallery(app, buffers) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap('Choose from gallery');
  await (
    await chooser
  ).setFiles(
    buffers.map((buffer, index) => ({
      name: `${index}.png`,
      mimeType: 'image/png',
      buffer,
    })),
  );
}

test('acceptance 6: a visit is blocked until it has an after photo, and then shows what was recorded', async ({
  app,
  stack,
}) => {
  const { engineer, job } = await openReport(app, stack);
  await app.review('report-empty');
  await app.field('Findings').fill('The diverter valve had stuck.');
  await app.field('Work done').fill('Replaced the valve.');
  await app.tap('Add a part');
  await app.field('Part name').fill('Diverter valve');
  await app.field('Quantity').fill(' x2');
  await app.addPhoto('before');
  await app.tap('Complete visit');
  await expect(app.text('Add at least one after photo.')).toBeInViewport();
  await app.review('report-blocked');
  expect(await stack.historyOf(job)).toEqual([]);

  await app.addPhoto('after');
  await app.seesNo('Add at least one after photo.');
  await app.tap('Complete visit');
  await app.isOn('Issue gas safety record?');
  await app.review('report-prompt');
  await app.tap('No');
  await app.sees('History');
  await expect
    .poll(() => reports(stack, job))
    .toEqual([
      {
        findings: 'The diverter valve had stuck.',
        parts: [{ name: 'Diverter valve', qty: 2 }],
        state: 'completed',
      },
    ]);
  expect(await photos(stack, job)).toMatchObject([
    { kind: 'before', width: 2048, height: 1536 },
    { kind: 'after', upload_state: 'uploaded' },
  ]);

  await app.signOut();
  await app.signIn(engineer);
  await app.openJob();
  await app.review('job-completed');
  await app.tap('Visit report');
  await app.sees('2 × Diverter valve');
  await expect(
    app.button('After photo 1, Uploaded').locator('img'),
  ).toHaveCount(1);
  await app.review('report-completed');
});

test('what is typed and photographed survives a restart, and Save draft sends it', async ({
  app,
  page,
  stack,
}) => {
  const { job } = await openReport(app, stack);
  await app.simulate({ offline: true });
  await app.field('Findings').fill('Half a sentence ab');
  await app.addPhoto('before');
  await app.addPhoto('before');
  await page.reload();
  await app.openJob();
  await app.tap('Visit report');
  await expect(app.field('Findings')).toHaveValue('Half a sentence ab');
  await app.tap('Before photo 2, Waiting');
  await app.review('report-photo');
  await app.tap('Remove photo');
  await app.tap('Save draft');
  await app.sees('Draft saved.');

  await app.simulate({ offline: false });
  await expect
    .poll(() => reports(stack, job))
    .toMatchObject([{ findings: 'Half a sentence ab', state: 'draft' }]);
  await expect(app.button('Before photo 1, Uploaded')).toBeVisible();
  expect(await photos(stack, job)).toHaveLength(1);
});

test('with the camera denied, the gallery still works, up to ten photos', async ({
  app,
  stack,
}) => {
  const { job } = await openReport(app, stack);
  await app.simulate({ denyCamera: true });
  await app.tap('Add before photo');
  await app.tap('Take a photo');
  await app.sees('You can still choose photos from the gallery.');
  await app.review('report-camera-denied');

  await chooseFromGallery(app, [Buffer.from('not a picture')]);
  await app.sees(/couldn't be read/);
  await chooseFromGallery(
    app,
    Array(10).fill(await picture().png().toBuffer()),
  );
  await app.sees("That's all 10 photos. Remove one to add another.");
  await expect(app.button('Add before photo')).toHaveCount(0);
  await expect.poll(() => photos(stack, job)).toHaveLength(10);
});

test('a full phone, a bad quantity and overlong text are each explained, and nothing typed is lost', async ({
  app,
  stack,
}) => {
  const { job } = await openReport(app, stack);
  await app.simulate({ storageFull: true });
  await app.field('Findings').fill('Still here');
  await app.sees(/Free some storage/);
  await app.review('report-storage-full');
  await app.simulate({ storageFull: false });

  await app.field('Work done').fill('x'.repeat(10_001));
  await app.tap('Add a part');
  await app.field('Quantity').fill('two');
  await app.tap('Save draft');
  await app.sees('Use 10,000 characters or fewer.');
  await app.sees('Enter a whole number from 1 to 9,999.');

  await app.field('Work done').fill('Done');
  await app.tap('Remove part 1');
  await app.tap('Save draft');
  await expect
    .poll(() => reports(stack, job))
    .toMatchObject([{ findings: 'Still here', parts: [] }]);
});

test('a refused photo holds up the completion until it is replaced', async ({
  app,
  page,
  stack,
}) => {
  const { job } = await openReport(app, stack);
  await app.field('Findings').fill('Leak');
  await app.field('Work done').fill('Fixed');
  await app.addPhoto('before');
  await expect.poll(() => photos(stack, job)).toHaveLength(1);
  await page.route(
    '**/api/photos',
    route => route.continue({ postData: 'damaged on the way' }),
    { times: 1 },
  );
  await app.addPhoto('after');
  await expect(app.button('Retry after photo 1')).toBeVisible();
  await app.tap('Complete visit');
  await app.tap('No');

  await app.tap('Visit report');
  await app.tap('After photo 1, Failed');
  await app.review('report-photo-failed');
  expect(await stack.historyOf(job)).toEqual([]);
  await app.tap('Replace with a new photo');
  await expect.poll(() => stack.historyOf(job)).toEqual(['completed']);
});

test('a draft stays readable after its job is reassigned', async ({
  app,
  stack,
}) => {
  const { job } = await openReport(app, stack);
  await app.field('Findings').fill('Flue terminal is loose');
  await stack.reassignJob(job, await stack.addEngineer());
  await app.push();
  await app.tap('Back to Jobs');
  await app.openTab('Profile');
  await app.tap('Sync queue, 1 unsent change');
  await app.sees('Findings: Flue terminal is loose');
  await app.review('sync-stranded');
});

test('acceptance 9: a no-access log saved offline shows at once, and arrives with its photo', async ({
  app,
  stack,
}) => {
  const { engineer, job } = await stack.engineerWithJob();
  await app.signIn(engineer);
  await app.openJob();
  await app.page.context().setOffline(true);
  await app.tap('No access');
  await app.tap('Save');
  await app.sees('Take a photo of the front of the property.');
  await app.sees('Tick at least one attempt.');
  await app.review('no-access-blocked');

  await app.tap('Take a photo');
  await app.page.getByRole('checkbox', { name: 'Card left' }).click();
  await app.page.getByRole('checkbox', { name: 'Knocked' }).click();
  await app.field('Note (optional)').fill('Lights off.');
  await expect(app.button('Take it again')).toBeVisible();
  await app.review('no-access');
  await app.tap('Save');
  await app.tap('No-access log');
  await app.sees('Knocked, Card left');
  await app.review('no-access-saved');
  await app.backToTabs();
  await expect(app.jobRow('No access')).toBeVisible();
  expect(await stack.historyOf(job)).toEqual([]);

  await app.page.context().setOffline(false);
  await expect.poll(() => stack.historyOf(job)).toEqual(['no_access']);
  const [photo] = await photos(stack, job);
  expect(
    await stack.office.sql('select * from no_access_log where job_id = $1', [
      job.id,
    ]),
  ).toMatchObject([
    {
      attempts: ['knocked', 'card_left'],
      note: 'Lights off.',
      photo_id: photo.id,
      lat: 53.8067,
    },
  ]);
  expect(
    (await readFile(join(stack.mediaDir, photo.storage_key))).length,
  ).toBeGreaterThan(10_000);
});

test('a no-access log explains that it needs the camera, and saves with no location', async ({
  app,
  stack,
}) => {
  const { engineer, job } = await stack.engineerWithJob({
    status: 'travelling',
  });
  await app.simulate({ denyCamera: true, denyLocation: true });
  await app.signIn(engineer);
  await app.openJob();
  await app.tap('Back to Travelling');
  await app.tap('No access');
  await app.tap('Take a photo');
  await app.sees(/^The camera is needed/);
  await app.seesNo(/gallery/);
  await app.sees('Location unavailable');
  await app.review('no-access-camera-denied');

  await app.simulate({ denyCamera: false });
  await app.tap('Take a photo');
  await app.page.getByRole('checkbox', { name: 'Called' }).click();
  await expect(app.button('Take it again')).toBeVisible();
  await app.tap('Save');
  await app.sees('History');
  await expect
    .poll(() =>
      stack.office.sql('select lat from no_access_log where job_id = $1', [
        job.id,
      ]),
    )
    .toEqual([{ lat: null }]);
});
