import { joined, postcodeText, type Job } from '@fluebook/contract';
import { useToday } from '../../../services/state';
import { Beside } from '../../../shared/components/layout';
import { MapPanel } from '../../../shared/components/MapPanel';
import { Copy, StatusTag } from '../../../shared/components/ui';
import { windowText } from '../../../shared/utils/time.utils';

export function JobPlace({ job }: { job: Job }) {
  const today = useToday();
  const { addressLine1, addressLine2, town, postcode } = job.customer;

  return (
    <MapPanel label={`Map of ${addressLine1}`} destination={job.customer}>
      <Beside after={<StatusTag status={job.status} />}>
        <Copy kind="label" ink="brand">
          {windowText(job, today, 'Today')}
        </Copy>
      </Beside>
      <Copy kind="heading" selectable>
        {addressLine1}
      </Copy>
      <Copy ink="quiet" selectable>
        {joined([addressLine2, `${town} ${postcodeText(postcode)}`], ', ')}
      </Copy>
    </MapPanel>
  );
}
