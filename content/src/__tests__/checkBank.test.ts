import { expect, test } from 'vitest';

import { createBankDirectory, createQuestionSource, QUESTION_FILE } from './bankDirectory';
import { checkBank } from '../checks/checkBank';
import { loadBank } from '../load/loadBank';

function describeFaults(files: Record<string, string | object>): string {
  return checkBank(loadBank([createBankDirectory(files)]))
    .map(({ message }) => message)
    .join('\n');
}

function createWordSource(headword: string, example: string) {
  return { id: `word-${headword}`, headword, meaning: '意味', example, exampleTranslation: '訳' };
}

test.each([
  [{ correctChoice: '5' }, 'correctChoice must equal one of the choices'],
  [{ choices: ['2', '2'] }, 'choices must be distinct'],
  [{ choices: ['2', '上記すべて'] }, "refers to a choice's position"],
  [{ explanation: '短い。' }, 'explanation must have at least 50 characters'],
  [{ stem: '$\\frac{1}$' }, 'is invalid'],
  [{ stem: '**太字' }, 'is unpaired'],
  [{ stem: '😀' }, 'is not in the bundled font'],
  [{ passageId: 'absent' }, 'passageId "absent" does not exist'],
  [{ imageFile: 'absent.svg', imageAlt: '図' }, 'figure "absent.svg" does not exist'],
  [{ id: 'algebra' }, 'id must be unique'],
  [{}, 'no passed review record'],
])('reports a question with %j', (overrides, expected) => {
  expect(describeFaults({ [QUESTION_FILE]: [createQuestionSource(overrides)] })).toContain(
    expected,
  );
});

test.each([
  'near-duplicate of',
  'key position 2 must hold 20-30% of keys',
  'key must be the longest choice in at most 32%',
])('reports "%s" for twenty alike questions', (expected) => {
  const choices = ['あ', 'いい', 'う', 'え'].map((text) => text.repeat(12));
  const questions = Array.from({ length: 20 }, (_, index) =>
    createQuestionSource({ id: `algebra-${index}`, choices, correctChoice: choices[1] }),
  );

  expect(describeFaults({ [QUESTION_FILE]: questions })).toContain(expected);
});

test('reports a figure that is not black', () => {
  const files = {
    [QUESTION_FILE]: [createQuestionSource({ imageFile: 'a.svg', imageAlt: '図' })],
    'figures/mathematics/a.svg': '<svg viewBox="0 0 350 10"><rect fill="#fff"/></svg>',
  };

  expect(describeFaults(files)).toContain('colour must be black, received "#fff"');
});

test('reports an example that lacks its headword', () => {
  expect(
    describeFaults({ 'words/day-01.yaml': [createWordSource('dog', 'I have a cat.')] }),
  ).toContain('example must contain the headword "dog"');
});

test('reports a reused sentence frame', () => {
  const words = [
    createWordSource('cat', 'I have a cat.'),
    createWordSource('dog', 'I have a dog.'),
  ];

  expect(describeFaults({ 'words/day-01.yaml': words })).toContain('sentence frame "I have a _."');
});

test('reports a textbook page without a worked example', () => {
  const page = '---\nid: sums\nchapter: 式\ntitle: 和\n---\nポイント よくあるまちがい';

  expect(describeFaults({ 'textbooks/mathematics/01-sums.md': page })).toContain(
    'body must have the part "例題"',
  );
});
