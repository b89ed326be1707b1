import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/types';

/**
 * Writes values in the order of their last change, and removes keys only after every write.
 * A stored pointer therefore never names a key that is missing. A failed write stays queued.
 */
export class WriteQueue {
  readonly state = createStore(() => ({ hasFailed: false }));
  private readonly pendingValues = new Map<string, string>();
  private readonly pendingRemovals = new Set<string>();
  private lastFlush = Promise.resolve(true);

  constructor(private readonly storage: KeyValueStorage) {}

  /** Reads the queued value if there is one. */
  async getItem(key: string): Promise<string | null> {
    return this.pendingValues.get(key) ?? this.storage.getItem(key);
  }

  async listKeys(prefix: string): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  setItem(key: string, value: string): void {
    this.pendingRemovals.delete(key);
    this.pendingValues.delete(key);
    this.pendingValues.set(key, value);
    void this.flush();
  }

  removeItem(key: string): void {
    this.pendingRemovals.add(key);
    void this.flush();
  }

  /** Resolves to whether everything queued so far is stored. */
  flush(): Promise<boolean> {
    this.lastFlush = this.lastFlush.then(async () => {
      const isStored = await this.drain().then(
        () => true,
        () => false,
      );
      if (this.state.getState().hasFailed === isStored) {
        this.state.setState({ hasFailed: !isStored });
      }
      return isStored;
    });
    return this.lastFlush;
  }

  async flushOrThrow(): Promise<void> {
    if (!(await this.flush())) {
      throw new Error(`${this.pendingValues.size} value(s) could not be stored`);
    }
  }

  private async drain(): Promise<void> {
    for (;;) {
      const [write] = this.pendingValues;
      const [removedKey] = this.pendingRemovals;
      if (write) {
        const [key, value] = write;
        await this.storage.setItem(key, value);
        if (this.pendingValues.get(key) === value) this.pendingValues.delete(key);
      } else if (removedKey) {
        await this.storage.removeItem(removedKey);
        if (!this.pendingValues.has(removedKey)) this.pendingRemovals.delete(removedKey);
      } else {
        return;
      }
    }
  }
}
