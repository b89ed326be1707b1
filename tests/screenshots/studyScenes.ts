import { range } from 'es-toolkit';

import type { Scene, SceneContext } from './types';

const TOPIC_ID = 'mathematics-law-of-cosines';
const QUIZ_PATH = `/quiz/topic~${TOPIC_ID}`;
const DAY_MS = 86_400_000;

function saveQuiz({ stores, catalog }: SceneContext, verdicts: boolean[]): void {
  const itemIds = catalog.locate(TOPIC_ID)?.topic?.questionIds.slice(0, 10) ?? [];
  const key = stores.quizzes.startSession({
    source: 'topic',
    scopeId: TOPIC_ID,
    itemType: 'question',
    itemIds,
    isShuffled: false,
    initialPercent: 6,
  });
  stores.quizzes.sessions.update(key, (session) => ({
    ...session,
    verdicts,
    currentIndex: verdicts.length,
    activeTimeMs: 192_000,
  }));
}

function markWords({ stores, catalog }: SceneContext, count: number): void {
  const subject = catalog.subjects.find(({ wordIds }) => wordIds.length > 0);
  if (!subject) return;
  if (count < subject.wordIds.length) stores.dailyPlans.beginPlan(subject);
  subject.wordIds.slice(0, count).forEach((itemId, index) => {
    stores.progress.recordAttempt({
      itemId,
      itemType: 'word',
      isCorrect: index % 3 > 0,
      chosenIndex: null,
    });
  });
}

const saveSixAnswers = (context: SceneContext) =>
  saveQuiz(
    context,
    range(6).map(() => true),
  );

export const STUDY_SCENES: Scene[] = [
  {
    name: 'first-download',
    path: '/',
    device: 'empty',
    prepare: ({ server }) => (server.controls.networkMode = 'timeout'),
  },
  {
    name: 'first-download-offline',
    path: '/',
    device: 'empty',
    prepare: ({ server }) => (server.controls.networkMode = 'drop-request'),
  },
  {
    name: 'study-new',
    path: '/',
    device: 'new',
    async steps({ app, t, capture }) {
      await app.tapTab(t('tabs.review'));
      await capture('review-empty');
      await app.tapTab(`${t('review.bookmarks.name')} 0`);
      await capture('bookmarks-empty');
      await app.tapTab(t('tabs.progress'));
      await capture('progress-first-day');
    },
  },
  {
    name: 'study',
    path: '/',
    async steps({ app, t, capture, scrollToEnd }) {
      await scrollToEnd();
      await capture('study-foundation');
      await app.tapTab(t('tabs.review'));
      await capture('review');
      await app.tapTab(t('tabs.progress'));
      await capture('progress');
      await scrollToEnd();
      await capture('progress-insights');
    },
  },
  {
    name: 'study-applications',
    path: '/',
    prepare({ server, catalog }) {
      server.controls.clockOffsetMs =
        Date.parse(catalog.examSittings[0]?.applicationStartDate ?? '') + DAY_MS - Date.now();
    },
  },
  { name: 'subject', path: '/subject/mathematics', prepare: saveSixAnswers },
  { name: 'subject-public-affairs', path: '/subject/public-affairs' },
  { name: 'subject-science', path: '/subject/science-and-life' },
  { name: 'subject-english', path: '/subject/english' },
  { name: 'exam-practice', path: '/subject/english/topics' },
  { name: 'quiz-setup', path: `/topic/${TOPIC_ID}`, prepare: saveSixAnswers },
  {
    name: 'quiz-setup-no-match',
    path: `/topic/${TOPIC_ID}`,
    prepare({ stores, catalog }) {
      stores.preferences.update({
        quizOptions: { length: '10', order: 'shuffled', isUnsolvedOnly: true },
      });
      for (const itemId of catalog.locate(TOPIC_ID)?.topic?.questionIds ?? []) {
        stores.progress.recordAttempt({
          itemId,
          itemType: 'question',
          isCorrect: true,
          chosenIndex: 0,
        });
      }
    },
  },
  {
    name: 'quiz',
    path: QUIZ_PATH,
    prepare: (context) => saveQuiz(context, [true]),
    async steps({ app, t, capture }) {
      await app.tapButtons(new RegExp(`^${t('markup.figure', { alt: '' })}`));
      await capture('figure-viewer');
      await app.tapButtons(t('common.close'));
      await app.tapOption();
      await capture('quiz-answered');
      await app.tapButtons(t('common.close'));
      await capture('quiz-save');
    },
  },
  {
    name: 'quiz-figure-offline',
    path: QUIZ_PATH,
    prepare(context) {
      saveQuiz(context, [true]);
      context.server.controls.networkMode = 'drop-request';
    },
  },
  {
    name: 'result',
    path: QUIZ_PATH,
    prepare: (context) =>
      saveQuiz(
        context,
        range(10).map((index) => index % 5 !== 1),
      ),
  },
  {
    name: 'result-perfect',
    path: QUIZ_PATH,
    prepare: (context) =>
      saveQuiz(
        context,
        range(10).map(() => true),
      ),
  },
  { name: 'question', path: '/question/history-review-modern-003' },
  { name: 'question-passage', path: '/question/japanese-literary-reading-001' },
  {
    name: 'daily',
    path: '/subject/english/daily',
    prepare: (context) => markWords(context, 88),
    async steps({ app, t, capture }) {
      await app.tapButtons(t('daily.resumeDay', { day: 1 }));
      await capture('word-card');
      await app.tapButtons(t('words.reveal'));
      await capture('word-card-revealed');
      await app.tapButtons(t('words.dontKnow'));
      for (let count = 1; count < 10; count += 1) {
        await app.tapButtons(t('words.reveal'), t('words.know'));
      }
      await capture('word-break');
      await app.tapButtons(
        t('common.keepGoing'),
        t('words.reveal'),
        t('words.dontKnow'),
        t('words.reveal'),
        t('words.know'),
      );
      await capture('word-result');
      await app.tapButtons(t('common.done'));
      await capture('daily-waiting');
    },
  },
  {
    name: 'daily-finished',
    path: '/subject/english/daily',
    prepare: (context) => markWords(context, Infinity),
  },
  {
    name: 'words',
    path: '/subject/english/words',
    prepare: (context) => markWords(context, 5),
    async steps({ app, t, capture }) {
      await app.fillField(t('words.search'), 'zzz');
      await capture('words-empty');
    },
  },
  { name: 'word', path: '/word/word-neighbor' },
  {
    name: 'search',
    path: '/search',
    async steps({ app, t, capture }) {
      await app.fillField(t('search.title'), '産業革命');
      await app
        .getByRole('button', /産業革命/)
        .first()
        .waitFor();
      await capture('search-results');
      await app.fillField(t('search.title'), 'zzzz');
      await capture('search-empty');
    },
  },
  { name: 'mock-setup-areas', path: '/subject/science-and-life/mock' },
  {
    name: 'mock-setup',
    path: '/subject/mathematics/mock',
    async steps({ app, t, capture, scrollToEnd }) {
      await app.tapOption(t('mock.halfLength'));
      await app.tapButtons(t('mock.start'));
      for (let count = 0; count < 7; count += 1) {
        await app.tapButtons(t('common.next'));
        await app.tapOption();
      }
      await app.tap(app.getByRole('checkbox', t('mock.flag')));
      await capture('mock-paper');
      await app.tapButtons(t('mock.answerSheet'));
      await capture('mock-answer-sheet');
      await app.tapButtons(t('mock.submit'));
      await capture('mock-result');
      await scrollToEnd();
      await capture('mock-explanations');
    },
  },
  { name: 'not-found', path: '/no-such-page' },
];
