export { SosScreen as default } from '../../features/safety/SosScreen.tsx';
