import { Page } from '../../../shared/components/layout';
import { ActionButton } from '../../../shared/components/ui';
import type { JobScreenProps } from '../../../shared/routes';
import { SyncBanner } from '../../sync';
import { StartTravelPrompt } from '../../travel';
import { CustomerContact } from '../components/CustomerContact';
import { JobFacts } from '../components/JobFacts';
import { JobPlace } from '../components/JobPlace';
import { OtherJobPrompt } from '../components/OtherJobPrompt';
import { useNextStep } from '../hooks/useNextStep';

export function JobDetailScreen({ job }: JobScreenProps) {
  const { actions, journey, starting, other, closePrompt } = useNextStep(job);
  return (
    <Page
      title={`Job ${job.reference}`}
      banner={<SyncBanner />}
      actions={actions}
    >
      <JobPlace job={job} />
      {journey && (
        <ActionButton
          {...journey}
          icon="navigation-variant-outline"
          look="outline"
        />
      )}
      <CustomerContact customer={job.customer} />
      <JobFacts job={job} />
      {starting &&
        (other ? (
          <OtherJobPrompt job={other} onClose={closePrompt} />
        ) : (
          <StartTravelPrompt job={job} onClose={closePrompt} />
        ))}
    </Page>
  );
}
