import type { ContentKind, Question } from '@konin-biyori/api-contract';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { canOpenSubject } from '@/domain/access';
import type { Catalog, CatalogSubject } from '@/domain/catalog';
import type { ContentRelease } from '@/storage/ContentRelease';
import type { Content } from '@/store/contentStore';
import { useStores } from '@/store/StoresContext';

export type QuestionWithPassage = Question & { passageBody: string | undefined };

/** The screens render only after content exists. */
export function useContent(): Content {
  const content = useStore(useStores().content.state, (state) => state.content);
  if (!content) throw new Error('useContent was called before the first download');
  return content;
}

export function useContentRows<Kind extends ContentKind>(kind: Kind, ids: string[]) {
  const { release } = useContent();
  return useQuery({
    queryKey: [kind, release.releaseId, ids],
    queryFn: () => release.readRows(kind, ids),
  });
}

export async function readQuestions(
  release: ContentRelease,
  ids: string[],
): Promise<QuestionWithPassage[]> {
  const questions = await release.readRows('questions', ids);
  const passages = await release.readRows(
    'passages',
    questions.flatMap(({ passageId }) => passageId ?? []),
  );
  const bodies = new Map(passages.map(({ id, body }) => [id, body]));
  return questions.map((question) => ({
    ...question,
    passageBody: bodies.get(question.passageId ?? ''),
  }));
}

export function useSubjectAccess() {
  const hasActivePlan = useStore(useStores().plan.state, ({ isActive }) => isActive);
  return useCallback(
    (subject: CatalogSubject) => canOpenSubject(subject, hasActivePlan),
    [hasActivePlan],
  );
}

/** Returns a test of whether an item is in `catalog` and unlocked. */
export function useItemAccess(catalog: Catalog) {
  const canOpen = useSubjectAccess();
  return useCallback(
    (itemId: string) => {
      const location = catalog.locate(itemId);
      return location !== undefined && canOpen(location.subject);
    },
    [canOpen, catalog],
  );
}
