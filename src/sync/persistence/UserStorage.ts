import type { KeyValueStorage } from '@/services/types';

/** Starts every AsyncStorage key. A change to a stored shape needs a new version and a migration. */
export const STORAGE_FORMAT_VERSION = 'v1';
export const USERS_KEY_PREFIX = `${STORAGE_FORMAT_VERSION}/users/`;

/** `cache` can be fetched again; the other sections hold input that exists nowhere else. */
export type StorageSection = 'outbox' | 'drafts' | 'readMarkers' | 'cache';

/** JSON values by key within one section. */
export type StoredEntries = Map<string, string>;

export function getUserKeyPrefix(userId: string, section?: StorageSection): string {
  return `${USERS_KEY_PREFIX}${userId}/${section ? `${section}/` : ''}`;
}

/** One user's part of AsyncStorage. */
export class UserStorage {
  constructor(
    private readonly keyValueStorage: KeyValueStorage,
    private readonly userId: string,
    private readonly sessionSignal: AbortSignal,
  ) {}

  async readSection(section: StorageSection): Promise<StoredEntries> {
    const prefix = getUserKeyPrefix(this.userId, section);
    const keys = (await this.keyValueStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    const entries: StoredEntries = new Map();
    for (const [key, json] of await this.keyValueStorage.multiGet(keys)) {
      if (json !== null) entries.set(key.slice(prefix.length), json);
    }
    return entries;
  }

  /** Writing `undefined` removes the entry. */
  async writeEntry(section: StorageSection, key: string, json: string | undefined): Promise<void> {
    // A response that arrives after sign-out must not put the user's data back.
    if (this.sessionSignal.aborted) return;
    const storageKey = getUserKeyPrefix(this.userId, section) + key;
    if (json === undefined) await this.keyValueStorage.removeItem(storageKey);
    else await this.keyValueStorage.setItem(storageKey, json);
  }
}
