import { useStores } from '@/store/StoresContext';

import { useContent } from './useContent';
import { useFocusedStore, useProgressSummary } from './useFocusedStore';

/** The subject's latest paper on this device, and its result once it is submitted. */
export function useMockExam(subjectId: string) {
  const exam = useFocusedStore(useStores().mockExams.exams.state, (exams) => exams[subjectId]);
  const result = useProgressSummary().mockResults.get(exam?.id ?? '');
  const { catalog } = useContent();
  const hasQuestions = exam?.items.some(({ questionId }) => catalog.locate(questionId)) ?? false;
  return { exam, result, isInProgress: hasQuestions && result === undefined };
}
