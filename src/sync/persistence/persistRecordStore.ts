import type { RecordStore } from '@/store/recordStore';

import type { SyncContext } from '../context';
import type { StorageSection } from './UserStorage';

/** Restores `store` from `section`, then writes each change to it. */
export async function persistRecordStore<Value>(
  { storage, handleBackgroundError }: SyncContext,
  store: RecordStore<Value>,
  section: StorageSection,
): Promise<void> {
  for (const { key, value } of await storage.readSection<Value>(section)) {
    store.setEntry(key, value);
  }
  store.subscribeToEntries((key, value) => {
    storage.writeEntry(section, key, JSON.stringify(value)).catch(handleBackgroundError);
  });
}
