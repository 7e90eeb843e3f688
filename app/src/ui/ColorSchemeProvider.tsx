import { createContext, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

export const IsDarkContext = createContext(false);

/**
 * The only caller of useColorScheme. In a browser that hook reads a media query on every render, and Chromium fires
 * no change event for a query that was read after the change, which would leave mounted components in the old scheme.
 */
export function ColorSchemeProvider({ children }: PropsWithChildren) {
  return <IsDarkContext value={useColorScheme() === 'dark'}>{children}</IsDarkContext>;
}
