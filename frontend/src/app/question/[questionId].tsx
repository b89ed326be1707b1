export { QuestionScreen as default } from '@/screens/item/QuestionScreen';
