export { VisitReportScreen } from './screens/VisitReportScreen';
