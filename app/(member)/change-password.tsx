export { ChangePasswordScreen as default } from '@/components/account/change-password-screen';
