import type { Job } from '@fluebook/contract';
import { useTask, useWork } from '../../../services/state';
import { moveChange } from '../../../services/sync/changes';
import { useJobNavigation } from '../../../shared/useJobNavigation';

/** Only the move is sent: the server ends the sharing. */
export function useArrive(job: Job) {
  const { advanceTo } = useJobNavigation(job);
  const { sync, journey, stamp } = useWork();

  return useTask(async () => {
    await sync.save(
      moveChange({
        ...stamp(),
        ...journey.position.get(),
        jobId: job.id,
        toStatus: 'on_site',
      }),
    );
    advanceTo('VisitReport');
  }).run;
}
