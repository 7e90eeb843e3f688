export { CheckInScreen as default } from '../../features/visits/CheckInScreen.tsx';
