import type { Profile } from '@patrol/domain/schemas/auth';
import type { Module } from '@patrol/domain/schemas/organisation';
import { createContext, useSyncExternalStore } from 'react';
import type { SessionManager, SessionState } from '../../session/session-manager.ts';
import type { UserSession } from '../../session/user-session.ts';
import { useRequiredContext } from '../../use-required-context.ts';

export const SessionManagerContext = createContext<SessionManager | null>(null);
export const UserSessionContext = createContext<UserSession | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, 'SessionManagerContext');
}

export function useSessionState(): SessionState {
  const { state } = useSessionManager();
  return useSyncExternalStore(state.subscribe, state.getValue);
}

const subscribeToNothing = () => () => undefined;

/** For components that also render while nobody is signed in. */
export function useOptionalProfile(): Profile | null {
  const state = useSessionState();
  const profile = state.type === 'signedIn' ? state.session.profile : null;
  return useSyncExternalStore(profile?.subscribe ?? subscribeToNothing, () => profile?.getValue() ?? null);
}

export function useUserSession(): UserSession {
  return useRequiredContext(UserSessionContext, 'UserSessionContext');
}

export function useProfile(): Profile {
  const { profile } = useUserSession();
  return useSyncExternalStore(profile.subscribe, profile.getValue);
}

export function useIsModuleEnabled(module: Module): boolean {
  return useProfile().organisation.modules.includes(module);
}
