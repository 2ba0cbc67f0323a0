import { useUnsentChanges } from '../../../services/state';
import {
  issueKey,
  recordKey,
} from '../../../services/sync/changes/record.change';

/** A record is frozen while its issue is queued, and reopens if the server turns anything of the job's down. */
export function useIssueProgress(jobId: string) {
  const changes = useUnsentChanges();
  const issue = changes.get(issueKey(jobId));
  const inItsWay =
    issue?.standing === 'held'
      ? [...changes.values()].filter(({ change }) => change.jobId === jobId)
      : [issue, changes.get(recordKey(jobId))];
  const rejection = inItsWay.find(entry => entry?.standing === 'rejected');

  return {
    issue,
    frozen: Boolean(issue && !rejection),
    rejection: rejection?.problem,
  };
}
