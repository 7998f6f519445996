export { DogScreen as default } from '@/components/animals/dog-screen';
