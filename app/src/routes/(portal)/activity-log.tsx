export { ActivityLogScreen as default } from '../../features/audit/ActivityLogScreen.tsx';
