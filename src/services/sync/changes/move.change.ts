import {
  idSchema,
  isActive,
  isClosed,
  moveSchema,
  Refusal,
  refuseMove,
  withMove,
  type AnyMove,
  type Job,
} from '@fluebook/contract';
import { postMove } from '../../api/endpoints/jobs.api';
import { defineChange } from '../change';

const NO_ACTIVE_JOB = 'no-active-job';
export const statusTag = (jobId: string) => `status/${jobId}`;

/** What every change of a job's status has in common, whichever route it takes. */
export const asMove = (jobId: string, move: AnyMove) => ({
  key: `move/${jobId}/${move.toStatus}`,
  jobId,
  gives: (job: Job | undefined) =>
    job && isActive(job.status) && isClosed(move.toStatus)
      ? [statusTag(jobId), NO_ACTIVE_JOB]
      : [statusTag(jobId)],
  apply: (job: Job) => withMove(job, move),
  refuse(jobs: ReadonlyMap<string, Job>) {
    const job = jobs.get(jobId);
    if (!job) {
      return new Refusal('job_not_found');
    }
    const blocked =
      move.toStatus === 'travelling' &&
      [...jobs.values()].some(other => isActive(other.status));
    return (
      refuseMove(job.status, move.toStatus) ??
      (blocked ? new Refusal('another_job_active') : null)
    );
  },
});

const titles = {
  travelling: 'Start travel',
  on_site: 'Arrived',
  completed: 'Complete visit',
};

export const moveChange = defineChange(
  'move',
  moveSchema.extend({ jobId: idSchema }),
  ({ jobId, ...move }) => ({
    ...asMove(jobId, move),
    title: titles[move.toStatus],
    needs: [statusTag(jobId)],
    awaits: move.toStatus === 'travelling' ? [NO_ACTIVE_JOB] : [],
    deliver: ({ send }) => postMove(send, jobId, move),
  }),
);
