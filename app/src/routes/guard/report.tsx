export { ReportEventScreen as default } from '../../features/events/ReportEventScreen.tsx';
