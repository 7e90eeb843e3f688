export { ReportScreen as default } from '../../features/events/ReportScreen.tsx';
