import type { CatalogSubject } from '@/domain/catalog';
import {
  createDailyPlan,
  dailyPlanSchema,
  type PlanContext,
  updateDailyPlan,
} from '@/domain/dailyPlan';
import { PersistedCollection } from '@/storage/PersistedCollection';
import type { SyncContext } from '@/sync/context';

import type { ContentStore } from './contentStore';
import type { ProgressStore } from './progressStore';

/** A plan is stored, by subject id, from the first card run. Until then it follows synced marks. */
export function createDailyPlanStore(
  { writes, services }: SyncContext,
  content: ContentStore,
  progress: ProgressStore,
) {
  const plans = new PersistedCollection(writes, 'daily-plan/', dailyPlanSchema);

  function getContext({ wordDays }: CatalogSubject): PlanContext {
    return {
      days: wordDays,
      answers: progress.getSummary().answers,
      today: services.clock.getToday(),
      now: progress.getTimestamp(),
    };
  }

  return {
    plans,

    beginPlan(subject: CatalogSubject): void {
      if (!plans.get(subject.id)) plans.set(subject.id, createDailyPlan(getContext(subject)));
    },

    restartPlan(subject: CatalogSubject): void {
      plans.set(subject.id, createDailyPlan(getContext(subject), progress.getTimestamp() - 1));
    },

    /** Applies the pacing rules after a mark, a new date or a content update. */
    updatePlans(): void {
      for (const subject of content.state.getState().content?.catalog.subjects ?? []) {
        plans.update(subject.id, (plan) => updateDailyPlan(plan, getContext(subject)));
      }
    },
  };
}
