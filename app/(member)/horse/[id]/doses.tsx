export { DoseHistoryScreen as default } from '@/components/animals/dose-history-screen';
