import { z } from 'zod';
import { Refusal } from './errors';
import { idSchema, instantSchema, optionalPointShape } from './fields';
import { jobStatusSchema, type Job, type JobStatus } from './jobs';

export const statusLabels: Record<JobStatus, string> = {
  assigned: 'Assigned',
  travelling: 'Travelling',
  on_site: 'On site',
  completed: 'Completed',
  no_access: 'No access',
  cancelled: 'Cancelled',
};

/** Where an engineer may take a job from each status. Only the office cancels. */
const engineerMoves: Record<JobStatus, readonly JobStatus[]> = {
  assigned: ['travelling', 'no_access'],
  travelling: ['on_site', 'no_access'],
  on_site: ['completed', 'no_access'],
  completed: [],
  no_access: [],
  cancelled: [],
};

export const canMove = (from: JobStatus, to: JobStatus) =>
  engineerMoves[from].includes(to);

export const isClosed = (status: JobStatus) =>
  engineerMoves[status].length === 0;

/** An engineer has at most one active job. */
export const isActive = (status: JobStatus) =>
  status === 'travelling' || status === 'on_site';

/** Why an engineer may not make this move, or null if they may. */
export function refuseMove(from: JobStatus, to: JobStatus): Refusal | null {
  if (canMove(from, to)) {
    return null;
  }
  return from === 'cancelled'
    ? new Refusal('job_cancelled')
    : new Refusal('move_not_allowed', {
        message: `This job can't go from ${statusLabels[from]} to ${statusLabels[to]}.`,
      });
}

/** The body of `POST /jobs/:id/events`. */
export const moveSchema = z.object({
  id: idSchema,
  toStatus: jobStatusSchema.extract(
    ['travelling', 'on_site', 'completed'],
    'A job moves here to travelling, on_site or completed.',
  ),
  at: instantSchema,
  ...optionalPointShape,
});
export type Move = z.infer<typeof moveSchema>;

/** A move by any route, the no-access log's included. */
export type AnyMove = Omit<Move, 'toStatus'> & { toStatus: JobStatus };

/** The job after a move. One already made, or no longer possible, changes nothing. */
export function withMove(job: Job, move: AnyMove): Job {
  const { id, toStatus, at, lat = null, lng = null } = move;
  if (
    !canMove(job.status, toStatus) ||
    job.events.some(event => event.id === id)
  ) {
    return job;
  }
  const event = {
    id,
    jobId: job.id,
    fromStatus: job.status,
    toStatus,
    at,
    lat,
    lng,
  };
  return {
    ...job,
    status: toStatus,
    closedAt: isClosed(toStatus) ? at : null,
    events: [...job.events, event],
  };
}
