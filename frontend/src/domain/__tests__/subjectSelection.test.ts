import { expect, test } from 'vitest';

import { checkPassRule, findTargetSitting, type SubjectSelection } from '../subjectSelection';
import { createSubject } from './factories';

const SUBJECTS = [
  createSubject({ id: 'japanese', requirement: 'required' }),
  createSubject({ id: 'integrated', requirement: 'integratedScience' }),
  ...['physics', 'chemistry', 'biology'].map((id) =>
    createSubject({ id, requirement: 'basicScience' }),
  ),
];

test.each<[SubjectSelection, number]>([
  [{ integrated: 'taking', physics: 'taking' }, 0],
  [{ physics: 'taking', chemistry: 'exempt', biology: 'taking' }, 0],
  [{ physics: 'taking', chemistry: 'taking' }, 1],
  [{ integrated: 'taking' }, 1],
])('%j lacks %i basic sciences', (selection, expected) => {
  expect(checkPassRule(SUBJECTS, selection).missingBasicScienceCount).toBe(expected);
});

test('names a required subject that is not taken', () => {
  expect(checkPassRule(SUBJECTS, { japanese: 'notTaking' }).missingSubjects).toMatchObject([
    { id: 'japanese' },
  ]);
});

test('moves on to the next sitting once the chosen one has passed', () => {
  const sitting = {
    name: '',
    applicationStartDate: '',
    applicationEndDate: '',
    isConfirmed: false,
  };
  const sittings = [
    { ...sitting, id: 'august', date: '2027-08-05' },
    { ...sitting, id: 'november', date: '2027-11-06' },
  ];

  expect(findTargetSitting(sittings, 'august', '2027-08-06')?.id).toBe('november');
});
