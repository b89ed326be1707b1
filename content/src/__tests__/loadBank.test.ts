import { dump } from 'js-yaml';
import { expect, test } from 'vitest';

import { loadBank } from '../load/loadBank';
import { loadContentSource } from '../loadContentSource';
import { createBankDirectory, createQuestionSource, QUESTION_FILE } from './bankDirectory';

const FILES = {
  [QUESTION_FILE]: dump([
    createQuestionSource({ stem: '一行目\n二行目', imageFile: 'a.svg', imageAlt: '図' }),
  ]),
  'figures/mathematics/a.svg': '<svg viewBox="0 0 350 10">\n</svg>\n',
  'textbooks/mathematics/01-sums.md': '---\nid: sums\nchapter: 式\ntitle: 和\n---\n\n本文\n続き\n',
};

test.each([
  ['a BOM', (text: string) => `\uFEFF${text}`],
  ['CRLF', (text: string) => text.replaceAll('\n', '\r\n')],
])('loads files with %s the same', (_, convertText) => {
  const convertedFiles = Object.fromEntries(
    Object.entries(FILES).map(([name, text]) => [name, convertText(text)]),
  );

  expect(loadContentSource(createBankDirectory(convertedFiles)).rows).toEqual(
    loadContentSource(createBankDirectory(FILES)).rows,
  );
});

test('computes correctIndex from correctChoice', () => {
  expect(loadContentSource(createBankDirectory(FILES)).rows.questions).toMatchObject([
    { correctIndex: 1 },
  ]);
});

test('keeps the spelling of an unquoted number', () => {
  const directory = createBankDirectory({
    [QUESTION_FILE]:
      '- { id: a, stem: s, choices: [0.50, 010], correctChoice: 0.50, explanation: e }',
  });

  expect(loadContentSource(directory).rows.questions).toMatchObject([{ choices: ['0.50', '010'] }]);
});

test('names the line and id of an invalid record', () => {
  const directory = createBankDirectory({
    [QUESTION_FILE]: '# comment\n\n- id: algebra-009\n  stem: s\n',
  });

  expect(loadBank([directory]).loadFaults).toMatchObject([{ line: 3, id: 'algebra-009' }]);
});

test('refuses to produce an import from an invalid file', () => {
  expect(() => loadContentSource(createBankDirectory({ [QUESTION_FILE]: '- [' }))).toThrow(
    /algebra\.yaml:\d/,
  );
});
