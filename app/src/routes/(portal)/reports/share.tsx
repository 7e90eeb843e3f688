export { ShareReportScreen as default } from '../../../features/report-shares/ShareReportScreen.tsx';
