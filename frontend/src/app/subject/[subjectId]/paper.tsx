export { MockExamScreen as default } from '@/screens/mock/MockExamScreen';
