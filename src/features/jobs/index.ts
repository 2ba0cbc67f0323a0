export { JobDetailScreen } from './screens/JobDetailScreen';
export { JobsScreen } from './screens/JobsScreen';
