export { LinkAccountScreen as default } from '@/screens/account/LinkAccountScreen';
