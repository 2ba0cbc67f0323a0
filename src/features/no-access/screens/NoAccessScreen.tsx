import { canMove, statusLabels } from '@fluebook/contract';
import { attemptsText } from '../../../services/drafts/readable';
import { useVisit } from '../../../services/state';
import { Awaited } from '../../../shared/components/Awaited';
import { Page } from '../../../shared/components/layout';
import { Fact, NothingHere, Panel } from '../../../shared/components/ui';
import type { JobScreenProps } from '../../../shared/routes';
import { useJobNavigation } from '../../../shared/useJobNavigation';
import { PhotoSlot } from '../../photos';
import { SyncBanner } from '../../sync';
import { NoAccessForm } from '../components/NoAccessForm';
import { TimeAndPlace } from '../components/TimeAndPlace';

export function NoAccessScreen({ job }: JobScreenProps) {
  const { visit, fetch } = useVisit(job);
  const { backToJob } = useJobNavigation(job);
  const log = visit.noAccess;

  if (canMove(job.status, 'no_access')) {
    return <NoAccessForm job={job} onSaved={backToJob} />;
  }

  return (
    <Page title="No-access log" banner={<SyncBanner />}>
      {log ? (
        <Panel>
          <TimeAndPlace {...log} />
          <Fact label="Attempts made">{attemptsText(log.attempts)}</Fact>
          <Fact label="Note">{log.note || 'None.'}</Fact>
          <PhotoSlot
            jobId={job.id}
            kind="no_access"
            photos={visit.photos.filter(({ id }) => id === log.photoId)}
          />
        </Panel>
      ) : (
        <Awaited name="the log" fetch={fetch}>
          <NothingHere
            icon="door"
            title="There is no log."
            detail={`This job is marked ${statusLabels[job.status]}.`}
            action={{ label: 'Back to the job', onPress: backToJob }}
          />
        </Awaited>
      )}
    </Page>
  );
}
