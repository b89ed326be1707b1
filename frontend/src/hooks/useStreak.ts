import { calculateStreak } from '@/domain/streak';
import { useToday } from '@/store/StoresContext';

import { useProgressSummary } from './useFocusedStore';

export function useStreak() {
  return calculateStreak(useProgressSummary().dailyCounts, useToday());
}
