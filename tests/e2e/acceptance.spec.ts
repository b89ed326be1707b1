import { expect } from '@playwright/test';

import { readUserId, skipQuestions, startTopicQuiz, test, TOPIC } from './fixtures';

const COUNT_ATTEMPTS = 'SELECT count(*) FROM attempts WHERE user_id = $1';
const LEAVE_QUIZ = ['Close', 'Save', 'Back', 'Back'];

test('acceptance 1: first download', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 2400 });

  await page.goto('/');

  await expect(app.getByRole('button', /, 0%$/)).toHaveCount(12);
});

test('acceptance 2: correct answer', async ({ app, keys }) => {
  await startTopicQuiz(app);

  await app.tapOption(keys[0]);

  await expect(app.getByRole('heading', 'Correct')).toBeInViewport();
  await app.tapButtons('Close', 'Save', 'Back');
  await expect(app.getByRole('button', '一次不等式, Exam, 1 / 20 correct, 5%')).toBeVisible();
});

test('acceptance 3: wrong answer enters Review', async ({ app, keys }) => {
  await startTopicQuiz(app);
  await skipQuestions(app, 1);
  await app.tapButtons(...LEAVE_QUIZ);

  await app.tapTab('Review');
  await expect(app.getByRole('tab', 'Wrong 1')).toBeVisible();
  await app.tapButtons('Start 1 question');
  await app.tapOption(keys[0]);
  await app.tapButtons('Next', 'Done');

  await expect(app.getText('No wrong answers')).toBeVisible();
});

test('acceptance 4: bookmark survives restart', async ({ app, page }) => {
  await startTopicQuiz(app);
  await app.tapButtons("I don't know");
  await app.tap(app.getByRole('checkbox', 'Bookmark'));
  await app.tapButtons('Next');

  await page.goto('/review');
  await app.tapTab('Bookmarks 1');

  await expect(app.getText('数学・一次不等式')).toBeVisible();
});

test('acceptance 5: resume a session', async ({ app }) => {
  await startTopicQuiz(app);
  await skipQuestions(app, 6);

  await app.tapButtons('Close', 'Save', 'Back', TOPIC.name, 'Resume');

  await expect(app.getText('7 / 20')).toBeVisible();
});

test('acceptance 6: Daily 100 pacing', async ({ app, page, server }) => {
  await page.goto('/');
  await app.tapButtons(/^英語/, /^Daily 100 – Day 1/, 'Start Day 1');

  for (let position = 1; position <= 100; position += 1) {
    await expect(app.getText(`${position} / 100`)).toBeVisible();
    if (position % 10 === 1 && position > 1) await app.tapButtons('Continue');
    await app.swipeCard(position % 4 === 0 ? 'left' : 'right');
  }
  await expect(app.getByRole('img', '75 / 100 Known')).toBeVisible();
  await app.tapButtons('Done');

  await expect(app.getByRole('button', 'Day 2, Locked')).toBeDisabled();
  await server.runControl('date/next-day');
  await expect(app.getByRole('button', 'Day 2, Current')).toBeEnabled();
});

test('acceptance 7: locked foundation plan', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 2400 });
  await page.goto('/');

  await app.tapButtons('中学英語, Locked', 'Buy', /^Textbook/, /^主語と動詞/);

  await expect(app.getText('1 / 35')).toBeVisible();
});

test('acceptance 8: restore', async ({ app, page, installAgain }) => {
  await page.goto('/paywall');
  await app.tapButtons('Buy');
  await expect(app.getText('The foundation plan is unlocked')).toBeVisible();
  const reinstalled = await installAgain();
  // A store may report a purchase to a new installation only once it is restored.
  await reinstalled.page.route('**/dev/store/entitlement', (route) => route.abort());
  await reinstalled.page.goto('/subject/foundation-english');

  await reinstalled.tapButtons('See the plan', 'Restore');

  await expect(reinstalled.getByRole('button', /^Textbook/)).toBeVisible();
});

test('acceptance 9: offline answering and queued feedback', async ({
  app,
  context,
  queryColumn,
}) => {
  await startTopicQuiz(app);
  await context.setOffline(true);

  await skipQuestions(app, 5);
  await app.tapButtons(...LEAVE_QUIZ);
  await app.tapTab('Settings');
  await app.tapButtons('Contact');
  await app.fillField('Message', 'Written on a plane');
  await app.tapButtons('Send');
  await expect(app.getText('Queued')).toBeVisible();
  await context.setOffline(false);

  await expect(app.getText('Sent')).toBeVisible();
  const userId = await readUserId(app);
  await expect.poll(() => queryColumn(COUNT_ATTEMPTS, userId)).toEqual(['5']);
  expect(await queryColumn('SELECT message FROM feedback WHERE user_id = $1', userId)).toEqual([
    'Written on a plane',
  ]);
});

test('acceptance 10: content update', async ({ app, page, queryColumn }) => {
  await page.goto('/settings');
  await expect(app.getText('Content version 1')).toBeVisible();
  await queryColumn(
    `INSERT INTO questions (id, topic_id, stem, choices, correct_index, explanation)
     VALUES ('added', 'mathematics-review-arithmetic', 'Stem', ARRAY['a', 'b'], 0, 'Explanation')`,
  );
  await queryColumn('INSERT INTO content_versions DEFAULT VALUES');

  await app.tapButtons(/^Check for updates/);

  await app.tapTab('Study');
  await app.tapButtons(/^数学/);
  await expect(app.getByRole('button', /^正負の数と分数/)).toContainText('0 / 16');
});

test('acceptance 11: reset', async ({ app, page, keys, queryColumn }) => {
  await startTopicQuiz(app);
  await app.tapOption(keys[0]);
  await app.tapButtons('Next');
  await skipQuestions(app, 1);
  await page.goto('/settings');
  const userId = await readUserId(app);
  await expect.poll(() => queryColumn(COUNT_ATTEMPTS, userId)).toEqual(['2']);

  await app.tapButtons('Reset my progress', 'Reset');

  await app.tapTab('Study');
  await expect(app.getByRole('button', '数学, 0%')).toContainText('数学0 /');
  await app.tapTab('Review');
  await expect(app.getText('No wrong answers')).toBeVisible();
  await expect.poll(() => queryColumn(COUNT_ATTEMPTS, userId)).toEqual(['0']);
});

test('acceptance 12: empty feedback', async ({ app, page }) => {
  await page.goto('/contact');

  await app.getByRole('button', 'Send').click({ force: true });

  await expect(app.getByRole('button', 'Send')).toBeDisabled();
  await expect(app.getText('Enter a message')).toBeVisible();
});
