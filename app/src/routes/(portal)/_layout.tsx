export { PortalLayout as default } from '../../navigation/PortalLayout.tsx';
