import { usualMessage } from '@fluebook/contract';
import { useNavigation } from '@react-navigation/native';
import type { ComponentType } from 'react';
import { useJobs } from '../../services/state';
import { Page } from '../../shared/components/layout';
import { NothingHere } from '../../shared/components/ui';
import type { JobScreenProps } from '../../shared/routes';

function JobGone() {
  const navigation = useNavigation();
  return (
    <Page title="Job">
      <NothingHere
        icon="account-switch-outline"
        tone="warning"
        title={usualMessage('job_not_found')}
        detail="Anything unsent that you recorded for it is in the sync queue, on Profile."
        action={{
          label: 'Back to Jobs',
          onPress: () => navigation.navigate('Tabs', undefined, { pop: true }),
        }}
      />
    </Page>
  );
}

/** Hands a screen its job, which the office may take away at any moment. */
export function withJob(Screen: ComponentType<JobScreenProps>) {
  return function JobRoute({
    route,
  }: {
    route: { params: { jobId: string } };
  }) {
    const job = useJobs().get(route.params.jobId);
    return job ? <Screen key={job.id} job={job} /> : <JobGone />;
  };
}
