export { SessionEndingNotice } from './components/SessionEndingNotice';
export { ForgotPasswordScreen } from './screens/ForgotPasswordScreen';
export { SignInAgainScreen } from './screens/SignInAgainScreen';
export { SignInScreen } from './screens/SignInScreen';
