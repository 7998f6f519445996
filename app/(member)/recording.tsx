export { RecordingScreen as default } from '@/components/rides/recording-screen';
