import type { Services } from '@/services/types';

import { parseStoredValue } from './parseStoredValue';

/** Starts every AsyncStorage key. A change to a stored shape needs a new version and a migration. */
export const STORAGE_FORMAT_VERSION = 'v1';
export const USERS_KEY_PREFIX = `${STORAGE_FORMAT_VERSION}/users/`;

/** `cache` can be fetched again; the other sections hold input that exists nowhere else. */
export type StorageSection = 'outbox' | 'drafts' | 'readMarkers' | 'cache';

interface StoredEntry<Value> {
  /** The key within the section. */
  key: string;
  json: string;
  value: Value;
}

export function getUserKeyPrefix(userId: string, section?: StorageSection): string {
  return `${USERS_KEY_PREFIX}${userId}/${section ? `${section}/` : ''}`;
}

/** One user's part of AsyncStorage. */
export class UserStorage {
  constructor(
    private readonly services: Pick<Services, 'keyValueStorage' | 'crashReporter'>,
    private readonly userId: string,
    private readonly sessionSignal: AbortSignal,
  ) {}

  /** Removes each corrupt entry. */
  async readSection<Value>(section: StorageSection): Promise<StoredEntry<Value>[]> {
    const { keyValueStorage, crashReporter } = this.services;
    const prefix = getUserKeyPrefix(this.userId, section);
    const storageKeys = (await keyValueStorage.getAllKeys()).filter((key) =>
      key.startsWith(prefix),
    );
    const entries: StoredEntry<Value>[] = [];
    for (const [storageKey, json] of await keyValueStorage.multiGet(storageKeys)) {
      if (json === null) continue;
      const value = parseStoredValue<Value>(json, crashReporter);
      if (value === null) await keyValueStorage.removeItem(storageKey);
      else entries.push({ key: storageKey.slice(prefix.length), json, value });
    }
    return entries;
  }

  /** Writing `undefined` removes the entry. */
  async writeEntry(section: StorageSection, key: string, json: string | undefined): Promise<void> {
    // A response that arrives after sign-out must not put the user's data back.
    if (this.sessionSignal.aborted) return;
    const storageKey = getUserKeyPrefix(this.userId, section) + key;
    if (json === undefined) await this.services.keyValueStorage.removeItem(storageKey);
    else await this.services.keyValueStorage.setItem(storageKey, json);
  }
}
