import type { ZodType } from 'zod';
import { createStore } from 'zustand';

import type { AccountStorage } from './account-storage';
import { createMutex } from './create-mutex';

/** A value that stays on this device, such as a lesson in progress. */
export interface LocalValue<Value> {
  name: string;
  schema: ZodType<Value>;
}

const getValueKey = (name: string): string => `local:${name}`;

export class LocalValueStore {
  /** A name is absent until it is loaded, and `null` when it has no value. */
  readonly store = createStore<Record<string, unknown>>(() => ({}));
  private readonly runExclusive = createMutex();

  constructor(private readonly storage: AccountStorage) {}

  async load<Value>({ name, schema }: LocalValue<Value>): Promise<void> {
    if (name in this.store.getState()) return;
    const storedValue = await this.storage.read(getValueKey(name));
    // A `set` during the read is newer than the stored value.
    if (name in this.store.getState()) return;
    this.store.setState({ [name]: schema.safeParse(storedValue).data ?? null });
  }

  /** Publishes `value` at once, then stores it. */
  set<Value>({ name }: LocalValue<Value>, value: Value | null): Promise<void> {
    this.store.setState({ [name]: value });
    return this.runExclusive(() => this.storage.write([[getValueKey(name), value]]));
  }
}
