export { RootErrorScreen as ErrorBoundary } from '@/components/shell/RootErrorScreen';
export { RootLayout as default } from '@/components/shell/RootLayout';

/** A screen that a link opens has the tabs beneath it, so that going back works. */
export const unstable_settings = { anchor: '(tabs)' };
