import { isActive, type Job } from '@fluebook/contract';
import { useState } from 'react';
import { useJobs, useTask, useWork } from '../../../services/state';
import { moveChange } from '../../../services/sync/changes';
import type { Action } from '../../../shared/components/ui';

export function useNextStep(job: Job) {
  const { sync, stamp } = useWork();
  const other = [...useJobs().values()].find(
    ({ id, status }) => id !== job.id && isActive(status),
  );
  const [starting, setStarting] = useState(false);
  const move = useTask((toStatus: 'travelling' | 'on_site') =>
    sync.save(moveChange({ ...stamp(), jobId: job.id, toStatus })),
  );
  const actions: Partial<Record<Job['status'], Action[]>> = {
    assigned: [
      {
        label: 'Start travel',
        onPress: () => (other ? setStarting(true) : move.run('travelling')),
      },
    ],
    travelling: [{ label: 'Arrived', onPress: () => move.run('on_site') }],
  };
  return {
    actions: actions[job.status],
    starting,
    other,
    closePrompt: () => setStarting(false),
  };
}
