import { ForgotPasswordScreen, SignInAgainScreen } from '../../features/auth';
import { JobDetailScreen } from '../../features/jobs';
import { SyncQueueScreen, useRejectionToasts } from '../../features/sync';
import { Screen, ScreenStack } from './ScreenStack';
import { withJob } from './withJob';
import { WorkTabs } from './WorkTabs';

const JobDetail = withJob(JobDetailScreen);

export function WorkScreens() {
  useRejectionToasts();
  return (
    <ScreenStack>
      <Screen name="Tabs" component={WorkTabs} />
      <Screen name="JobDetail" component={JobDetail} />
      <Screen name="SyncQueue" component={SyncQueueScreen} />
      <Screen name="SignInAgain" component={SignInAgainScreen} />
      <Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    </ScreenStack>
  );
}
