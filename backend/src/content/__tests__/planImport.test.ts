import { expect, test } from 'vitest';

import { planImport, type WireRow } from '../planImport';

const topic: WireRow = { id: 'topic', kind: 'topics', data: {} };
const question: WireRow = { id: 'question', kind: 'questions', data: { topicId: 'topic' } };

function createPassage(body: string): WireRow {
  return { id: 'passage', kind: 'passages', data: { body } };
}

test('writes a row that changed only in the files', () => {
  const plan = planImport([createPassage('new')], [createPassage('old')], [createPassage('old')]);

  expect(plan.writtenRows).toEqual([createPassage('new')]);
});

test('keeps a row that the editor changed', () => {
  const plan = planImport(
    [createPassage('new')],
    [createPassage('edited')],
    [createPassage('old')],
  );

  expect(plan).toMatchObject({ writtenRows: [], keptIds: ['passage'] });
});

test("follows the files again once they hold the editor's change", () => {
  const plan = planImport(
    [createPassage('edited')],
    [createPassage('edited')],
    [createPassage('old')],
  );

  expect(plan).toMatchObject({ baselineRows: [createPassage('edited')], keptIds: [] });
});

test('deletes an unedited row that left the files', () => {
  expect(planImport([], [topic], [topic]).deletedRows).toEqual([topic]);
});

test('does not add a question to a topic that the editor deleted', () => {
  expect(planImport([topic, question], [], [topic])).toMatchObject({
    writtenRows: [],
    keptIds: ['topic', 'question'],
  });
});

test("keeps a topic that left the files but holds the editor's question", () => {
  expect(planImport([], [topic, question], [topic])).toMatchObject({
    deletedRows: [],
    keptIds: ['topic'],
  });
});
