import { createStore, type StoreApi } from 'zustand/vanilla';

import { omitKey } from '@/lib/collections';

/** A store that holds one value per key, such as one timeline per project. */
export interface RecordStore<Value> extends StoreApi<Record<string, Value>> {
  getEntry(key: string): Value | undefined;
  /** Setting `undefined` removes the entry. */
  setEntry(key: string, value: Value | undefined): void;
  subscribeToEntries(listener: (key: string, value: Value | undefined) => void): void;
}

export function createRecordStore<Value>(): RecordStore<Value> {
  const store = createStore<Record<string, Value>>(() => ({}));
  const entryListeners: ((key: string, value: Value | undefined) => void)[] = [];
  return {
    ...store,
    getEntry: (key) => store.getState()[key],
    setEntry: (key, value) => {
      const entries = store.getState();
      if (entries[key] === value) return;
      store.setState(
        value === undefined ? omitKey(entries, key) : { ...entries, [key]: value },
        true,
      );
      entryListeners.forEach((listener) => listener(key, value));
    },
    subscribeToEntries: (listener) => entryListeners.push(listener),
  };
}
