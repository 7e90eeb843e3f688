export { RejectedOperationListScreen as default } from '../../../features/shifts/RejectedOperationListScreen.tsx';
