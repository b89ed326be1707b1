export { ChapterListScreen as default } from '@/screens/textbook/ChapterListScreen';
