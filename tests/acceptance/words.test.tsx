import { screen } from '@testing-library/react-native';

import { launchApp, phone, restartApp, tap, tapButtons, typeText } from './phone';

const DAILY_URL = '/subject/english/daily';

function completeDayOne(): Promise<void> {
  return tapButtons('Start Day 1', 'Show meaning', 'Know', 'Show meaning', "Don't know", 'Done');
}

test('acceptance 6: Day 2 stays locked on the date that Day 1 is completed', async () => {
  phone.now = Date.parse('2027-01-08T12:00+09:00');
  launchApp();
  await tapButtons(/^English/, /^Daily 100 – Day 1/);

  await completeDayOne();
  await restartApp(DAILY_URL);

  expect(await screen.findByRole('button', { name: 'Day 2, Locked' })).toBeDisabled();
  expect(screen.getByText('The next day opens on Jan 9.')).toBeOnTheScreen();
});

test('regression 3: midnight opens Day 2 and moves the chart without a restart', async () => {
  phone.now = Date.parse('2027-01-08T23:58+09:00');
  launchApp(DAILY_URL);
  await completeDayOne();

  phone.now = Date.parse('2027-01-09T00:01+09:00');

  expect(await screen.findByRole('button', { name: 'Day 2, Current' })).toBeEnabled();
  await tapButtons('Back');
  await tap('tab', 'Progress');
  expect(await screen.findByText('Today: 0 answers')).toBeOnTheScreen();
  expect(screen.getByText('2 in total')).toBeOnTheScreen();
});

test('regression 5: a tap 80 ms after revealing marks nothing', async () => {
  launchApp(DAILY_URL);
  await tapButtons('Start Day 1', 'Show meaning');

  await tap('button', 'Know', 80);

  expect(screen.getByText('1 / 2')).toBeOnTheScreen();
});

test('regression 5: an ignored tap does not extend the guard', async () => {
  launchApp(DAILY_URL);
  await tapButtons('Start Day 1', 'Show meaning');

  await tap('button', 'Know', 300);
  await tap('button', 'Know', 100);

  expect(screen.getByText('2 / 2')).toBeOnTheScreen();
});

test('resumes a day where it stopped', async () => {
  launchApp(DAILY_URL);
  await tapButtons('Start Day 1', 'Show meaning', 'Know');

  await restartApp(DAILY_URL);
  await tapButtons('Resume Day 1');

  expect(await screen.findByText('bridge')).toBeOnTheScreen();
});

test('restarts the plan after the last day', async () => {
  launchApp(DAILY_URL);
  await completeDayOne();
  phone.now += 86_400_000;
  await tapButtons('Start Day 2', 'Show meaning', 'Know', 'Done');

  await tapButtons('Restart the plan');

  expect(await screen.findByText('0 of 2 words marked')).toBeOnTheScreen();
});

test('runs the unknown words from Review as cards', async () => {
  launchApp(DAILY_URL);
  await completeDayOne();

  await restartApp('/review');
  await tapButtons('Start 1 word', 'Pronounce');

  expect(phone.device.state.spokenTexts).toEqual(['bridge']);
});

test.each(['ＡＰＰ', 'リンゴ'])('finds a word by "%s"', async (query) => {
  launchApp('/subject/english/words');

  await typeText('Search words', query);

  expect(await screen.findByRole('button', { name: 'Study 1 word as a card' })).toBeOnTheScreen();
});
