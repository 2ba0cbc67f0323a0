export { GasRecordScreen } from './screens/GasRecordScreen';
export { PreviewScreen } from './screens/PreviewScreen';
