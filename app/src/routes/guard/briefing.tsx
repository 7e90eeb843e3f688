export { BriefingScreen as default } from '../../features/safety/BriefingScreen.tsx';
