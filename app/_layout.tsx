export { RootErrorScreen as ErrorBoundary } from '@/components/shell/RootErrorScreen';
export { RootLayout as default } from '@/components/shell/RootLayout';
