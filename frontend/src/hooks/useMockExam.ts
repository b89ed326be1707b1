import { useStores } from '@/store/StoresContext';

import { useFocusedStore, useProgressSummary } from './useFocusedStore';

/** The subject's latest paper on this device, and its result once it is submitted. */
export function useMockExam(subjectId: string) {
  const exam = useFocusedStore(useStores().mockExams.exams.state, (exams) => exams[subjectId]);
  const result = useProgressSummary().mockResults.get(exam?.id ?? '');
  return { exam, result, isInProgress: exam !== undefined && result === undefined };
}
