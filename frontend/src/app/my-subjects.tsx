export { SubjectSelectionScreen as default } from '@/screens/selection/SubjectSelectionScreen';
