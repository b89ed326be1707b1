export { TabNavigator as default } from '@/components/navigation/Navigators';
