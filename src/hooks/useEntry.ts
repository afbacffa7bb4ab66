import { useStore } from 'zustand';

import type { RecordStore } from '@/store/recordStore';

/** Subscribes to one entry of `store`. */
export function useEntry<Value>(
  store: RecordStore<Value>,
  key: string | undefined,
): Value | undefined {
  return useStore(store, (entries) => (key === undefined ? undefined : entries[key]));
}
