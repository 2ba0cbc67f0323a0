import type { Job } from '@fluebook/contract';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Every screen outside the tabs, and what it is opened with. */
export type Routes = {
  SignIn: undefined;
  SignInAgain: undefined;
  ForgotPassword: { email: string };
  Tabs: undefined;
  JobDetail: { jobId: string };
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
