import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { NotFoundState, SubjectGate } from '@/components/AccessGate';
import { PendingContent } from '@/components/PendingContent';
import type { CatalogSubject } from '@/domain/catalog';
import { readQuestions, useContent } from '@/hooks/useContent';
import { useMockExam } from '@/hooks/useMockExam';

import { MockPaper } from './MockPaper';
import { MockResult } from './MockResult';

function OpenExam({ subject }: { subject: CatalogSubject }) {
  const { release } = useContent();
  const { exam, result } = useMockExam(subject.id);
  const isFocused = useIsFocused();
  // The key omits the release, so that an update does not change an open paper.
  const query = useQuery({
    queryKey: ['mock-exam', exam?.id],
    queryFn: () => readQuestions(release, exam?.items.map(({ questionId }) => questionId) ?? []),
  });

  if (!exam) return isFocused ? <NotFoundState /> : null;
  if (!query.data) return <PendingContent query={query} />;
  const paper = { subject, exam, questions: query.data };
  return result ? <MockResult {...paper} score={result.score} /> : <MockPaper {...paper} />;
}

/** The subject's latest paper: its questions until it is submitted, and then its result. */
export function MockExamScreen() {
  return <SubjectGate>{(subject) => <OpenExam subject={subject} />}</SubjectGate>;
}
