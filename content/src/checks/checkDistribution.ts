import type { Question } from '@konin-biyori/api-contract';
import { range } from 'es-toolkit';

import { measureTextLength } from './checkQuestion';

const MIN_MEDIAN_EXPLANATION_LENGTH = 90;
/** How far a position's share of the keys may be from an equal share, in percentage points. */
const KEY_POSITION_TOLERANCE = 5;
const MAX_LENGTH_BIAS_PERCENT = 32;
const MIN_AVERAGE_CHOICE_LENGTH = 12;
/** A percentage of fewer questions than this says nothing about bias. */
const MIN_SAMPLE_SIZE = 16;

function calculatePercent<Item>(items: Item[], isCounted: (item: Item) => boolean): number {
  return items.length === 0 ? 0 : (items.filter(isCounted).length * 100) / items.length;
}

function measureChoices({ choices, correctIndex }: Question) {
  const lengths = choices.map(measureTextLength);
  const keyLength = lengths[correctIndex] ?? 0;
  const distractorLengths = lengths.filter((_, index) => index !== correctIndex);
  return {
    averageLength: lengths.reduce((sum, length) => sum + length, 0) / lengths.length,
    isKeyLongest: keyLength > Math.max(...distractorLengths),
    isKeyShortest: keyLength < Math.min(...distractorLengths),
  };
}

/** The percentage of keys at each position, as a list of one, or none if the sample is too small. */
function measureKeyPositions(questions: Question[], choiceCount: number): number[][] {
  const sample = questions.filter(({ choices }) => choices.length === choiceCount);
  if (sample.length < MIN_SAMPLE_SIZE) return [];
  return [
    range(choiceCount).map((index) =>
      calculatePercent(sample, ({ correctIndex }) => correctIndex === index),
    ),
  ];
}

export function measureDistribution(questions: Question[]) {
  const longChoiceSets = questions
    .map(measureChoices)
    .filter(({ averageLength }) => averageLength >= MIN_AVERAGE_CHOICE_LENGTH);
  const explanationLengths = questions
    .map(({ explanation }) => measureTextLength(explanation))
    .sort((first, second) => first - second);
  return {
    medianExplanationLength: explanationLengths[Math.floor(questions.length / 2)] ?? 0,
    keyPositionPercents: [4, 5].flatMap((choiceCount) =>
      measureKeyPositions(questions, choiceCount),
    ),
    longChoiceCount: longChoiceSets.length,
    lengthBiasPercents: {
      longest: calculatePercent(longChoiceSets, ({ isKeyLongest }) => isKeyLongest),
      shortest: calculatePercent(longChoiceSets, ({ isKeyShortest }) => isKeyShortest),
    },
  };
}

/** Checks that the keys of one subject's questions cannot be guessed from position or length. */
export function checkDistribution(questions: Question[]): string[] {
  const distribution = measureDistribution(questions);
  const messages: string[] = [];
  if (distribution.medianExplanationLength < MIN_MEDIAN_EXPLANATION_LENGTH) {
    messages.push(
      `median explanation length must be at least ${MIN_MEDIAN_EXPLANATION_LENGTH}, measured ${distribution.medianExplanationLength}`,
    );
  }
  for (const percents of distribution.keyPositionPercents) {
    const min = 100 / percents.length - KEY_POSITION_TOLERANCE;
    const max = 100 / percents.length + KEY_POSITION_TOLERANCE;
    percents.forEach((percent, index) => {
      if (percent >= min && percent <= max) return;
      messages.push(
        `key position ${index + 1} must hold ${min}-${max}% of keys, measured ${percent.toFixed(1)}%`,
      );
    });
  }
  if (distribution.longChoiceCount >= MIN_SAMPLE_SIZE) {
    for (const [extreme, percent] of Object.entries(distribution.lengthBiasPercents)) {
      if (percent <= MAX_LENGTH_BIAS_PERCENT) continue;
      messages.push(
        `key must be the ${extreme} choice in at most ${MAX_LENGTH_BIAS_PERCENT}% of questions, measured ${percent.toFixed(1)}% of ${distribution.longChoiceCount}`,
      );
    }
  }
  return messages;
}
