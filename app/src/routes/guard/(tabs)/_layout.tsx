export { GuardTabs as default } from '../../../navigation/GuardTabs.tsx';
