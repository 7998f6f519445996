export { DoseScreen as default } from '@/components/animals/dose-screen';
