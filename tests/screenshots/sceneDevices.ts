import { randomUUID } from 'node:crypto';

import { addDays } from '@/domain/calendar';
import { listQuestionIds } from '@/domain/catalog';

import { createHistory } from '../support/history';
import { createTestDevice, launchStores } from '../support/testDevice';

const MOCK_SCORES = [25, 35, 30, 50, 60];
const REST_DAYS_AGO = [12, 19, 20, 27];

/** The stored values of a phone before its first launch, after it, and after six weeks of study. */
export async function createDeviceValues(serverUrl: string) {
  const device = createTestDevice(serverUrl);
  const { clock } = device.services;
  const stores = await launchStores(device);
  await stores.content.updateTask.run();
  const newValues = new Map(device.values);

  const { content } = stores.content.state.getState();
  if (!content) throw new Error(`the download failed: ${device.state.warnings.join('; ')}`);
  const itemIds = content.catalog.subjects
    .filter(({ plan }) => plan === 'exam')
    .flatMap((subject, index) => listQuestionIds(subject).slice(0, 340 - index * 26));
  const restDates = REST_DAYS_AGO.map((dayCount) => addDays(clock.getToday(), -dayCount));
  const attempts = createHistory(clock, { itemIds, attemptCount: 1500, dayCount: 42 }).filter(
    ({ localDate }) => !restDates.includes(localDate),
  );
  const mockResults = MOCK_SCORES.map((score, index) => ({
    type: 'mockResult' as const,
    id: randomUUID(),
    subjectId: 'japanese',
    score,
    isHalfLength: false,
    isLocal: false,
    time: index + 1,
    localDate: addDays(clock.getToday(), (index - MOCK_SCORES.length) * 7),
  }));
  stores.journal.replace([...attempts, ...mockResults], {});
  stores.preferences.update({ isSetupCardDismissed: true });
  await stores.writes.flush();

  return {
    catalog: content.catalog,
    empty: new Map<string, string>(),
    new: newValues,
    studied: device.values,
  };
}
