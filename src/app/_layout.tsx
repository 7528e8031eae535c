export { ErrorScreen as ErrorBoundary } from '../screens/shell/error-screen';
export { RootLayout as default } from '../screens/shell/root-layout';

/** Puts the tabs below any screen that a link opens, so that Back has a destination. */
export const unstable_settings = { anchor: '(tabs)' };
