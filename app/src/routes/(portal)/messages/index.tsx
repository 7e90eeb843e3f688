export { InboxScreen as default } from '../../../features/messages/InboxScreen.tsx';
