import { Buffer } from 'node:buffer';
import { readdir, utimes, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { afterEach, expect, test } from 'vitest';
import { outcome, tally, times } from '../../test/support/http';
import {
  jpeg,
  noisyJpeg,
  picture,
  samplePhoto,
} from '../../test/support/samples';
import { stackForFile } from '../../test/support/stackForFile';
import { photoForm } from '../../test/support/visits';
import { keepHouse } from '../src/housekeeping';

const stack = await stackForFile();
const incoming = join(stack.mediaDir, 'incoming');
const filesOf = job =>
  readdir(join(stack.mediaDir, 'jobs', job.id)).catch(() => []);
const large = await noisyJpeg();

afterEach(() => expect.poll(() => readdir(incoming)).toEqual([]));

test('a photo is stored once under a key made from its ids, whatever name it came with', async () => {
  const { api, job } = await stack.engineerWithJob();
  const photo = samplePhoto(job, 'before');
  const replies = await times(4, () =>
    api.upload(photo, jpeg, '../../evil.sh'),
  );

  expect(replies.map(({ body }) => body)).toEqual(
    Array(4).fill({ storageKey: `jobs/${job.id}/${photo.id}.jpg` }),
  );
  expect(await filesOf(job)).toEqual([`${photo.id}.jpg`]);
  expect((await api.get(`/photos/${photo.id}`)).bytes).toEqual(jpeg);
  expect(
    await stack.sql(
      'select width, height, taken_at from photo where job_id = $1',
      [job.id],
    ),
  ).toEqual([{ width: 320, height: 240, taken_at: photo.takenAt }]);

  await api.delete(`/photos/${photo.id}`);
  expect(await filesOf(job)).toEqual([]);
});

test.each([
  ['a PNG', await picture().png().toBuffer(), '400 not_a_jpeg'],
  ['an empty file', Buffer.alloc(0), '400 not_a_jpeg'],
  ['half a JPEG', large.subarray(0, large.length / 2), '400 not_a_jpeg'],
  ['a JPEG without its last bytes', large.subarray(0, -200), '400 not_a_jpeg'],
  [
    'a byte over 10 MB',
    Buffer.concat([jpeg], 10 * 1024 * 1024 + 1),
    '413 photo_too_large',
  ],
  ['30 MB', Buffer.concat([jpeg], 30 * 1024 * 1024), '413 photo_too_large'],
  [
    'a picture 9,000 pixels wide',
    await picture(9000, 10).jpeg().toBuffer(),
    '413 photo_too_large',
  ],
])('%s is refused and leaves nothing behind', async (_, bytes, refusal) => {
  const { api, job } = await stack.engineerWithJob();
  const photo = samplePhoto(job, 'before');
  expect(outcome(await api.upload(photo, bytes))).toBe(refusal);
  expect(await filesOf(job)).toEqual([]);
  expect(outcome(await api.upload(photo, large))).toBe('200');
});

test('a form with no file, two files or a bad field is refused', async () => {
  const { api, job } = await stack.engineerWithJob();
  const send = async edit => {
    const form = photoForm(samplePhoto(job, 'after'));
    edit(form);
    return outcome(await api.post('/photos', form));
  };
  for (const time of [
    '2000-01-01T00:00:00+01:00',
    `2027-01-01T00:00:00.${'1'.repeat(200)}Z`,
  ]) {
    expect(await send(form => form.set('takenAt', time))).toBe(
      '400 invalid_request',
    );
  }
  expect(await send(form => form.delete('file'))).toBe('400 invalid_request');
  expect(await send(form => form.append('file', form.get('file')))).toBe(
    '400 invalid_request',
  );
  expect(await send(form => form.set('jobId', '../..'))).toBe(
    '400 invalid_request',
  );
});

test('of twelve photos sent at once to one slot, ten are kept', async () => {
  const { api, job } = await stack.engineerWithJob();
  expect(
    tally(await times(12, () => api.upload(samplePhoto(job, 'before')))),
  ).toEqual({ 200: 10, '409 too_many_photos': 2 });
  expect(await filesOf(job)).toHaveLength(10);
});

test('an interrupted upload leaves no partial file', async () => {
  const { api, job } = await stack.engineerWithJob();
  const form = new Response(photoForm(samplePhoto(job, 'before'), large));
  const upload = request(`${stack.url}/photos`, {
    method: 'POST',
    headers: {
      'content-type': form.headers.get('content-type'),
      authorization: `Bearer ${api.grant.accessToken}`,
    },
  }).on('error', () => {});
  upload.write(Buffer.from(await form.arrayBuffer()).subarray(0, 100_000));
  await expect.poll(() => readdir(incoming)).toHaveLength(1);

  upload.destroy();
  await expect.poll(() => readdir(incoming)).toEqual([]);
  expect(await filesOf(job)).toEqual([]);
});

test('housekeeping removes what a killed server left half-written, once it is old', async () => {
  const path = join(incoming, 'left');
  await writeFile(path, 'half');
  await keepHouse(stack.context);
  expect(await readdir(incoming)).toEqual(['left']);
  await utimes(path, 0, 0);
  await keepHouse(stack.context);
});
