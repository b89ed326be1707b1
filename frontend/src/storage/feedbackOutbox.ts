import { feedbackSchema } from '@konin-biyori/api-contract';
import * as z from 'zod';

import { PersistedCollection } from './PersistedCollection';
import type { WriteQueue } from './WriteQueue';

const outboxMessageSchema = feedbackSchema.extend({ state: z.enum(['queued', 'sent']) });
export type OutboxMessage = z.infer<typeof outboxMessageSchema>;

export type FeedbackOutbox = PersistedCollection<OutboxMessage>;

export function createFeedbackOutbox(writes: WriteQueue): FeedbackOutbox {
  return new PersistedCollection(writes, 'feedback/', outboxMessageSchema);
}
