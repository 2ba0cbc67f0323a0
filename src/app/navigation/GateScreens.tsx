import {
  ForgotPasswordScreen,
  SignInAgainScreen,
  SignInScreen,
} from '../../features/auth';
import { Screen, ScreenStack } from './ScreenStack';

/** All that can be reached without a live session. */
export function GateScreens({ again }: { again?: boolean }) {
  return (
    <ScreenStack>
      {again ? (
        <Screen name="SignInAgain" component={SignInAgainScreen} />
      ) : (
        <Screen name="SignIn" component={SignInScreen} />
      )}
      <Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    </ScreenStack>
  );
}
