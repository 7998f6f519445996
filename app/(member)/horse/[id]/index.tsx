export { HorseScreen as default } from '@/components/animals/horse-screen';
