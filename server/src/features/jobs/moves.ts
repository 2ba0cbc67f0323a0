import {
  enforce,
  Refusal,
  refuseMove,
  type AnyMove,
  type JobStatus,
} from '@fluebook/contract';
import { violates, type Sql } from '../../database/database';

export interface HeldJob {
  id: string;
  status: JobStatus;
}

/** Every write to a job starts here, so writes to one job take turns. */
export async function holdJob(sql: Sql, jobId: string): Promise<HeldJob> {
  const [job] = await sql<HeldJob>(
    'select id, status from job where id = $1 for no key update',
    [jobId],
  );
  if (!job) {
    throw new Refusal('job_not_found');
  }
  return job;
}

export async function hasMove(
  sql: Sql,
  job: HeldJob,
  move: AnyMove,
): Promise<boolean> {
  const events = await sql(
    'select from job_event where id = $1 and job_id = $2 and to_status = $3',
    [move.id, job.id, move.toStatus],
  );
  return events.length > 0;
}

/** The database writes the JobEvent, from the `app.move` setting. */
export async function moveJob(
  sql: Sql,
  job: HeldJob,
  move: AnyMove,
): Promise<void> {
  enforce(refuseMove(job.status, move.toStatus));
  await sql(`select set_config('app.move', $1, true)`, [JSON.stringify(move)]);
  try {
    await sql('update job set status = $2 where id = $1', [
      job.id,
      move.toStatus,
    ]);
  } catch (error) {
    throw violates(error, /^one_active_job_per_engineer$/)
      ? new Refusal('another_job_active')
      : error;
  }
}
