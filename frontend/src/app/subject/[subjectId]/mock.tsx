export { MockSetupScreen as default } from '@/screens/mock/MockSetupScreen';
