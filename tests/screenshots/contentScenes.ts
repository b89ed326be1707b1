import type { ContentRows, Question } from '@konin-biyori/api-contract';
import { convertMarkupToText, listLeafBlocks } from '@konin-biyori/markup';
import { maxBy, sumBy } from 'es-toolkit';

import type { Scene } from './types';

/** Every textbook page, and each subject's most demanding questions to lay out. */
export function listContentScenes({
  subjects,
  topics,
  questions,
  passages,
  textbookPages,
}: ContentRows): Scene[] {
  const getPassage = ({ passageId }: Question) =>
    passages.find(({ id }) => id === passageId)?.body ?? '';
  const measures: Record<string, (question: Question) => number> = {
    stem: ({ stem }) => convertMarkupToText(stem).length,
    choice: ({ choices }) =>
      Math.max(...choices.map((choice) => convertMarkupToText(choice).length)),
    passage: (question) => getPassage(question).length,
    table: (question) =>
      Math.max(
        0,
        ...listLeafBlocks(`${getPassage(question)}\n\n${question.stem}`).map((block) =>
          block.type === 'table' ? block.rows.flat().length : 0,
        ),
      ),
    code: ({ stem }) =>
      sumBy(listLeafBlocks(stem), (block) => (block.type === 'code' ? block.text.length : 0)),
    formula: ({ stem, explanation }) => (stem + explanation).split('\\').length - 1,
    figure: ({ imageAlt }) => imageAlt?.length ?? 0,
  };

  const questionScenes = subjects.flatMap((subject) => {
    const topicIds = new Set(
      topics.filter(({ subjectId }) => subjectId === subject.id).map(({ id }) => id),
    );
    const subjectQuestions = questions.filter(({ topicId }) => topicIds.has(topicId));
    return Object.entries(measures).flatMap(([name, measure]) => {
      const question = maxBy(subjectQuestions, measure);
      return question && measure(question) > 0
        ? { name: `${subject.id}-${name}`, path: `/question/${question.id}` }
        : [];
    });
  });
  const pageScenes = textbookPages.map(({ id }) => ({ name: id, path: `/page/${id}` }));
  return [...questionScenes, ...pageScenes].map((scene) => ({
    ...scene,
    device: 'new',
    prepare: ({ stores }) => stores.plan.purchase(),
  }));
}
