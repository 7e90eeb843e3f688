import { UnreadCountSchema } from '@patrol/domain/schemas/messages';
import { CONTROL_ROLES } from '@patrol/domain/schemas/users';
import { useApiQuery } from '../../queries/use-queries.ts';
import { useIsModuleEnabled, useProfile } from '../auth/use-session.ts';
import { isUnreadByGuard, useLocalMessages } from './use-local-messages.ts';

export function useGuardUnreadCount(): number {
  return useLocalMessages().filter(isUnreadByGuard).length;
}

export function useControlUnreadCount(): number {
  const { role } = useProfile().user;
  const hasInbox = useIsModuleEnabled('messages') && CONTROL_ROLES.includes(role);
  return useApiQuery(hasInbox ? '/message-threads/unread-count' : null, UnreadCountSchema).data?.unreadCount ?? 0;
}
