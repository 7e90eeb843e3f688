export { SharedReportsScreen as default } from '../../../features/report-shares/SharedReportsScreen.tsx';
