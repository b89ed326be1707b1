export { PageScreen as default } from '@/screens/textbook/PageScreen';
