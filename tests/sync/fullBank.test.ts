import { loadContentSource } from '@konin-biyori/content';
import { range, sumBy } from 'es-toolkit';
import { afterAll, describe, expect, test, vi } from 'vitest';

import { createAttemptRecord } from '@/domain/__tests__/factories';
import { fromDayNumber, toDayNumber } from '@/domain/calendar';
import { createMockPaper, halveSections, selectSections } from '@/domain/mockPaper';
import { applyRecords, createEmptySummary } from '@/domain/progressSummary';
import { createSeededRandom } from '@/domain/random';
import { recommendQuiz } from '@/domain/recommendedQuiz';

import { createHistory } from '../support/history';
import { createTestDevice, launchStores, recordAnswer } from '../support/testDevice';
import { startMemoryServer } from '../support/testServer';

const source = loadContentSource();
const { questions } = source.rows;
const server = await startMemoryServer(source);
afterAll(server.close);

const device = createTestDevice(server.url);
const phone = await launchStores(device);
await phone.content.updateTask.run();
phone.journal.replace(
  createHistory(device.services.clock, {
    itemIds: questions.map(({ id }) => id),
    attemptCount: 40_000,
    dayCount: 365,
    isLocal: true,
  }),
  {},
);
await phone.writes.flush();
const examSubjects =
  phone.content.state.getState().content?.catalog.subjects.filter(({ plan }) => plan === 'exam') ??
  [];

describe('regression 13: the full bank and 40,000 Attempts', () => {
  test('fit in values of at most 256 KiB', () => {
    expect(
      Math.max(...[...device.values.values()].map((value) => Buffer.byteLength(value))),
    ).toBeLessThanOrEqual(256 * 1024);
  });

  test('load whole after a restart', async () => {
    const { content, journal } = await launchStores(device);

    expect(await journal.readRecords(0)).toHaveLength(40_000);
    expect(
      await content.state.getState().content?.release.readRows(
        'questions',
        questions.map(({ id }) => id),
      ),
    ).toHaveLength(questions.length);
  });

  test('take less than 64 KB of writes for one more answer', async () => {
    const setItem = vi.fn((_key: string, _value: string) => Promise.resolve());
    const restarted = await launchStores({
      ...device,
      services: {
        ...device.services,
        keyValueStorage: { ...device.services.keyValueStorage, setItem },
      },
    });

    recordAnswer(restarted, 'q1');
    await restarted.writes.flush();

    expect(sumBy(setItem.mock.calls, ([, value]) => Buffer.byteLength(value))).toBeLessThan(64_000);
  });
});

test('the bank has the twelve exam subjects', () => {
  expect(examSubjects).toHaveLength(12);
});

describe.each(examSubjects)('the mock exam of $id', ({ examSections, topics }) => {
  test.each([
    ['first areas', selectSections(examSections, [])],
    ['second areas', selectSections(examSections, [2, 4, 6, 8])],
    ['half length', halveSections(selectSections(examSections, []))],
  ])('has all its questions and 100 points with %s', (_, sections) => {
    const paper = createMockPaper({
      sections,
      topics,
      questions,
      isAnswered: () => false,
      getRandom: createSeededRandom('paper'),
    });

    expect(new Set(paper.map(({ questionId }) => questionId)).size).toBe(
      sumBy(sections, ({ questionCount }) => questionCount),
    );
    expect(sumBy(paper, ({ points }) => points)).toBe(100);
  });
});

describe.each([0.3, 0.6, 0.9])(
  "six months of today's ten, with %f of first answers right",
  (firstCorrectRate) => {
    const getRandom = createSeededRandom('study');
    const summary = createEmptySummary();
    const firstDay = toDayNumber('2027-02-01');
    const gaps: { wasCorrect: boolean; dayCount: number }[] = [];

    for (const today of range(firstDay, firstDay + 182)) {
      const { dueIds, newIds } = recommendQuiz({
        subjects: examSubjects,
        answers: summary.answers,
        today,
        examDay: toDayNumber('2027-08-05'),
      });
      for (const itemId of [...dueIds, ...newIds]) {
        const previous = summary.answers.get(itemId);
        const answerCount = previous ? previous.correctCount + previous.wrongCount : 0;
        if (previous && answerCount === 1) {
          gaps.push({ wasCorrect: previous.lastCorrect, dayCount: today - previous.answeredDay });
        }
        // Each repetition removes a third of the remaining chance of a wrong answer.
        const isCorrect = getRandom() > (1 - firstCorrectRate) * (2 / 3) ** answerCount;
        applyRecords(summary, [
          createAttemptRecord({ itemId, isCorrect, time: today, localDate: fromDayNumber(today) }),
        ]);
      }
    }

    test('reach every exam topic of all twelve subjects', () => {
      const unreachedTopics = examSubjects
        .flatMap(({ topics }) => topics)
        .filter(
          ({ level, questionIds }) =>
            level === 'exam' && !questionIds.some((id) => summary.answers.has(id)),
        );

      expect(unreachedTopics.map(({ id }) => id)).toEqual([]);
    });

    test('bring every wrong first answer back sooner than any right one', () => {
      const listGaps = (wasCorrect: boolean) =>
        gaps.filter((gap) => gap.wasCorrect === wasCorrect).map(({ dayCount }) => dayCount);

      expect(Math.max(...listGaps(false))).toBeLessThan(Math.min(...listGaps(true)));
    });
  },
);
