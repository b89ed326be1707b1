import { screen, waitFor } from '@testing-library/react-native';

import { answerQuestions, launchApp, phone, restartApp, tap, tapButtons, typeText } from './phone';

const MOCK_URL = '/subject/mathematics/mock';
const MINUTE_MS = 60_000;

async function startMockExam(...choices: string[]): Promise<void> {
  launchApp(MOCK_URL);
  await tapButtons('Start the paper');
  await answerQuestions(...choices);
}

test('leads from the set-up card to what a pass still needs', async () => {
  launchApp();

  await tapButtons('Set up');

  expect(await screen.findByText(/or three 基礎 sciences/)).toBeOnTheScreen();
});

test('counts down to the sitting, with a notice during applications', async () => {
  phone.now = Date.parse('2027-05-10T12:00+09:00');

  launchApp();

  expect(await screen.findByText('87 days')).toBeOnTheScreen();
  expect(screen.getByText('Applications are expected to be open')).toBeOnTheScreen();
});

test("puts yesterday's wrong answer into today's ten", async () => {
  launchApp();
  await tapButtons('Start', "I don't know", 'Close', "Don't save");

  phone.now += 24 * 60 * MINUTE_MS;

  expect(await screen.findByText('1 to review, 9 new')).toBeOnTheScreen();
});

test('schedules the reminder at the chosen hour', async () => {
  launchApp('/settings');
  await tapButtons(/^Daily reminder/);

  await tap('radio', '20:00');

  await waitFor(() => expect(phone.device.state.reminderHour).toBe(20));
});

test('leaves the reminder off when notifications are refused', async () => {
  phone.device.state.areNotificationsAllowed = false;
  launchApp('/settings');
  await tapButtons(/^Daily reminder/);

  await tap('radio', '20:00');

  expect(await screen.findByText('Notifications are turned off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Daily reminder, Off' })).toBeOnTheScreen();
});

test('lets a mock answer be changed, with no verdict', async () => {
  await startMockExam('Key');

  await tapButtons('Previous');
  await tap('radio', 'Distractor A');

  expect(screen.getByRole('radio', { name: 'Distractor A' })).toBeChecked();
  expect(screen.queryByText('Correct answer')).toBeNull();
});

test('shows a flag on the answer sheet', async () => {
  await startMockExam('Key');

  await tap('checkbox', 'Flag');
  await tapButtons('Answer sheet');

  expect(
    await screen.findByRole('button', { name: 'Question 2, Unanswered, Flag' }),
  ).toBeOnTheScreen();
});

test('scores a submitted paper', async () => {
  await startMockExam('Key', 'Key', 'Distractor A');

  await tapButtons('Check and submit', 'Submit');

  expect(await screen.findByLabelText('50 / 100 points')).toBeOnTheScreen();
});

test('keeps the timer running across a restart', async () => {
  await startMockExam();

  phone.now += 20 * MINUTE_MS;
  await restartApp('/subject/mathematics/paper');

  expect(await screen.findByText('30:00')).toBeOnTheScreen();
});

test('submits the paper when the timer reaches zero', async () => {
  await startMockExam('Key');

  phone.now += 50 * MINUTE_MS;

  expect(await screen.findByLabelText('25 / 100 points')).toBeOnTheScreen();
});

test('clears the mock scores on reset', async () => {
  await startMockExam('Key');
  await tapButtons('Answer sheet', 'Submit');
  await restartApp('/progress');
  await screen.findByText('Today: 25 points');

  await tap('tab', 'Settings');
  await tapButtons('Reset my progress', 'Reset');
  await restartApp(MOCK_URL);

  await screen.findByText('Start the paper');
  expect(screen.queryByText(/score/i)).toBeNull();
});

test('finds a question by its ruby reading and opens it', async () => {
  launchApp('/search');

  await typeText('Search', 'センキョ');
  await tapButtons(/^選挙の問題/);

  expect(await screen.findByText('Passage text')).toBeOnTheScreen();
});
