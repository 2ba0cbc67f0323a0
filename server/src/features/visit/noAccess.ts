import { Refusal, type NoAccessLog } from '@fluebook/contract';
import type { Sql } from '../../database/database';
import { hasMove, holdJob, moveJob } from '../jobs/moves';
import { findPhoto } from '../photos/photos';

/** The latest, should the office have reopened the job. */
export async function noAccessOf(
  sql: Sql,
  jobId: string,
): Promise<NoAccessLog | null> {
  const [log] = await sql<NoAccessLog>(
    `select id, log.job_id as "jobId", arrived_at as "arrivedAt", at, photo_id as "photoId",
            attempts, coalesce(note, '') as note, log.lat, log.lng
     from no_access_log log join job_event using (id)
     where log.job_id = $1 order by seq desc limit 1`,
    [jobId],
  );
  return log ?? null;
}

export async function logNoAccess(sql: Sql, log: NoAccessLog): Promise<void> {
  const { id, jobId, at = new Date().toISOString(), lat, lng } = log;
  const move = { id, at, lat, lng, toStatus: 'no_access' } as const;
  const job = await holdJob(sql, jobId);
  if (await hasMove(sql, job, move)) {
    return;
  }
  await moveJob(sql, job, move);
  const photo = await findPhoto(sql, log.photoId);
  if (photo?.jobId !== jobId || photo.kind !== 'no_access') {
    throw new Refusal('photo_missing');
  }
  await sql(
    `insert into no_access_log (id, job_id, arrived_at, attempts, note, photo_id, lat, lng)
     values ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [
      id,
      jobId,
      log.arrivedAt,
      log.attempts,
      log.note || null,
      photo.id,
      lat,
      lng,
    ],
  );
}
