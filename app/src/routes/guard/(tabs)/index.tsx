export { ShiftHomeScreen as default } from '../../../features/patrol/ShiftHomeScreen.tsx';
