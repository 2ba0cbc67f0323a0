import { randomBytes } from 'node:crypto';
import { Refusal, type NewTracking, type Progress } from '@fluebook/contract';
import type { Sql } from '../../database/database';
import type { Settings } from '../../settings';
import { holdJob } from '../jobs/moves';

export const trackingUrl = ({ PUBLIC_URL }: Settings, token: string) =>
  `${PUBLIC_URL}/track/${token}`;

/** Gives the link's token. The database queues the customer's mail. */
export async function startSharing(
  sql: Sql,
  { id, jobId }: NewTracking,
): Promise<string> {
  const job = await holdJob(sql, jobId);
  const [earlier] = await sql<{ token: string }>(
    'select token from tracking_session where id = $1 and job_id = $2',
    [id, jobId],
  );
  if (earlier) {
    return earlier.token;
  }
  if (job.status !== 'travelling') {
    throw new Refusal('not_travelling');
  }
  // Letters and digits only: a messaging app may leave a final - or _ out of the link.
  const token = randomBytes(16).toString('hex');
  await sql(
    'update tracking_session set ended_at = now() where job_id = $1 and ended_at is null',
    [jobId],
  );
  await sql(
    'insert into tracking_session (id, job_id, token) values ($1, $2, $3)',
    [id, jobId, token],
  );
  return token;
}

export async function recordProgress(
  sql: Sql,
  id: string,
  { lat, lng, etaMinutes, approximate }: Progress,
): Promise<void> {
  const updated = await sql(
    `update tracking_session
     set last_lat = $2, last_lng = $3, last_at = now(),
         eta_minutes = coalesce($4, eta_minutes),
         eta_at = case when $4 is null then eta_at else now() end,
         eta_approximate = case when $4 is null then eta_approximate else $5 end
     where id = $1 and is_live(tracking_session)
     returning id`,
    [id, lat, lng, etaMinutes, approximate],
  );
  if (updated.length === 0) {
    const [known] = await sql('select from tracking_session where id = $1', [
      id,
    ]);
    throw new Refusal(known ? 'sharing_ended' : 'sharing_not_found');
  }
}

export async function endSharing(sql: Sql, id: string): Promise<void> {
  const [known] = await sql(
    'update tracking_session set ended_at = coalesce(ended_at, now()) where id = $1 returning id',
    [id],
  );
  if (!known) {
    throw new Refusal('sharing_not_found');
  }
}
