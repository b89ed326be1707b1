import type * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { encodeRecord, readRecord } from './records';
import type { WriteQueue } from './WriteQueue';

/** One small object, held in memory and written whole on each change. */
export class PersistedValue<Value extends object> {
  readonly state: StoreApi<Value>;

  constructor(
    private readonly writes: WriteQueue,
    private readonly key: string,
    private readonly schema: z.ZodType<Value>,
    initialValue: Value,
  ) {
    this.state = createStore(() => initialValue);
  }

  get value(): Value {
    return this.state.getState();
  }

  async load(): Promise<void> {
    const storedValue = await readRecord(this.writes, this.key, this.schema);
    if (storedValue) this.state.setState(storedValue);
  }

  update(changes: Partial<Value>): void {
    this.state.setState(changes);
    this.writes.setItem(this.key, encodeRecord(this.value));
  }
}
