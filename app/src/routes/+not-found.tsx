export { UnavailableScreen as default } from '../navigation/UnavailableScreen.tsx';
