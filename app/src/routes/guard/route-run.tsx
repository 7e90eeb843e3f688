export { RouteRunScreen as default } from '../../features/patrol/RouteRunScreen.tsx';
