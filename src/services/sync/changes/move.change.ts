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
import { defineChange, type Landed, type Seen } from '../change';
import { ties } from './ties';

/** What every change of a job's status has in common, whichever route it takes. */
export const asMove = (jobId: string, move: AnyMove) => ({
  key: `move/${jobId}/${move.toStatus}`,
  jobId,
  gives: ({ job }: Landed) =>
    job && isActive(job.status) && isClosed(move.toStatus)
      ? [ties.status(jobId), ties.noActiveJob]
      : [ties.status(jobId)],
  apply: (job: Job) => withMove(job, move),
  refuse(seen: Seen) {
    const jobs = seen.jobs();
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

const steps = {
  travelling: (jobId: string) => ({
    title: 'Start travel',
    needs: [ties.status(jobId)],
    awaits: [ties.noActiveJob],
  }),
  on_site: (jobId: string) => ({
    title: 'Arrived',
    needs: [ties.status(jobId)],
  }),
  completed: (jobId: string) => ({
    title: 'Complete visit',
    needs: [ties.status(jobId), ties.report(jobId)],
    awaits: (['before', 'after'] as const).flatMap(kind => [
      ties.anyPhoto(jobId, kind),
      ties.removals(jobId, kind),
    ]),
  }),
};

export const moveChange = defineChange(
  'move',
  moveSchema.extend({ jobId: idSchema }),
  ({ jobId, ...move }) => ({
    ...asMove(jobId, move),
    ...steps[move.toStatus](jobId),
    deliver: ({ send }) => postMove(send, jobId, move),
  }),
);
