export { ClaimScreen as default } from '@/components/account/claim-screen';
