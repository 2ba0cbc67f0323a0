import { isActive, type Job, type JobStatus } from '@fluebook/contract';
import { useState } from 'react';
import { useJobs, useVisit, useWork } from '../../../services/state';
import type { Action } from '../../../shared/components/ui';
import type { JobRoute } from '../../../shared/routes';
import { useJobNavigation } from '../../../shared/useJobNavigation';
import { useArrive } from '../../travel';

export function useNextStep(job: Job) {
  const { open } = useJobNavigation(job);
  const { drafts } = useWork();
  const { visit } = useVisit(job);
  const other = [...useJobs().values()].find(
    ({ id, status }) => id !== job.id && isActive(status),
  );
  const [starting, setStarting] = useState(false);

  const link = (label: string, screen: JobRoute): Action => ({
    label,
    onPress: () => open(screen),
  });
  const noAccess = link('No access', 'NoAccess');
  const report = link('Visit report', 'VisitReport');
  const record = link('Gas safety record', 'GasRecord');
  const reportBegun =
    visit.report ||
    visit.photos.some(({ kind }) => kind !== 'no_access') ||
    drafts.report.get(job.id);
  const wasOnSite = job.events.some(({ toStatus }) => toStatus === 'on_site');

  const actions: Record<JobStatus, Action[]> = {
    assigned: [
      noAccess,
      { label: 'Start travel', onPress: () => setStarting(true) },
    ],
    travelling: [noAccess, { label: 'Arrived', onPress: useArrive(job) }],
    on_site: [noAccess, report],
    completed: [report, record],
    no_access: [
      ...(reportBegun ? [report] : []),
      link('No-access log', 'NoAccess'),
    ],
    cancelled: [
      ...(reportBegun || wasOnSite ? [report] : []),
      ...(visit.record || drafts.record.get(job.id) ? [record] : []),
    ],
  };

  return {
    actions: actions[job.status],
    journey:
      job.status === 'travelling'
        ? link('Back to Travelling', 'Travelling')
        : undefined,
    starting,
    other,
    closePrompt: () => setStarting(false),
  };
}
