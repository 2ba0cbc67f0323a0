import { isDeepStrictEqual } from 'node:util';
import {
  completionProblems,
  enforce,
  Refusal,
  refuseProblems,
  type Report,
} from '@fluebook/contract';
import type { Sql } from '../../database/database';
import { holdJob } from '../jobs/moves';
import { photosOf } from '../photos/photos';

export async function storedReportOf(sql: Sql, jobId: string) {
  const [stored] = await sql<{
    id: string;
    completed: boolean;
    report: Report;
  }>(
    `select id, state = 'completed' as completed,
            json_build_object('jobId', job_id, 'findings', findings, 'workDone', work_done, 'parts', parts) as report
     from visit_report where job_id = $1`,
    [jobId],
  );
  return stored;
}

export async function saveReport(
  sql: Sql,
  id: string,
  report: Report,
): Promise<void> {
  const { jobId, findings, workDone, parts } = report;
  await holdJob(sql, jobId);
  const stored = await storedReportOf(sql, jobId);
  if (stored && stored.id !== id) {
    throw new Refusal('id_taken', {
      message: 'This job already has a report, under another id.',
    });
  }
  if (stored?.completed) {
    if (!isDeepStrictEqual(stored.report, report)) {
      throw new Refusal('report_completed');
    }
    return;
  }
  await sql(
    stored
      ? 'update visit_report set findings = $3, work_done = $4, parts = $5 where id = $1 and job_id = $2'
      : 'insert into visit_report (id, job_id, findings, work_done, parts) values ($1, $2, $3, $4, $5)',
    [id, jobId, findings, workDone, JSON.stringify(parts)],
  );
}

/** Part of the move to `completed`, whose time it takes. */
export async function completeReport(sql: Sql, jobId: string): Promise<void> {
  const stored = await storedReportOf(sql, jobId);
  enforce(
    refuseProblems(
      'visit_incomplete',
      completionProblems(stored?.report ?? null, await photosOf(sql, jobId)),
    ),
  );
  await sql(
    `update visit_report set state = 'completed', completed_at = current_move_time()
     where job_id = $1 and state = 'draft'`,
    [jobId],
  );
}
