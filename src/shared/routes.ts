import type { Certificate, Job } from '@fluebook/contract';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type JobRoute =
  | 'JobDetail'
  | 'Travelling'
  | 'VisitReport'
  | 'NoAccess'
  | 'GasRecord'
  | 'Preview';

/** Every screen outside the tabs, and what it is opened with. */
export type Routes = Record<JobRoute, { jobId: string }> & {
  SignIn: undefined;
  SignInAgain: undefined;
  ForgotPassword: { email: string };
  Tabs: undefined;
  Certificate: { certificate: Certificate };
  SyncQueue: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

/** What a screen that is opened with a `jobId` is given. */
export interface JobScreenProps {
  job: Job;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
