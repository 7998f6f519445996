export { AchievementsScreen as default } from '@/components/profile/achievements-screen';
