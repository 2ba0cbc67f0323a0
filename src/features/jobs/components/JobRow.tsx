import {
  postcodeText,
  statusLabels,
  surnameOf,
  type Job,
} from '@fluebook/contract';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Copy, PanelLink, StatusTag } from '../../../shared/components/ui';
import { windowText } from '../../../shared/utils/time.utils';
import { visitTypeLabels } from '../jobs.utils';

export const JobRow = memo(({ job, today }: { job: Job; today: Date }) => {
  const navigation = useNavigation();
  const when = windowText(job, today);
  const surname = surnameOf(job.customer.fullName);
  const postcode = postcodeText(job.customer.postcode);
  const visitType = visitTypeLabels[job.visitType];

  return (
    <PanelLink
      label={[
        when,
        surname,
        postcode,
        visitType,
        statusLabels[job.status],
      ].join(', ')}
      onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
      aside={<StatusTag status={job.status} />}
    >
      <Copy kind="label" ink="brand">
        {when}
      </Copy>
      <Copy kind="heading">
        {surname}
        <Copy ink="quiet"> · {postcode}</Copy>
      </Copy>
      <Copy ink="quiet">{visitType}</Copy>
    </PanelLink>
  );
});
