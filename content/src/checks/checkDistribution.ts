import type { Question } from '@konin-biyori/api-contract';

import { measureTextLength } from './checkQuestion';

const MIN_MEDIAN_EXPLANATION_LENGTH = 90;
const KEY_POSITION_PERCENT = { min: 20, max: 30 };
const MAX_LENGTH_BIAS_PERCENT = 32;
const MIN_AVERAGE_CHOICE_LENGTH = 12;
/** A percentage of fewer questions than this says nothing about bias. */
const MIN_SAMPLE_SIZE = 20;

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

export function measureDistribution(questions: Question[]) {
  const fourChoiceQuestions = questions.filter(({ choices }) => choices.length === 4);
  const longChoiceSets = questions
    .map(measureChoices)
    .filter(({ averageLength }) => averageLength >= MIN_AVERAGE_CHOICE_LENGTH);
  const explanationLengths = questions
    .map(({ explanation }) => measureTextLength(explanation))
    .sort((first, second) => first - second);
  return {
    medianExplanationLength: explanationLengths[Math.floor(questions.length / 2)] ?? 0,
    fourChoiceCount: fourChoiceQuestions.length,
    keyPositionPercents: [0, 1, 2, 3].map((index) =>
      calculatePercent(fourChoiceQuestions, ({ correctIndex }) => correctIndex === index),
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
  if (distribution.fourChoiceCount >= MIN_SAMPLE_SIZE) {
    const { min, max } = KEY_POSITION_PERCENT;
    distribution.keyPositionPercents.forEach((percent, index) => {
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
