export { SignInAgainScreen as default } from '@/components/account/sign-in-again-screen';
