import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import type { FileClient } from '@/api/FileClient';
import type { TokenManager } from '@/api/TokenManager';
import type { Services } from '@/services/types';
import type { Stores } from '@/store/stores';

import type { UserStorage } from './persistence/UserStorage';

/** The services that sync needs. None of them draws UI, so sync also runs in Node. */
export type SyncServices = Pick<
  Services,
  | 'apiUrl'
  | 'fetch'
  | 'createSocket'
  | 'createUuid'
  | 'connectivity'
  | 'foreground'
  | 'keyValueStorage'
  | 'secureStorage'
  | 'fileStore'
  | 'fileTransfer'
  | 'crashReporter'
  | 'pushGateway'
>;

/** What the parts of one signed-in user's sync have in common. */
export interface SyncContext {
  userId: string;
  services: SyncServices;
  api: ApiClient;
  fileClient: FileClient;
  tokenManager: TokenManager;
  stores: Stores;
  queryClient: QueryClient;
  storage: UserStorage;
  /** Aborts when the session ends. */
  signal: AbortSignal;
  /**
   * Handles the rejection of a background task. A failed request is ignored, because the next full
   * sync repeats it; any other error goes to the crash reporter.
   */
  handleBackgroundError: (error: unknown) => void;
}
