export { TournamentScreen as default } from '@/components/tournaments/tournament-screen';
