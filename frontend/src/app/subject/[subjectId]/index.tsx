export { SubjectScreen as default } from '@/screens/subject/SubjectScreen';
