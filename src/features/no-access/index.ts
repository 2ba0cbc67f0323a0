export { NoAccessScreen } from './screens/NoAccessScreen';
