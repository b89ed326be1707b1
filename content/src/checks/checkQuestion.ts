import { countCodePoints, type Question } from '@konin-biyori/api-contract';
import { convertMarkupToText } from '@konin-biyori/markup';

import { checkMarkup } from './checkMarkup';

const MIN_EXPLANATION_LENGTH = 50;
const POSITION_REFERENCE_PATTERN =
  /選択肢\s?[1-5１-５①-⑤A-E]|([1-5１-５一二三四五](番目|つ目|番)|最初|最後)の選択肢|正解は[1-5１-５]番|上記の?(すべて|全て|いずれ|どれ)/;

/** The number of characters that a learner sees. */
export function measureTextLength(markup: string): number {
  return countCodePoints(convertMarkupToText(markup));
}

export function checkQuestion(question: Question): string[] {
  const { stem, choices, explanation } = question;
  const messages = [stem, ...choices, explanation].flatMap(checkMarkup);

  if (new Set(choices).size < choices.length) messages.push('choices must be distinct');
  if ((question.imageUrl === null) !== (question.imageAlt === null)) {
    messages.push('imageFile and imageAlt must be given together');
  }
  for (const text of [...choices, explanation]) {
    const reference = POSITION_REFERENCE_PATTERN.exec(text)?.[0];
    if (reference) messages.push(`"${reference}" refers to a choice's position`);
  }
  const explanationLength = measureTextLength(explanation);
  if (explanationLength < MIN_EXPLANATION_LENGTH) {
    messages.push(
      `explanation must have at least ${MIN_EXPLANATION_LENGTH} characters, received ${explanationLength}`,
    );
  }
  return messages;
}
