export { PlanShiftScreen as default } from '../../../features/roster/PlanShiftScreen.tsx';
