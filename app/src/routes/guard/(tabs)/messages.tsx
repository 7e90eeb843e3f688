export { GuardMessagesScreen as default } from '../../../features/messages/GuardMessagesScreen.tsx';
