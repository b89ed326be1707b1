import type { CatalogSubject } from '@/domain/catalog';
import { createDailyPlan, type DailyPlan } from '@/domain/dailyPlan';
import { useStores, useToday } from '@/store/StoresContext';

import { useFocusedStore, useProgressSummary } from './useFocusedStore';

/** The stored plan, or the plan that the first card run would begin. */
export function useDailyPlan({ id, wordDays }: CatalogSubject): DailyPlan {
  const storedPlan = useFocusedStore(useStores().dailyPlans.plans.state, (plans) => plans[id]);
  const { answers } = useProgressSummary();
  const today = useToday();
  return storedPlan ?? createDailyPlan({ days: wordDays, answers, today, now: 0 });
}
