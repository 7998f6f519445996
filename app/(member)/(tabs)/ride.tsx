export { RideHistoryScreen as default } from '@/components/rides/ride-history-screen';
