import { expect } from '@playwright/test';

import { skipQuestions, startTopicQuiz, test } from './fixtures';
import { createCredentials } from '../support/apiClient';
import { listSeriousViolations } from '../support/chromium';

test('a second phone gets the progress of a linked account', async ({
  app,
  page,
  installAgain,
}) => {
  const { loginId, password } = createCredentials();
  await startTopicQuiz(app);
  await skipQuestions(app, 1);
  await page.goto('/account/link');
  await app.fillField('Login ID', loginId);
  await app.fillField('New password', password);
  await app.tapButtons('Link account', 'I have saved it');

  const newPhone = await installAgain();
  await newPhone.page.goto('/account/sign-in');
  await newPhone.fillField('Login ID', loginId);
  await newPhone.fillField('Password', password);
  await newPhone.page.keyboard.press('Enter');

  await newPhone.tapTab('Review');
  await expect(newPhone.getByRole('tab', 'Wrong 1')).toBeVisible();
});

test('the set-up confirms a selection that meets the pass rule', async ({ app, page }) => {
  await page.goto('/');
  await app.tapButtons('Set up');

  for (const name of ['科学と人間生活', '生物基礎']) {
    await app.tap(
      app.getByRole('radiogroup', name).getByRole('radio', { name: 'Taking', exact: true }),
    );
  }

  await expect(app.getText('These subjects are enough to pass')).toBeVisible();
});

test("today's ten counts towards the daily goal", async ({ app, page }) => {
  await page.goto('/');
  await app.tapButtons('Start');

  await skipQuestions(app, 10);
  await app.tapButtons('Done');

  await expect(app.getByRole('img', "Today's goal: 10 of 20")).toBeVisible();
});

test('a mock exam survives a restart and is submitted at its deadline', async ({
  app,
  page,
  server,
}) => {
  await page.goto('/subject/science-and-life/mock');
  await app.tapOption('熱');
  await app.tapButtons('Start the paper', 'Next', 'Answer sheet');

  await page.reload();
  await expect(app.getText('2. 熱')).toBeVisible();
  await expect(app.getText('2 / 20 · 5 points')).toBeVisible();
  await server.runControl('date/next-day');

  await expect(app.getByRole('img', '0 / 100 points')).toBeVisible();
});

test('search finds kanji by its reading', async ({ app, page }) => {
  await page.goto('/search');

  await app.fillField('Search', 'ハイハンチケン');

  await expect(app.getText('廃藩置県')).toBeVisible();
});

test('a downloaded figure shows without the API', async ({ app, page, server }) => {
  const image = app.getByRole('button', /^Figure/).locator('img');
  await page.goto('/question/mathematics-law-of-cosines-002');
  await expect(image).toBeVisible();
  await server.runControl('network/drop-request');

  await page.reload();

  await expect(image).toHaveJSProperty('naturalWidth', 1050);
});

test('the choices keep their size when answered', async ({ app }) => {
  await startTopicQuiz(app);
  await expect(app.getText('1 / 20')).toBeVisible();
  const before = await app.getByRole('radiogroup').boundingBox();

  await app.tapButtons("I don't know");

  await expect(app.getText('Correct answer')).toBeVisible();
  expect((await app.getByRole('radiogroup').boundingBox())?.height).toBe(before?.height);
});

test('without consent, every request goes to our API', async ({ app, context, page, server }) => {
  const origins = new Set<string>();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));

  await startTopicQuiz(app);
  await page.evaluate(() => reportError(new Error('uncaught')));
  await skipQuestions(app, 2);

  expect([...origins]).toEqual([server.url]);
});

test('the main screens have no serious accessibility finding', async ({ app, page }) => {
  await startTopicQuiz(app);
  await app.tapButtons("I don't know");
  await expect(app.getByRole('heading', 'Wrong')).toBeVisible();
  const findings = await listSeriousViolations(page);

  await app.tapButtons('Close', 'Save', 'Back', 'Back');
  for (const name of ['Review', 'Progress', 'Settings', 'Study']) {
    await app.tapTab(name);
    findings.push(...(await listSeriousViolations(page)));
  }

  expect(findings).toEqual([]);
});

test('a long list keeps its position and renders no more rows while it is covered', async ({
  app,
  page,
}) => {
  await page.goto('/search');
  await app.fillField('Search', 'の');
  await expect(app.getText(/^\d{4} results$/)).toBeVisible();
  const row = app.getByRole('button', /の/).nth(4);
  await row.scrollIntoViewIfNeeded();
  const position = await row.boundingBox();

  await app.tap(row);
  await app.tapButtons('Report a mistake', 'Back');
  expect(await page.locator('[role=button]').count()).toBeLessThan(60);
  await app.tapButtons('Back');

  await expect.poll(() => row.boundingBox()).toEqual(position);
});
