export { GuardTaskScreen as default } from '../../../features/tasks/GuardTaskScreen.tsx';
