export { RegistrationNotice } from './components/RegistrationNotice';
export { ProfileScreen } from './screens/ProfileScreen';
