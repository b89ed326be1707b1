import type { AttemptRecord, MockResultRecord, ProgressRecord } from '@/domain/progressRecords';
import type { SyncContext } from '@/sync/context';
import { getNextTimestamp } from '@/sync/timestamps';

export type ProgressStore = ReturnType<typeof createProgressStore>;

/** Records what the learner does. Nothing here waits for storage or the network. */
export function createProgressStore({ journal, services }: SyncContext, onRecord: () => void) {
  const { clock, createUuid } = services;
  const getTimestamp = () => getNextTimestamp(journal.sync, clock.getNow());

  function appendRecord(record: ProgressRecord): void {
    journal.append([record], { lastTimestamp: record.time });
    onRecord();
  }

  return {
    state: journal.state,
    getSummary: () => journal.summary,
    getTimestamp,

    recordAttempt(
      attempt: Pick<AttemptRecord, 'itemId' | 'itemType' | 'isCorrect' | 'chosenIndex'>,
      localDate = clock.getToday(),
    ): void {
      appendRecord({
        ...attempt,
        type: 'attempt',
        id: createUuid(),
        localDate,
        time: getTimestamp(),
        isLocal: true,
      });
    },

    recordMockResult(
      result: Pick<MockResultRecord, 'id' | 'subjectId' | 'score' | 'isHalfLength' | 'localDate'>,
    ): void {
      appendRecord({
        ...result,
        type: 'mockResult',

        time: getTimestamp(),
        isLocal: true,
      });
    },

    setBookmark(itemId: string, bookmarked: boolean): void {
      appendRecord({ type: 'bookmark', itemId, bookmarked, time: getTimestamp(), isLocal: true });
    },
  };
}
