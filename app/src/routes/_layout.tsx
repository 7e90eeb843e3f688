import { RenderErrorScreen } from '../navigation/RenderErrorScreen.tsx';

export { RootLayout as default } from '../navigation/RootLayout.tsx';

export const ErrorBoundary = RenderErrorScreen;

// Each screen has a boundary too, so that its error leaves the menu, the SOS button and the urgent bar working.
export const unstable_settings = { screenErrorBoundary: RenderErrorScreen };
