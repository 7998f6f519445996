export { AnimalsScreen as default } from '@/components/animals/animals-screen';
