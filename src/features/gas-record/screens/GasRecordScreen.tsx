import { useVisit } from '../../../services/state';
import type { JobScreenProps } from '../../../shared/routes';
import { AwaitingIssue, Issued } from '../components/IssueOutcome';
import { RecordEditor } from '../components/RecordEditor';
import { useIssueProgress } from '../hooks/useIssueProgress';

export function GasRecordScreen({ job }: JobScreenProps) {
  const { visit } = useVisit(job);
  const { issue, frozen, rejection } = useIssueProgress(job.id);

  if (visit.certificate) {
    return <Issued certificate={visit.certificate} />;
  }
  return frozen ? (
    <AwaitingIssue
      record={visit.record}
      stuck={issue?.standing !== 'waiting'}
    />
  ) : (
    <RecordEditor job={job} visit={visit} rejection={rejection} />
  );
}
