export { RenderErrorScreen as ErrorBoundary } from '@/components/navigation/FailureScreens';
export { RootLayout as default } from '@/components/navigation/RootLayout';

export const unstable_settings = { anchor: '(tabs)' };
