import { omit } from 'es-toolkit';
import type * as z from 'zod';
import { createStore } from 'zustand/vanilla';

import { encodeRecord, readRecord } from './records';
import type { WriteQueue } from './WriteQueue';

/** Objects by id, each under its own key, so that changing one rewrites no other. */
export class PersistedCollection<Value> {
  readonly state = createStore<Record<string, Value>>(() => ({}));

  constructor(
    private readonly writes: WriteQueue,
    private readonly keyPrefix: string,
    private readonly schema: z.ZodType<Value>,
    /** A value that fails this is kept in memory only. */
    private readonly shouldStore: (value: Value) => boolean = () => true,
  ) {}

  async load(storedKeys: readonly string[]): Promise<void> {
    const keys = storedKeys.filter((key) => key.startsWith(this.keyPrefix));
    await Promise.all(
      keys.map(async (key) => {
        const value = await readRecord(this.writes, key, this.schema);
        if (value) this.state.setState({ [key.slice(this.keyPrefix.length)]: value });
      }),
    );
  }

  get(id: string): Value | undefined {
    return this.state.getState()[id];
  }

  set(id: string, value: Value): void {
    if (this.shouldStore(value)) this.writes.setItem(this.keyPrefix + id, encodeRecord(value));
    else this.writes.removeItem(this.keyPrefix + id);
    this.state.setState({ [id]: value });
  }

  /** Does nothing when `id` is absent or `change` returns its argument. */
  update(id: string, change: (value: Value) => Value): void {
    const value = this.get(id);
    const changedValue = value && change(value);
    if (changedValue && changedValue !== value) this.set(id, changedValue);
  }

  removeWhere(isRemoved: (value: Value) => boolean): void {
    const values = this.state.getState();
    const removedIds = Object.entries(values).flatMap(([id, value]) =>
      isRemoved(value) ? id : [],
    );
    for (const id of removedIds) this.writes.removeItem(this.keyPrefix + id);
    this.state.setState(omit(values, removedIds), true);
  }
}
