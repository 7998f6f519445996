export { RootNavigator as default } from '@/components/navigation/root-navigator';
export { CrashScreen as ErrorBoundary } from '@/components/navigation/crash-screen';
