import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { dump } from 'js-yaml';
import { onTestFinished } from 'vitest';

export const QUESTION_FILE = 'questions/mathematics/algebra.yaml';

const SUBJECT = {
  id: 'mathematics',
  name: '数学',
  plan: 'exam',
  sortOrder: 1,
  icon: 'radical',
  color: 'blue',
  topics: [{ id: 'algebra', name: '式', level: 'exam' }],
};

export function createQuestionSource(overrides: object = {}) {
  return {
    id: 'algebra-001',
    stem: '$1+1$ はどれか。',
    choices: ['1', '2', '3', '4'],
    correctChoice: '2',
    explanation: '一つずつ数えます。'.repeat(12),
    ...overrides,
  };
}

export function writeBankFile(directory: string, name: string, content: string | object): void {
  const file = path.join(directory, name);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, typeof content === 'string' ? content : dump(content));
}

/** Writes a bank of one subject and `files` to a temporary directory. */
export function createBankDirectory(files: Record<string, string | object>): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'bank-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const [name, content] of Object.entries({
    'subjects/mathematics.yaml': SUBJECT,
    ...files,
  })) {
    writeBankFile(directory, name, content);
  }
  return directory;
}
