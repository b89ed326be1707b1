export { RecoverAccountScreen as default } from '@/screens/account/RecoverAccountScreen';
