import type { ExamSitting, Subject } from '@konin-biyori/api-contract';

export const DAILY_GOALS = [10, 20, 30, 50];

export const SUBJECT_STATUSES = ['taking', 'exempt', 'notTaking'] as const;
export type SubjectStatus = (typeof SUBJECT_STATUSES)[number];

/** The learner's status of each subject, by subject id. */
export type SubjectSelection = Record<string, SubjectStatus>;

/** Every required subject is taken; the sciences are left for the learner to choose. */
export function createDefaultSelection(subjects: Subject[]): SubjectSelection {
  return Object.fromEntries(
    subjects
      .filter(({ requirement }) => requirement === 'required')
      .map(({ id }) => [id, 'taking']),
  );
}

/** The exam subjects marked as taken, or all of them while none is marked. */
export function listChosenSubjects<Item extends Subject>(
  subjects: Item[],
  selection: SubjectSelection,
): Item[] {
  const examSubjects = subjects.filter(({ plan }) => plan === 'exam');
  const takenSubjects = examSubjects.filter(({ id }) => selection[id] === 'taking');
  return takenSubjects.length > 0 ? takenSubjects : examSubjects;
}

/**
 * A pass takes every required subject, and either the integrated science with one basic science,
 * or three basic sciences.
 */
export function checkPassRule(subjects: Subject[], selection: SubjectSelection) {
  const isCovered = ({ id }: Subject) => selection[id] === 'taking' || selection[id] === 'exempt';
  const listSubjects = (requirement: Subject['requirement']) =>
    subjects.filter((subject) => subject.requirement === requirement);

  const hasIntegratedScience = listSubjects('integratedScience').some(isCovered);
  const basicScienceCount = listSubjects('basicScience').filter(isCovered).length;
  return {
    missingSubjects: listSubjects('required').filter((subject) => !isCovered(subject)),
    hasIntegratedScience,
    basicScienceCount,
    missingBasicScienceCount: Math.max(0, (hasIntegratedScience ? 1 : 3) - basicScienceCount),
  };
}

/** The chosen sitting until its date has passed, and otherwise the next one. */
export function findTargetSitting(
  sittings: ExamSitting[],
  sittingId: string | null,
  today: string,
): ExamSitting | undefined {
  const upcomingSittings = sittings.filter(({ date }) => date >= today);
  return upcomingSittings.find(({ id }) => id === sittingId) ?? upcomingSittings[0];
}

export function isApplicationOpen(sitting: ExamSitting, today: string): boolean {
  return sitting.applicationStartDate <= today && today <= sitting.applicationEndDate;
}
