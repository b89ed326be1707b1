import {
  type Question,
  type Subject,
  subjectSchema,
  type Topic,
  topicSchema,
  type Word,
} from '@konin-biyori/api-contract';
import type { ContentSource } from '@konin-biyori/backend';
import { range } from 'es-toolkit';

import { createQuestion, createSubject, createTopic } from '@/domain/__tests__/factories';

import { PNG_BYTES } from './pngPixel';

const SUBJECTS: Partial<Subject>[] = [
  {
    id: 'mathematics',
    name: 'Mathematics',
    requirement: 'required',
    examSections: [
      { number: 1, name: 'Algebra', questionCount: 4, points: 100, choiceGroup: null },
    ],
  },
  { id: 'english', name: 'English', requirement: 'required' },
  {
    id: 'public-affairs',
    name: 'Public Affairs',
    requirement: 'required',
    appStoreUrl: 'https://ios.example/app',
    playStoreUrl: 'https://android.example/app',
  },
  { id: 'foundation-english', name: 'Foundation English', plan: 'foundation' },
];

const TOPICS: Partial<Topic>[] = [
  { id: 'mathematics-factorization', subjectId: 'mathematics', name: 'Factorization' },
  { id: 'elections', subjectId: 'public-affairs', name: 'Elections' },
  { id: 'nouns', subjectId: 'foundation-english', name: 'Nouns' },
];

/** Question `number` of the Mathematics topic. Its right choice reads "Key". */
export function createNumberedQuestion(
  number: number,
  overrides: Partial<Question> = {},
): Question {
  return createQuestion({
    id: `q${number}`,
    topicId: 'mathematics-factorization',
    sortOrder: number,
    stem: `Stem ${number}`,
    explanation: `Explanation ${number}`,
    ...overrides,
  });
}

function createWord(headword: string, meaning: string, dayIndex: number, orderInDay: number): Word {
  return {
    id: `word-${headword}`,
    subjectId: 'english',
    headword,
    meaning,
    example: `I see the ${headword}.`,
    exampleTranslation: `${meaning}が見える。`,
    dayIndex,
    orderInDay,
  };
}

/** A bank small enough for a test to state its expected values as literals. */
export function createFixtureBank(): ContentSource {
  return {
    imageLoaders: new Map([['ballot.png', () => Promise.resolve(PNG_BYTES)]]),
    rows: {
      subjects: SUBJECTS.map((subject, sortOrder) =>
        subjectSchema.parse(createSubject({ ...subject, sortOrder })),
      ),
      topics: TOPICS.map((topic) => topicSchema.parse(createTopic(topic))),
      passages: [{ id: 'passage-1', body: 'Passage text' }],
      questions: [
        ...range(1, 21).map((number) => createNumberedQuestion(number)),
        createQuestion({
          id: 'ballot',
          topicId: 'elections',
          stem: '{選挙|せんきょ}の問題',
          passageId: 'passage-1',
          imageUrl: '/content/images/ballot.png',
          imageAlt: 'A ballot',
        }),
        createQuestion({ id: 'plural', topicId: 'nouns', stem: 'Paid stem' }),
      ],
      words: [
        createWord('apple', 'りんご', 1, 1),
        createWord('bridge', '橋', 1, 2),
        createWord('castle', '城', 2, 1),
      ],
      textbookPages: [1, 2].map((order) => ({
        id: `page-${order}`,
        subjectId: 'foundation-english',
        chapter: 'Word order',
        title: `Page ${order}`,
        order,
        body: `Paid body ${order}`,
        imageUrls: [],
        practiceTopicId: order === 2 ? 'nouns' : null,
      })),
      examSittings: [
        {
          id: 'sitting-2027-1',
          name: 'First sitting',
          date: '2027-08-05',
          applicationStartDate: '2027-04-01',
          applicationEndDate: '2027-05-10',
          isConfirmed: false,
        },
      ],
    },
  };
}
