export { RejectedOperationsScreen as default } from '../../features/outbox/RejectedOperationsScreen.tsx';
