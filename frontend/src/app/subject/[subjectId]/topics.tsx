export { ExamPracticeScreen as default } from '@/screens/subject/ExamPracticeScreen';
