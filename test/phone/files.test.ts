import { expect, test } from 'vitest';
import { failWith, unreachable } from '../memory-api/faults';
import { jpeg } from '../support/samples';
import { onSite } from './phone';
import { fromCamera } from './taps';
import { DAY, HOUR, MINUTE, SECOND } from './virtualClock';

const filesOf = (...photos) =>
  photos.map(({ id }) => expect.stringContaining(id));

async function reopenAfter({ clock, phone }, ms) {
  await clock.pass(ms);
  await phone.launch();
  await clock.pass(MINUTE);
}

const photographFrontage = ({ work }, job) =>
  work.pictures.keep(job.id, 'no_access', fromCamera(), photo =>
    work.drafts.noAccess.save(job.id, { photo, attempts: [], note: '' }),
  );

test('an uploaded picture stays until a day after its job closes, and is fetched again to be shown', async () => {
  const day = await onSite();
  const { phone, device, job } = day;
  const { photo } = await phone.logNoAccess(job);
  await reopenAfter(day, 23 * HOUR);
  expect(phone.storedFiles()).toEqual(filesOf(photo));
  await reopenAfter(day, HOUR);
  expect(phone.storedFiles()).toEqual([]);

  expect(await phone.work.pictures.uriOf(photo.id)).toContain(photo.id);
  expect([...device.stored.files.values()]).toEqual([jpeg.toString('base64')]);
});

test.each([
  ['is waiting', ({ api }) => api.disrupt(/./, unreachable)],
  ['has failed', ({ api }) => api.disrupt(/photos/, failWith('internal'))],
  [
    'belongs to a reassigned job',
    ({ api, job }) => api.reassignJob(job, api.addEngineer()),
  ],
])(
  'a picture that %s outlasts days, restarts and a sign-out',
  async (_, arrange) => {
    const day = await onSite();
    arrange(day);
    const { photo } = await day.phone.logNoAccess(day.job);
    await reopenAfter(day, 2 * DAY);
    await day.phone.signOut();
    await reopenAfter(day, MINUTE);
    expect(day.phone.storedFiles()).toEqual(filesOf(photo));
  },
);

test('a picture stays while its upload is on disk in a form that this release cannot read', async () => {
  const day = await onSite();
  const { api, phone, device, job } = day;
  api.disrupt(/./, unreachable);
  const photo = await phone.addPhoto(job, 'before');
  device.stored.keyValues.set(phone.storedKeys(/queue/)[0], '{');
  await reopenAfter(day, 0);
  expect(phone.changes()).toEqual([]);
  expect(phone.storedFiles()).toEqual(filesOf(photo));
});

test('a draft’s picture stays, and goes when it is retaken', async () => {
  const day = await onSite();
  const first = await photographFrontage(day.phone, day.job);
  await reopenAfter(day, 2 * DAY);
  expect(day.phone.storedFiles()).toEqual(filesOf(first));

  const second = await photographFrontage(day.phone, day.job);
  await day.clock.pass(MINUTE);
  expect(day.phone.storedFiles()).toEqual(filesOf(second));
});

test('a sweep that falls due while a picture is being saved leaves it alone', async () => {
  const { clock, api, phone, job } = await onSite({ storageMs: 400 });
  await clock.pass(MINUTE);
  phone.runtime.catchUp();
  await clock.pass(2 * SECOND);
  const photo = await clock.finish(phone.addPhoto(job, 'before'));
  await clock.pass(MINUTE);
  expect(api.bytesOf(photo)).toEqual(jpeg);
  expect(phone.storedFiles()).toEqual(filesOf(photo));
});

test('signing out removes the pictures that the server has, and no others', async () => {
  const { clock, api, phone, job, nextJob } = await onSite();
  await phone.addPhoto(job, 'before');
  await clock.pass();
  api.disrupt(/./, unreachable);
  const unsent = [
    await phone.addPhoto(job, 'after'),
    await photographFrontage(phone, nextJob),
  ];
  await phone.signOut();
  await clock.pass(MINUTE);
  expect(phone.storedFiles()).toEqual(filesOf(...unsent));
});

test('a picture whose file has gone fails at once with the reason, and holds up no other', async () => {
  const { clock, api, phone, device, job } = await onSite();
  api.disrupt(/./, unreachable);
  await phone.addPhoto(job, 'before');
  await clock.pass();
  device.stored.files.clear();
  const other = await phone.addPhoto(job, 'before');
  api.heal();
  await clock.pass(SECOND);
  expect(phone.changes()).toMatchObject([
    { standing: 'failed', problem: 'This picture is no longer on the phone.' },
  ]);
  expect(api.visitOf(job).photos).toEqual([other]);
});

test('a full phone refuses a photo with the reason, and still sends what it holds', async () => {
  const { clock, api, phone, device, job } = await onSite();
  api.disrupt(/./, unreachable);
  const earlier = await phone.addPhoto(job, 'before');
  device.full = true;
  await expect(phone.addPhoto(job, 'after')).rejects.toThrow(
    'Free some storage',
  );

  api.heal();
  await clock.pass(MINUTE);
  expect(api.visitOf(job).photos).toEqual([earlier]);
  expect(phone.sync.visitOf(job.id).photos).toEqual([earlier]);
  expect(phone.changes()).toEqual([]);
});

test('a photo whose file takes the last of the space gives it back', async () => {
  const { clock, phone, device, job } = await onSite({ storageMs: 10 });
  await clock.pass(MINUTE);
  const adding = phone.addPhoto(job, 'before');
  await clock.pass(15);
  expect(phone.storedFiles()).toHaveLength(1);
  device.full = true;

  await expect(clock.finish(adding)).rejects.toThrow('Free some storage');
  await clock.pass(MINUTE);
  expect(phone.storedFiles()).toEqual([]);
});

test('a full phone still shows a picture from the server', async () => {
  const { clock, phone, device, job } = await onSite();
  const photo = await phone.addPhoto(job, 'before');
  await clock.pass();
  device.stored.files.clear();
  device.full = true;
  expect(await phone.work.pictures.uriOf(photo.id)).toBe(fromCamera().uri);
});
