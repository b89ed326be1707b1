import type { Feedback } from '@konin-biyori/api-contract';
import { createStore } from 'zustand/vanilla';

import { createApi } from '@/api';
import type { Services } from '@/services/types';
import { createFeedbackOutbox } from '@/storage/feedbackOutbox';
import { ProgressJournal } from '@/storage/ProgressJournal';
import { WriteQueue } from '@/storage/WriteQueue';
import { formatTimestamp } from '@/sync/timestamps';

import { createAccountStore } from './accountStore';
import { createContentStore } from './contentStore';
import { createDailyPlanStore } from './dailyPlanStore';
import { createMockExamStore } from './mockExamStore';
import { createPlanStore } from './planStore';
import { createPreferences } from './preferences';
import { createProgressStore } from './progressStore';
import { createQuizStore } from './quizStore';

/** Answers given within this time share one sync. */
const SYNC_DELAY_MS = 5000;

export type Stores = ReturnType<typeof createStores>;

/** Creates the app's state. Nothing may be changed before `load` has resolved. */
export function createStores(services: Services) {
  const writes = new WriteQueue(services.keyValueStorage);
  const journal = new ProgressJournal(writes);
  const outbox = createFeedbackOutbox(writes);
  const context = { services, api: createApi(services.apiUrl), writes, journal, outbox };

  const preferences = createPreferences(writes);
  const content = createContentStore(context);
  const plan = createPlanStore(context);
  const account = createAccountStore(context, {
    clearStudyState,
    clearDailyPlans: () => dailyPlans.plans.removeWhere(() => true),
  });
  const progress = createProgressStore(context, () => account.syncTask.schedule(SYNC_DELAY_MS));
  const quizzes = createQuizStore(context, progress);
  const mockExams = createMockExamStore(context, content, progress);
  const dailyPlans = createDailyPlanStore(context, content, progress);
  const calendar = createStore(() => ({ today: services.clock.getToday() }));

  function clearStudyState(time: number): void {
    quizzes.sessions.removeWhere(({ startedAt }) => startedAt <= time);
    mockExams.exams.removeWhere(({ startedAt }) => startedAt <= time);
    dailyPlans.plans.removeWhere(({ startedAt }) => startedAt <= time);
  }

  for (const store of [progress.state, content.state, calendar]) {
    store.subscribe(() => dailyPlans.updatePlans());
  }

  return {
    services,
    writes,
    journal,
    outbox,
    preferences,
    content,
    plan,
    account,
    progress,
    quizzes,
    mockExams,
    dailyPlans,
    calendar,

    async load(): Promise<void> {
      const [storedKeys] = await Promise.all([
        services.keyValueStorage.getAllKeys(),
        preferences.load(),
        content.load(),
        journal.load(),
        plan.cache.load(),
      ]);
      // The daily plans are judged against the content and the marks, so they load after those.
      const collections = [outbox, quizzes.sessions, mockExams.exams, dailyPlans.plans];
      await Promise.all(collections.map((collection) => collection.load(storedKeys)));
      dailyPlans.updatePlans();
    },

    queueFeedback(feedback: Omit<Feedback, 'id' | 'createdAt'>): void {
      const id = services.createUuid();
      outbox.set(id, {
        ...feedback,
        id,
        createdAt: formatTimestamp(progress.getTimestamp()),
        state: 'queued',
      });
      void account.syncTask.run();
    },
  };
}
