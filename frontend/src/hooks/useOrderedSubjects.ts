import { difference, partition } from 'es-toolkit';
import { useMemo } from 'react';

import { listChosenSubjects } from '@/domain/subjectSelection';
import { usePreference } from '@/store/StoresContext';

import { useContent } from './useContent';

/** The subjects in the three groups that the app lists them in. */
export function useOrderedSubjects() {
  const { subjects } = useContent().catalog;
  const selection = usePreference('subjectSelection');
  return useMemo(() => {
    const [examSubjects, foundationSubjects] = partition(subjects, ({ plan }) => plan === 'exam');
    const chosenSubjects = listChosenSubjects(examSubjects, selection);
    return {
      chosenSubjects,
      otherSubjects: difference(examSubjects, chosenSubjects),
      foundationSubjects,
    };
  }, [selection, subjects]);
}
