export { GuardTasksScreen as default } from '../../../features/tasks/GuardTasksScreen.tsx';
