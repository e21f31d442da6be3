export { CrashScreen as ErrorBoundary } from '../features/shell/fallback-screens.tsx';
export { RootLayout as default } from '../features/shell/root-layout.tsx';

// A deep link opens above the tabs, so that Back leads into the app.
export const unstable_settings = { anchor: '(tabs)' };
