export { AccessChipsScreen as default } from '../../../features/access-chips/AccessChipsScreen.tsx';
