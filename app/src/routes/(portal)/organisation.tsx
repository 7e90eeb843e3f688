export { OrganisationScreen as default } from '../../features/organisation/OrganisationScreen.tsx';
