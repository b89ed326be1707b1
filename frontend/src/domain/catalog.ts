import type { Attempt, ExamSitting, Subject, Topic } from '@konin-biyori/api-contract';
import { groupBy, once, sortBy } from 'es-toolkit';

export type ItemType = Attempt['itemType'];
export type CatalogTopic = Topic & { questionIds: string[] };
export type WordDay = { dayIndex: number; wordIds: string[] };

export type CatalogSubject = Subject & {
  topics: CatalogTopic[];
  /** Only the days that have words. */
  wordDays: WordDay[];
  wordIds: string[];
  pageIds: string[];
};

/** `topic` is null for a word. */
export type ItemLocation = { subject: CatalogSubject; topic: CatalogTopic | null };

/** What can be studied, without any question text. Inactive subjects and topics are left out. */
export type Catalog = {
  version: number;
  releaseId: string;
  subjects: CatalogSubject[];
  examSittings: ExamSitting[];
  /** Locates a topic, question, word or textbook page. */
  locate: (id: string) => ItemLocation | undefined;
};

type CatalogSource = Pick<Catalog, 'version' | 'releaseId' | 'examSittings'> & {
  subjects: Subject[];
  topics: Topic[];
  getQuestionIds: (topicId: string) => string[];
  getWordDays: (subjectId: string) => WordDay[];
  getPageIds: (subjectId: string) => string[];
};

function indexLocations(subjects: CatalogSubject[]): Map<string, ItemLocation> {
  const locations = new Map<string, ItemLocation>();
  for (const subject of subjects) {
    for (const topic of [null, ...subject.topics]) {
      const location = { subject, topic };
      const ids = topic
        ? [topic.id, ...topic.questionIds]
        : [...subject.wordIds, ...subject.pageIds];
      for (const id of ids) locations.set(id, location);
    }
  }
  return locations;
}

export function createCatalog(source: CatalogSource): Catalog {
  const topics = sortBy(source.topics, ['sortOrder'])
    .map((topic) => ({ ...topic, questionIds: source.getQuestionIds(topic.id) }))
    .filter(({ isActive, questionIds }) => isActive && questionIds.length > 0);
  const topicsBySubjectId = groupBy(topics, ({ subjectId }) => subjectId);

  const subjects = sortBy(source.subjects, ['sortOrder'])
    .filter(({ isActive }) => isActive)
    .map((subject) => {
      const wordDays = source.getWordDays(subject.id).filter(({ wordIds }) => wordIds.length > 0);
      return {
        ...subject,
        topics: topicsBySubjectId[subject.id] ?? [],
        wordDays,
        wordIds: wordDays.flatMap(({ wordIds }) => wordIds),
        pageIds: source.getPageIds(subject.id),
      };
    });

  const getLocations = once(() => indexLocations(subjects));
  return {
    version: source.version,
    releaseId: source.releaseId,
    subjects,
    examSittings: sortBy(source.examSittings, ['date']),
    locate: (id) => getLocations().get(id),
  };
}

export function listQuestionIds({ topics }: Pick<CatalogSubject, 'topics'>): string[] {
  return topics.flatMap(({ questionIds }) => questionIds);
}
