export { MoreScreen as default } from '../../navigation/MoreScreen.tsx';
