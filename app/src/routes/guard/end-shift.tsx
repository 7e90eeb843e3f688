export { EndShiftScreen as default } from '../../features/patrol/EndShiftScreen.tsx';
