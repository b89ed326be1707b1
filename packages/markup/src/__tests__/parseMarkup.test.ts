import { expect, test } from 'vitest';

import { parseInlines, splitTableCells } from '../parseInlines';
import { parseMarkup } from '../parseMarkup';
import { convertMarkupToText } from '../plainText';

test.each([
  ['**強調**', { type: 'text', text: '強調', isBold: true }],
  ['__傍線__', { type: 'text', text: '傍線', isUnderlined: true }],
  ['{地租|ちそ}', { type: 'ruby', text: '地租', reading: 'ちそ' }],
  ['**{地租|ちそ}**', { type: 'ruby', isBold: true }],
  ['[[A]]', { type: 'blank', text: 'A' }],
  ['~レ~', { type: 'lowered', text: 'レ' }],
  ['$x^2$', { type: 'formula', text: 'x^2' }],
  ['`a ** b`', { type: 'code', text: 'a ** b' }],
])('parses the inline %s', (source, expected) => {
  expect(parseInlines(source)).toMatchObject([expected]);
});

test.each([
  ['# 見出し', { type: 'heading', level: 1 }],
  ['$$x=1$$', { type: 'formula', text: 'x=1' }],
  ['$$\nx=1\n$$', { type: 'formula', text: 'x=1' }],
  ['```\n  a = 1\n```', { type: 'code', text: '  a = 1' }],
  ['![図](a.png)', { type: 'image', alt: '図', name: 'a.png' }],
  ['- a\n2. b', { type: 'list', items: [{ marker: '・' }, { marker: '2.' }] }],
  ['> a\n>\n> - b', { type: 'box', blocks: [{ type: 'paragraph' }, { type: 'list' }] }],
  [
    '| a |\n|---|\n| b |',
    { type: 'table', hasHeader: true, rows: [[[{ text: 'a' }]], [[{ text: 'b' }]]] },
  ],
  ['a\r\nb', { type: 'paragraph', lines: [[{ text: 'a' }], [{ text: 'b' }]] }],
])('parses the block %j', (source, expected) => {
  expect(parseMarkup(source)).toMatchObject([expected]);
});

test.each(['<b>x</b>', '2 ** 3', '5$', '{a}', 'a | b'])('keeps %s as plain text', (source) => {
  expect(convertMarkupToText(source)).toBe(source);
});

test('reads an escaped delimiter as text', () => {
  expect(convertMarkupToText('\\$5 and \\$6')).toBe('$5 and $6');
});

test('does not split a table cell inside ruby, TeX or code', () => {
  expect(splitTableCells('| {漢|かん} | $|x|$ | `a|b` |')).toEqual(['{漢|かん}', '$|x|$', '`a|b`']);
});

test.each([
  ['$\\dfrac{a+b}{2}$', '(a+b)/2'],
  ['$\\sqrt{73}$', '√73'],
  ['$x^2\\leqq4$', 'x²≦4'],
  ['$60^\\circ$', '60°'],
])('reads %s aloud as %s', (source, expected) => {
  expect(convertMarkupToText(source)).toBe(expected);
});
