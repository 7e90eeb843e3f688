export { SharedReportScreen as default } from '../../../features/report-shares/SharedReportScreen.tsx';
