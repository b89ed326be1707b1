export { QuizSetupScreen as default } from '@/screens/topic/QuizSetupScreen';
