import { difference, partition } from 'es-toolkit';

import { listChosenSubjects } from '@/domain/subjectSelection';
import { usePreference } from '@/store/StoresContext';

import { useContent } from './useContent';

/** The subjects in the three groups that the app lists them in. */
export function useOrderedSubjects() {
  const [examSubjects, foundationSubjects] = partition(
    useContent().catalog.subjects,
    ({ plan }) => plan === 'exam',
  );
  const chosenSubjects = listChosenSubjects(examSubjects, usePreference('subjectSelection'));
  return {
    chosenSubjects,
    otherSubjects: difference(examSubjects, chosenSubjects),
    foundationSubjects,
  };
}
