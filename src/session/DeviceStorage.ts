import type { User } from '@/api/types';
import type { SyncServices } from '@/sync/context';
import { getCacheDirectory, USERS_DIRECTORY } from '@/sync/files/filePaths';
import { parseStoredValue } from '@/sync/persistence/parseStoredValue';
import {
  getUserKeyPrefix,
  STORAGE_FORMAT_VERSION,
  USERS_KEY_PREFIX,
} from '@/sync/persistence/UserStorage';

const REFRESH_TOKEN_KEY = `${STORAGE_FORMAT_VERSION}.refreshToken`;

export type InviteCredential = { code: string } | { token: string };

interface DeviceValues {
  activeUser: User;
  /** Whose outbox and drafts are on the device. It outlives `activeUser` when a session expires. */
  dataOwnerId: string;
  pendingInvite: InviteCredential;
}

/** What the device stores outside any session, and the erasure of users' data. */
export class DeviceStorage {
  constructor(private readonly services: SyncServices) {}

  async readValue<Name extends keyof DeviceValues>(name: Name): Promise<DeviceValues[Name] | null> {
    const json = await this.services.keyValueStorage.getItem(`${STORAGE_FORMAT_VERSION}/${name}`);
    return json === null ? null : parseStoredValue(json, this.services.crashReporter);
  }

  writeValue<Name extends keyof DeviceValues>(
    name: Name,
    value: DeviceValues[Name] | null,
  ): Promise<void> {
    const key = `${STORAGE_FORMAT_VERSION}/${name}`;
    return value === null
      ? this.services.keyValueStorage.removeItem(key)
      : this.services.keyValueStorage.setItem(key, JSON.stringify(value));
  }

  readRefreshToken(): Promise<string | null> {
    return this.services.secureStorage.getItem(REFRESH_TOKEN_KEY);
  }

  /** Erases another user's data first. */
  async saveCredentials(user: User, refreshToken: string): Promise<void> {
    if ((await this.readValue('dataOwnerId')) !== user.id) await this.eraseUserData();
    await this.services.secureStorage.setItem(REFRESH_TOKEN_KEY, refreshToken);
    await this.writeValue('dataOwnerId', user.id);
    await this.writeValue('activeUser', user);
  }

  async eraseCredentials(): Promise<void> {
    await this.writeValue('activeUser', null);
    await this.services.secureStorage.removeItem(REFRESH_TOKEN_KEY);
  }

  /** Erases the stored projects, messages and lists, and keeps downloaded files. */
  async eraseCachedValues(userId: string): Promise<void> {
    await this.eraseKeys(getUserKeyPrefix(userId, 'cache'));
  }

  /** Erases what can be fetched again, and keeps the outbox and drafts. */
  async eraseCache(userId: string): Promise<void> {
    await this.eraseCachedValues(userId);
    await this.eraseFiles(getCacheDirectory(userId));
  }

  async eraseUserData(): Promise<void> {
    await this.writeValue('dataOwnerId', null);
    await this.eraseKeys(USERS_KEY_PREFIX);
    await this.eraseFiles(USERS_DIRECTORY);
  }

  private async eraseKeys(keyPrefix: string): Promise<void> {
    const { keyValueStorage } = this.services;
    const keys = await keyValueStorage.getAllKeys();
    await keyValueStorage.multiRemove(keys.filter((key) => key.startsWith(keyPrefix)));
  }

  private async eraseFiles(directory: string): Promise<void> {
    const { fileStore } = this.services;
    await fileStore.deletePath(directory);
    await fileStore.deleteTemporaryFiles();
  }
}
