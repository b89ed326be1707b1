import { groupBy } from 'es-toolkit';

import { measureDistribution } from './checkDistribution';
import type { Bank } from '../load/types';
import { getRecordFile, readRecords } from '../review/reviewRecords';

/** Returns one line of counts and percentages for each subject that has selected questions. */
export function summarizeSubjects(bank: Bank, isSelected: (file: string) => boolean): string[] {
  const examTopicIds = new Set(
    bank.topics.filter(({ row }) => row.level === 'exam').map(({ id }) => id),
  );
  const selectedEntries = bank.questions.filter(({ file }) => isSelected(file));

  return Object.entries(groupBy(selectedEntries, ({ subjectId }) => subjectId)).map(
    ([subjectId, entries]) => {
      const questions = entries.map(({ row }) => row);
      const examLevelQuestions = questions.filter(({ topicId }) => examTopicIds.has(topicId));
      const recordFiles = new Set(entries.map((entry) => getRecordFile(bank, entry)));
      const rejectedIds = [...recordFiles]
        .flatMap(readRecords)
        .filter(({ status }) => status === 'mismatch' || status === 'flagged')
        .map(({ id }) => id);
      const distribution = measureDistribution(questions);
      const { longest, shortest } = distribution.lengthBiasPercents;
      return [
        `${subjectId}: ${questions.length} questions`,
        `${questions.filter(({ imageUrl }) => imageUrl).length} with a figure`,
        `exam format ${examLevelQuestions.filter(({ format }) => format === 'exam').length}/${examLevelQuestions.length}`,
        ...distribution.keyPositionPercents.map(
          (percents) => `key positions ${percents.map(Math.round).join('/')}%`,
        ),
        `key longest ${Math.round(longest)}% and shortest ${Math.round(shortest)}% of ${distribution.longChoiceCount}`,
        `median explanation ${distribution.medianExplanationLength}`,
        `${new Set(rejectedIds).size} rejected in review`,
      ].join(', ');
    },
  );
}
