import type { Question } from '@konin-biyori/api-contract';
import { convertMarkupToText } from '@konin-biyori/markup';

import { createFault, type Entry, type Fault } from '../load/types';

/** The Jaccard similarity of character trigrams from which two questions count as the same. */
const SIMILARITY_THRESHOLD = 0.85;

type Fingerprint = { entry: Entry<Question>; trigrams: Set<string> };

function createFingerprint(entry: Entry<Question>): Fingerprint {
  const { stem, choices, imageAlt } = entry.row;
  const text = [stem, imageAlt ?? '', ...[...choices].sort()]
    .map((markup) => convertMarkupToText(markup))
    .join('')
    .normalize('NFKC')
    .replace(/[\s、。,]/g, '');
  const trigrams = new Set<string>();
  for (let index = 0; index + 3 <= text.length; index += 1) {
    trigrams.add(text.slice(index, index + 3));
  }
  return { entry, trigrams };
}

function calculateSimilarity(first: Set<string>, second: Set<string>): number {
  let sharedCount = 0;
  for (const trigram of first) if (second.has(trigram)) sharedCount += 1;
  return sharedCount / (first.size + second.size - sharedCount);
}

export function checkNearDuplicates(questions: Entry<Question>[]): Fault[] {
  const fingerprintsByTrigram = new Map<string, Fingerprint[]>();
  const faults: Fault[] = [];
  for (const fingerprint of questions.map(createFingerprint)) {
    const { entry, trigrams } = fingerprint;
    // A similar question lacks few of these trigrams, so it holds at least one of the rarest.
    const probeCount = Math.floor(trigrams.size * (1 - SIMILARITY_THRESHOLD)) + 1;
    const candidates = [...trigrams]
      .map((trigram) => fingerprintsByTrigram.get(trigram) ?? [])
      .sort((first, second) => first.length - second.length)
      .slice(0, probeCount)
      .flat();
    for (const candidate of new Set(candidates)) {
      if (candidate.entry.row.passageId !== entry.row.passageId) continue;
      if (calculateSimilarity(trigrams, candidate.trigrams) < SIMILARITY_THRESHOLD) continue;
      faults.push(createFault(entry, `near-duplicate of ${candidate.entry.id}`));
      faults.push(createFault(candidate.entry, `near-duplicate of ${entry.id}`));
    }
    for (const trigram of trigrams) {
      const holders = fingerprintsByTrigram.get(trigram);
      if (holders) holders.push(fingerprint);
      else fingerprintsByTrigram.set(trigram, [fingerprint]);
    }
  }
  return faults;
}
