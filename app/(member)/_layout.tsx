export { MemberNavigator as default } from '@/components/navigation/member-navigator';

// A deep link opens above the tabs, so that Back leads into the app.
export const unstable_settings = { anchor: '(tabs)' };
