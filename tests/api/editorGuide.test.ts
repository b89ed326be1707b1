import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { createPostgresRepositories, importContent } from '@konin-biyori/backend';
import { expect, onTestFinished, test } from 'vitest';

import { createAttempt, createRequester, formatHour, registerUser } from '../support/apiClient';
import { createFixtureBank, createNumberedQuestion } from '../support/fixtureBank';
import { createTestDatabase } from '../support/testDatabase';
import { startServer } from '../support/testServer';

const GUIDE = readFileSync('docs/editor-guide.md', 'utf8');
const QUESTION_ID = 'mathematics-factorization-101';

function getGuideSql(heading: string): string {
  const statements = new RegExp(`## ${heading}\\n.*?\`\`\`sql\\n(.*?)\`\`\``, 's').exec(GUIDE)?.[1];
  if (!statements) throw new Error(`the guide has no SQL under heading "${heading}"`);
  return statements;
}

async function openConsole() {
  const { database, drop, queryRows } = await createTestDatabase();
  await importContent(database, createFixtureBank());
  const { url, close } = await startServer(createPostgresRepositories(database));
  onTestFinished(() => close().then(drop));

  return {
    url,
    database,
    queryRows,
    followGuide: (...headings: string[]) => queryRows(headings.map(getGuideSql).join('\n')),
    getChanges: async () => (await createRequester(url)('GET /content/changes?since=1')).body,
  };
}

test('hides a draft until it is published', async () => {
  const { followGuide, getChanges } = await openConsole();

  await followGuide('Add a question');

  expect(await getChanges()).toMatchObject({ version: 1, questions: [] });
});

test.each([
  [
    ['Add a question'],
    { version: 2, totalRowCount: 1, questions: [{ id: QUESTION_ID, correctIndex: 1 }] },
  ],
  [
    ['Add a question', 'Publish', 'Fix a question'],
    {
      version: 3,
      questions: [{ explanation: '$a^2-b^2=(a+b)(a-b)$ に $a=x$、$b=7$ を当てはめます。' }],
    },
  ],
  [
    ['Add a question', 'Add an image'],
    { questions: [{ imageUrl: '/content/images/squares-1.png' }] },
  ],
  [
    ['Add a question', 'Publish', 'Remove a question'],
    { questions: [], removedIds: [QUESTION_ID] },
  ],
  [['Add a subject'], { subjects: [{ name: '保健' }], topics: [{ name: '応急手当' }] }],
  [['Confirm an exam date'], { examSittings: [{ date: '2027-08-05', isConfirmed: true }] }],
])('publishes the result of %j', async (headings, expected) => {
  const { followGuide, getChanges } = await openConsole();

  await followGuide(...headings, 'Publish');

  expect(await getChanges()).toMatchObject(expected);
});

test.each([
  ['UPDATE questions SET correct_index = 4', 'questions_correct_index_in_choices'],
  ["UPDATE questions SET stem = ' \u3000'", 'questions_stem_not_blank'],
  ["UPDATE questions SET choices = ARRAY['a', 'a']", 'questions_choices_distinct_and_not_blank'],
  ["UPDATE questions SET choices = ARRAY['a'], correct_index = 0", 'questions_choice_count_2_to_5'],
  [`UPDATE subjects SET exam_sections = '[{"number": 1}]'`, 'subjects_exam_sections_valid'],
  ['UPDATE words SET day_index = 13', 'words_day_index_1_to_12'],
  ["INSERT INTO images VALUES ('a.png', 'text')", 'images_data_is_png'],
  ['DELETE FROM images', 'images_are_immutable'],
  ["INSERT INTO passages VALUES ('q1', 'text')", 'content_ids_are_unique'],
  ["UPDATE passages SET body = '![図](absent.png)'", 'inline_images_exist'],
])('refuses %s by the rule %s', async (statement, ruleName) => {
  const { queryRows } = await openConsole();

  await expect(queryRows(`${statement}; ${getGuideSql('Publish')}`)).rejects.toThrow(ruleName);
});

test('lists the reports by question', async () => {
  const { url, followGuide } = await openConsole();
  const user = await registerUser(url);

  await user.send('POST /feedback', {
    id: randomUUID(),
    category: 'bug',
    message: '誤りです',
    itemId: 'q1',
    createdAt: formatHour(9),
  });

  expect(await followGuide('Read the reports')).toEqual([
    { item_id: 'q1', report_count: '1', messages: ['誤りです'] },
  ]);
});

test("gives each question's wrong-answer rate", async () => {
  const { url, followGuide } = await openConsole();
  const user = await registerUser(url);

  await user.send('POST /attempts', {
    attempts: [createAttempt(), createAttempt({ isCorrect: false, chosenIndex: 3 })],
  });

  expect(await followGuide('Find suspect questions')).toEqual([
    { question_id: 'q1', attempt_count: '2', wrong_percent: '50.0', most_chosen_wrong_index: 3 },
  ]);
});

test('publishes nothing when the same files are imported again', async () => {
  const { database } = await openConsole();

  expect(await importContent(database, createFixtureBank())).toMatchObject({
    isPublished: false,
    keptIds: [],
  });
});

test('publishes what the files change and remove', async () => {
  const { database, getChanges } = await openConsole();
  const bank = createFixtureBank();
  bank.rows.questions.splice(0, 2, createNumberedQuestion(1, { stem: 'Corrected' }));

  await importContent(database, bank);

  expect(await getChanges()).toMatchObject({
    questions: [{ stem: 'Corrected' }],
    removedIds: ['q2'],
  });
});

test("neither overwrites nor revives the editor's rows on import", async () => {
  const { database, queryRows } = await openConsole();
  await queryRows(
    "UPDATE questions SET stem = 'Edited' WHERE id = 'q1'; DELETE FROM questions WHERE id = 'q2'",
  );

  const { keptIds } = await importContent(database, createFixtureBank());

  expect(keptIds).toEqual(['q1', 'q2']);
  expect(await queryRows("SELECT stem FROM questions WHERE id IN ('q1', 'q2')")).toEqual([
    { stem: 'Edited' },
  ]);
});
