import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { answerQuestions, launchApp, phone, restartApp, tap, tapButtons } from './phone';
import { createNumberedQuestion } from '../support/fixtureBank';
import { launchStores } from '../support/testDevice';

const TOPIC_URL = '/topic/mathematics-factorization';
const SIX_KEYS = Array<string>(6).fill('Key');

test('acceptance 1: the first download shows the exam subjects at 0%', async () => {
  launchApp();

  expect(
    await screen.findAllByRole('button', { name: /^(Mathematics|English|Public Affairs), 0%$/ }),
  ).toHaveLength(3);
});

test('asks to connect once, and downloads on Retry', async () => {
  await phone.server.runControl('network/drop-request');
  launchApp();
  await screen.findByText('Connect once to download questions');

  await phone.server.runControl('network/normal');
  await tapButtons('Retry');

  expect(await screen.findByText('Exam subjects')).toBeOnTheScreen();
});

test('acceptance 2: a correct answer is explained and raises the topic percentage', async () => {
  launchApp();
  await tapButtons(/^Mathematics/, /^Factorization/, 'Start');

  await tap('radio', 'Key');

  expect(await screen.findByText('Correct')).toBeOnTheScreen();
  expect(screen.getByText('Explanation 1')).toBeOnTheScreen();
  await tapButtons('Close', "Don't save", 'Back');
  expect(
    await screen.findByRole('button', { name: 'Factorization, Exam, 1 / 20 correct, 5%' }),
  ).toBeOnTheScreen();
});

test('acceptance 3: a wrong answer enters Review, and a correct one there removes it', async () => {
  launchApp(TOPIC_URL);
  await tapButtons('Start');
  await tap('radio', 'Distractor A');
  await tapButtons('Close', 'Save', 'Back');

  await tap('tab', 'Review');
  expect(await screen.findByRole('button', { name: 'Stem 1' })).toBeOnTheScreen();
  await tapButtons('Start 1 question');
  await answerQuestions('Key');
  await tapButtons('Done');

  expect(await screen.findByText('No wrong answers')).toBeOnTheScreen();
});

test('acceptance 4: a bookmark survives a restart', async () => {
  launchApp(TOPIC_URL);
  await tapButtons('Start');
  await tap('radio', 'Key');
  await tap('checkbox', 'Bookmark');

  await restartApp('/review');
  await tap('tab', 'Bookmarks 1');

  expect(await screen.findByRole('button', { name: 'Stem 1' })).toBeOnTheScreen();
});

test('acceptance 5: a saved quiz resumes at question 7', async () => {
  launchApp(TOPIC_URL);
  await tap('radio', '20');
  await tapButtons('Start');
  await answerQuestions(...SIX_KEYS);

  await tapButtons('Close', 'Save', 'Back', /^Mathematics/, /^Factorization/, 'Resume');

  expect(await screen.findByText('7 / 20')).toBeOnTheScreen();
  expect(screen.getByText('Stem 7')).toBeOnTheScreen();
});

test('resumes a quiz after the app is killed', async () => {
  launchApp(TOPIC_URL);
  await tapButtons('Start');
  await answerQuestions('Key');

  await restartApp('/subject/mathematics');
  await tapButtons('Resume');

  expect(await screen.findByText('Stem 2')).toBeOnTheScreen();
});

test("asks to save on the system's back action", async () => {
  launchApp(TOPIC_URL);
  await tapButtons('Start');
  await screen.findByText('Stem 1');

  act(() => router.back());

  expect(await screen.findByText('Save this quiz?')).toBeOnTheScreen();
});

test('retries only the wrong questions, "I don\'t know" among them', async () => {
  launchApp(TOPIC_URL);
  await tapButtons('Start', "I don't know", 'Next');
  await answerQuestions('Distractor A', 'Key', 'Key', ...SIX_KEYS);

  await tapButtons('Retry wrong');

  expect(await screen.findByText('1 / 2')).toBeOnTheScreen();
});

test('shows the source of a bad formula', async () => {
  await phone.server.publishEdit({
    questions: [createNumberedQuestion(1, { stem: '$\\frac{1}$' })],
  });

  launchApp('/question/q1');

  expect(await screen.findByText('\\frac{1}')).toBeOnTheScreen();
});

test("opens the current affairs app in this platform's store", async () => {
  launchApp('/subject/public-affairs');

  await tapButtons(/^Current affairs app/);

  expect(phone.device.state.openedUrls).toEqual([`https://${Platform.OS}.example/app`]);
});

test('regression 4: repeated presses on slow storage make one quiz and one Attempt', async () => {
  launchApp(TOPIC_URL);
  const start = await screen.findByRole('button', { name: 'Start' });
  const storage = phone.device.services.keyValueStorage;
  const { setItem } = storage;
  storage.setItem = (key, value) => delay(500).then(() => setItem(key, value));
  const pressInOneTick = (controls: (typeof start)[]) =>
    act(() => controls.forEach((control) => fireEvent.press(control, { nativeEvent: {} })));

  pressInOneTick([start, start]);
  await screen.findByText('Stem 1');
  phone.now += 1000;
  pressInOneTick(screen.getAllByRole('radio'));
  await tapButtons('Close', 'Save');

  expect(await screen.findByText('Saved quiz')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await (await launchStores(phone.device)).journal.readRecords(0)).toMatchObject([
      { itemId: 'q1', chosenIndex: 0 },
    ]),
  );
});

test('regression 5: a double tap on Next answers nothing', async () => {
  launchApp(TOPIC_URL);
  await tapButtons('Start');
  await answerQuestions('Key');

  await tap('button', "I don't know", 80);

  expect(screen.getByRole('radio', { name: 'Key' })).toBeEnabled();
});

test('regression 12: an update leaves an open quiz, and Resume follows it', async () => {
  launchApp(TOPIC_URL);
  await tap('radio', '20');
  await tap('radio', 'Shuffled');
  await tapButtons('Start');
  await answerQuestions(...SIX_KEYS);
  const itemIds =
    (await launchStores(phone.device)).quizzes.sessions.get('topic~mathematics-factorization')
      ?.itemIds ?? [];
  const seventh = createNumberedQuestion(Number(itemIds[6]?.slice(1)), {
    choices: ['Changed', 'Distractor A', 'Key'],
    correctIndex: 2,
  });

  await phone.server.publishEdit({
    questions: [seventh],
    removedIds: itemIds.filter((_, index) => index === 2 || index === 8),
  });
  act(phone.device.signalReconnect);
  await waitFor(() => expect(phone.device.values.get('content')).toContain('"version":2'));

  expect(screen.getByText('7 / 20')).toBeOnTheScreen();
  expect(screen.queryByText('Changed')).toBeNull();
  await tapButtons('Close', 'Save', 'Resume');
  expect(await screen.findByText('6 / 18')).toBeOnTheScreen();
  expect(screen.getByText('Changed')).toBeOnTheScreen();
  await tap('radio', 'Key');
  expect(await screen.findByText('Correct')).toBeOnTheScreen();
  expect((await launchStores(phone.device)).journal.summary.answers.has(itemIds[2] ?? '')).toBe(
    true,
  );
});

test('regression 13: a failed read shows Retry and overwrites nothing', async () => {
  launchApp(TOPIC_URL);
  await tapButtons('Start');
  await answerQuestions('Key');
  await screen.unmountAsync();
  jest
    .spyOn(phone.device.services.keyValueStorage, 'getItem')
    .mockRejectedValueOnce(new Error('read failed'));

  launchApp();
  await tapButtons('Retry');

  expect(await screen.findByRole('button', { name: 'Mathematics, 5%' })).toBeOnTheScreen();
});

test('tells the learner when an answer cannot be saved', async () => {
  launchApp(TOPIC_URL);
  await tapButtons('Start');
  await screen.findByText('Stem 1');
  jest
    .spyOn(phone.device.services.keyValueStorage, 'setItem')
    .mockRejectedValue(new Error('disk full'));

  await tap('radio', 'Key');

  expect(await screen.findByText('Could not save to this phone')).toBeOnTheScreen();
});
