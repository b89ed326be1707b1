export { WordScreen as default } from '@/screens/item/WordScreen';
