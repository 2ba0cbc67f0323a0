import { CLOSED_JOB_DAYS, type Job, type VisitType } from '@fluebook/contract';
import { addDays, subDays } from 'date-fns';

export const visitTypeLabels: Record<VisitType, string> = {
  service: 'Service',
  repair: 'Repair',
  install: 'Install',
  gas_safety: 'Gas safety',
  other: 'Other',
};

/** An unfinished job from an earlier day heads Today: it may be what blocks the rest. */
export function groupJobs(jobs: Iterable<Job>, today: Date) {
  const tomorrow = addDays(today, 1).getTime();
  const oldestClosed = subDays(today, CLOSED_JOB_DAYS).getTime();
  const timed = [...jobs]
    .map(job => ({ job, time: Date.parse(job.closedAt ?? job.windowStart) }))
    .sort((a, b) => a.time - b.time || (a.job.id < b.job.id ? -1 : 1));

  const groups: Record<'Today' | 'Upcoming' | 'Completed', Job[]> = {
    Today: [],
    Upcoming: [],
    Completed: [],
  };
  for (const { job, time } of timed) {
    if (!job.closedAt) {
      groups[time < tomorrow ? 'Today' : 'Upcoming'].push(job);
    } else if (time >= oldestClosed) {
      groups.Completed.push(job);
    }
  }
  groups.Completed.reverse();
  return groups;
}
