import { useVisit } from '../../../services/state';
import { Awaited } from '../../../shared/components/Awaited';
import { Page } from '../../../shared/components/layout';
import type { JobScreenProps } from '../../../shared/routes';
import { AwaitingIssue, Issued } from '../components/IssueOutcome';
import { RecordEditor } from '../components/RecordEditor';
import { useIssueProgress } from '../hooks/useIssueProgress';

export function GasRecordScreen({ job }: JobScreenProps) {
  const { visit, known, fetch } = useVisit(job);
  const { issue, frozen, rejection } = useIssueProgress(job.id);

  // A blank form would overwrite a draft that only the server has.
  if (!known) {
    return (
      <Page title="Gas safety record">
        <Awaited name="the record" fetch={fetch} />
      </Page>
    );
  }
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
