export { DailyScreen as default } from '@/screens/daily/DailyScreen';
