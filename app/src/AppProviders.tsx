import type { PropsWithChildren } from 'react';
import { type Adapters, AdaptersContext } from './adapters/adapters.ts';
import { SessionManagerContext } from './features/auth/use-session.ts';
import { LanguageProvider } from './i18n/LanguageProvider.tsx';
import type { SessionManager } from './session/session-manager.ts';
import { ColorSchemeProvider } from './ui/ColorSchemeProvider.tsx';

export interface AppDependencies {
  adapters: Adapters;
  sessionManager: SessionManager;
}

export function AppProviders({ adapters, sessionManager, children }: PropsWithChildren<AppDependencies>) {
  return (
    <AdaptersContext value={adapters}>
      <SessionManagerContext value={sessionManager}>
        <ColorSchemeProvider>
          <LanguageProvider>{children}</LanguageProvider>
        </ColorSchemeProvider>
      </SessionManagerContext>
    </AdaptersContext>
  );
}
