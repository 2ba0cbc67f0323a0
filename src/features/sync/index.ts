export { SyncBanner } from './components/SyncBanner';
export { useRejectionToasts } from './hooks/useRejectionToasts';
export { SyncQueueScreen } from './screens/SyncQueueScreen';
