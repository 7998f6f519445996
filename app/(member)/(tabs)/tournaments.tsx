export { TournamentsScreen as default } from '@/components/tournaments/tournaments-screen';
