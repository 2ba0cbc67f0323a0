import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import axios from 'axios';
import { systemClock } from '../../src/services/timing';
import { jpeg, picture, signatureJpeg } from '../support/samples';
import { until } from '../support/stack';
import { createPhone } from './phone';

export const overHttp = axios.getAdapter('http');

/** A phone on the real clock, signed in and with its jobs fetched. */
export async function signedInPhone(network, engineer) {
  const phone = createPhone(network, systemClock);
  await phone.launch();
  await phone.signIn(engineer);
  await until(phone.sync.cache.loaded.get, 'the jobs');
  return phone;
}

/**
 * Does a job on the phone, and gives what `recordedFor` should find for it.
 * `pause` comes before each tap, and is told which.
 */
export async function workJob(
  phone,
  job,
  { pause, photos = 2, noAccess = false },
) {
  const saved = { events: [], photos: [], reports: [], logs: [], records: [] };
  const moved = ({ id, toStatus, at }) =>
    saved.events.push({ id, toStatus, at });
  const took = (photo, bytes) => saved.photos.push({ ...photo, bytes });

  await pause('Start travel');
  moved(await phone.setOff(job));
  await pause('Arrived');
  moved(await phone.move(job, 'on_site'));

  if (noAccess) {
    await pause('No access');
    const log = await phone.logNoAccess(job);
    moved(log);
    took(log.photo, jpeg);
    saved.logs.push({ photoId: log.photoId, arrivedAt: log.arrivedAt });
    return saved;
  }

  for (let index = 0; index < photos; index++) {
    await pause('Add photo');
    const bytes = await picture(320 + index)
      .jpeg()
      .toBuffer();
    const kind = index < photos / 2 ? 'before' : 'after';
    took(await phone.addPhoto(job, kind, { bytes }), bytes);
  }
  await pause('Save draft');
  await phone.saveReport(job, { findings: 'Still looking' });

  await pause('Complete visit');
  const findings = `The fault at ${job.reference}`;
  const completion = await phone.complete(job, { findings });
  moved(completion);
  saved.reports.push({ findings, completedAt: completion.at });

  await pause('Issue');
  const ownerName = `The owner of ${job.reference}`;
  took((await phone.signAndIssue(job, { ownerName })).signature, signatureJpeg);
  saved.records.push({ ownerName, state: 'issued' });
  return saved;
}

/** What the office can read of a job, in the database and the media folder. */
export async function recordedFor({ office, mediaDir }, job) {
  const rows = async (columns, table, order = 'id') =>
    JSON.parse(
      JSON.stringify(
        await office.sql(
          `select ${columns} from ${table} where job_id = $1 order by ${order}`,
          [job.id],
        ),
      ),
    );
  const photos = await rows(
    'id, job_id as "jobId", kind, taken_at as "takenAt", storage_key as key',
    'photo',
    'taken_at',
  );

  return {
    events: await rows('id, to_status as "toStatus", at', 'job_event', 'seq'),
    photos: await Promise.all(
      photos.map(async ({ key, ...photo }) => ({
        ...photo,
        bytes: await readFile(join(mediaDir, key)),
      })),
    ),
    reports: await rows(
      'findings, completed_at as "completedAt"',
      'visit_report',
    ),
    logs: await rows(
      'photo_id as "photoId", arrived_at as "arrivedAt"',
      'no_access_log',
    ),
    records: await rows(
      'owner_name as "ownerName", state',
      'gas_safety_record',
    ),
  };
}
