export { ChangeEmailScreen as default } from '@/components/account/change-email-screen';
