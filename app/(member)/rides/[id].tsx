export { RideDetailScreen as default } from '@/components/rides/ride-detail-screen';
