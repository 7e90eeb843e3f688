export { VisitorsScreen as default } from '../../features/visits/VisitorsScreen.tsx';
