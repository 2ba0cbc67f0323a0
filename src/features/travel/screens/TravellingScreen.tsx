import { addressText, durationText, statusLabels } from '@fluebook/contract';
import { Page } from '../../../shared/components/layout';
import { MapPanel } from '../../../shared/components/MapPanel';
import { Copy, NothingHere } from '../../../shared/components/ui';
import type { JobScreenProps } from '../../../shared/routes';
import { useJobNavigation } from '../../../shared/useJobNavigation';
import { SyncBanner } from '../../sync';
import { SharingPanel } from '../components/SharingPanel';
import { useArrive } from '../hooks/useArrive';
import { useTravelling } from '../hooks/useTravelling';

function Journey({ job }: JobScreenProps) {
  const travel = useTravelling(job);
  const { route, position } = travel;

  return (
    <>
      <MapPanel
        tall
        label="Map of your route to the job"
        destination={job.customer}
        position={position ?? undefined}
        route={route?.line}
      >
        <Copy kind="title">
          {route
            ? `About ${durationText(route.etaMinutes)} away`
            : 'On the way'}
        </Copy>
        {route?.approximate && (
          <Copy kind="label" ink="brand">
            Approximate, from the straight-line distance
          </Copy>
        )}
        <Copy ink="quiet" selectable>
          {addressText(job.customer)}
        </Copy>
      </MapPanel>
      <SharingPanel customer={job.customer} travel={travel} />
    </>
  );
}

export function TravellingScreen({ job }: JobScreenProps) {
  const { open, backToJob } = useJobNavigation(job);
  const arrive = useArrive(job);
  const travelling = job.status === 'travelling';
  const actions = [
    { label: 'No access', onPress: () => open('NoAccess') },
    { label: 'Arrived', onPress: arrive },
  ];

  return (
    <Page
      title="Travelling"
      banner={<SyncBanner />}
      actions={travelling ? actions : []}
    >
      {travelling ? (
        <Journey job={job} />
      ) : (
        <NothingHere
          icon="map-marker-off-outline"
          tone="warning"
          title="This journey is over."
          detail={`The job is now marked ${statusLabels[job.status]}.`}
          action={{ label: 'Back to the job', onPress: backToJob }}
        />
      )}
    </Page>
  );
}
