import { useState } from 'react';
import { useVisit } from '../../../services/state';
import { Awaited } from '../../../shared/components/Awaited';
import { Page } from '../../../shared/components/layout';
import { NothingHere, Prompt } from '../../../shared/components/ui';
import type { JobScreenProps } from '../../../shared/routes';
import { useJobNavigation } from '../../../shared/useJobNavigation';
import { RegistrationNotice } from '../../profile';
import { SyncBanner } from '../../sync';
import { CompletedReport } from '../components/CompletedReport';
import { ReportForm } from '../components/ReportForm';

export function VisitReportScreen({ job }: JobScreenProps) {
  const { visit, fetch } = useVisit(job);
  const { advanceTo, backToJob } = useJobNavigation(job);
  const [asking, setAsking] = useState(false);

  if (job.status !== 'completed') {
    return (
      <ReportForm job={job} visit={visit} onCompleted={() => setAsking(true)} />
    );
  }

  const answer = (go: () => void) => () => {
    setAsking(false);
    go();
  };

  return (
    <Page title="Visit report" banner={<SyncBanner />}>
      {visit.report ? (
        <CompletedReport report={visit.report} photos={visit.photos} />
      ) : (
        <Awaited name="the report" fetch={fetch}>
          <NothingHere
            icon="text-box-outline"
            title="There is no report."
            detail="The office marked this job as completed."
          />
        </Awaited>
      )}
      {asking && (
        <Prompt
          icon="file-certificate-outline"
          tone="success"
          title="Issue gas safety record?"
          message="The visit is complete. You can also start the record later, from the job."
          confirm={{
            label: 'Yes',
            onPress: answer(() => advanceTo('GasRecord')),
          }}
          closeLabel="No"
          onClose={answer(backToJob)}
        >
          <RegistrationNotice />
        </Prompt>
      )}
    </Page>
  );
}
