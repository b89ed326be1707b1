export { WordListScreen as default } from '@/screens/words/WordListScreen';
