import { ForgotPasswordScreen, SignInAgainScreen } from '../../features/auth';
import { CertificateScreen } from '../../features/certificates';
import { GasRecordScreen, PreviewScreen } from '../../features/gas-record';
import { JobDetailScreen } from '../../features/jobs';
import { NoAccessScreen } from '../../features/no-access';
import { SyncQueueScreen, useRejectionToasts } from '../../features/sync';
import { TravellingScreen } from '../../features/travel';
import { VisitReportScreen } from '../../features/visit';
import { Screen, ScreenStack } from './ScreenStack';
import { withJob } from './withJob';
import { WorkTabs } from './WorkTabs';

const jobScreens = [
  { name: 'JobDetail', component: withJob(JobDetailScreen) },
  { name: 'Travelling', component: withJob(TravellingScreen) },
  { name: 'VisitReport', component: withJob(VisitReportScreen) },
  { name: 'NoAccess', component: withJob(NoAccessScreen) },
  { name: 'GasRecord', component: withJob(GasRecordScreen) },
  { name: 'Preview', component: withJob(PreviewScreen) },
] as const;

export function WorkScreens() {
  useRejectionToasts();

  return (
    <ScreenStack>
      <Screen name="Tabs" component={WorkTabs} />
      {jobScreens.map(screen => (
        <Screen key={screen.name} {...screen} />
      ))}
      <Screen name="Certificate" component={CertificateScreen} />
      <Screen name="SyncQueue" component={SyncQueueScreen} />
      <Screen name="SignInAgain" component={SignInAgainScreen} />
      <Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    </ScreenStack>
  );
}
