import { Page } from '../../../shared/components/layout';
import type { JobScreenProps } from '../../../shared/routes';
import { SyncBanner } from '../../sync';
import { CustomerContact } from '../components/CustomerContact';
import { JobFacts } from '../components/JobFacts';
import { JobPlace } from '../components/JobPlace';
import { OtherJobPrompt } from '../components/OtherJobPrompt';
import { useNextStep } from '../hooks/useNextStep';

export function JobDetailScreen({ job }: JobScreenProps) {
  const { actions, starting, other, closePrompt } = useNextStep(job);
  return (
    <Page
      title={`Job ${job.reference}`}
      banner={<SyncBanner />}
      actions={actions}
    >
      <JobPlace job={job} />
      <CustomerContact customer={job.customer} />
      <JobFacts job={job} />
      {starting && other && (
        <OtherJobPrompt job={other} onClose={closePrompt} />
      )}
    </Page>
  );
}
