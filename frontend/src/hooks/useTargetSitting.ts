import { findTargetSitting } from '@/domain/subjectSelection';
import { usePreference, useToday } from '@/store/StoresContext';

import { useContent } from './useContent';

export function useTargetSitting() {
  return findTargetSitting(
    useContent().catalog.examSittings,
    usePreference('sittingId'),
    useToday(),
  );
}
