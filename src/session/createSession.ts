import { QueryClient } from '@tanstack/react-query';

import { createApiClient } from '@/api/client';
import { RequestError } from '@/api/errors';
import { FileClient } from '@/api/FileClient';
import type { TokenManager } from '@/api/TokenManager';
import type { User } from '@/api/types';
import { createStores } from '@/store/stores';
import type { SyncContext, SyncServices } from '@/sync/context';
import { UserStorage } from '@/sync/persistence/UserStorage';
import { SyncEngine } from '@/sync/SyncEngine';

/** Everything that exists only while one user is signed in. */
export interface Session extends SyncContext {
  sync: SyncEngine;
  /** Stops every request, timer and storage write. */
  dispose: () => void;
}

function createQueryClient(): QueryClient {
  // Sync decides when to retry and refetch, so TanStack Query's own network handling is off.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Builds a session from what the device holds. It makes no request until `sync.startSync()`. */
export async function createSession(options: {
  services: SyncServices;
  user: User;
  tokenManager: TokenManager;
}): Promise<Session> {
  const { services, user, tokenManager } = options;
  const controller = new AbortController();
  const { signal } = controller;
  const context: SyncContext = {
    userId: user.id,
    services,
    api: createApiClient(services, { tokenManager, signal }),
    fileClient: new FileClient(services, { tokenManager, signal }),
    tokenManager,
    stores: createStores(user),
    queryClient: createQueryClient(),
    storage: new UserStorage(services, user.id, signal),
    signal,
    handleBackgroundError: (error) => {
      if (!(error instanceof RequestError)) services.crashReporter.reportError(error);
    },
  };

  const sync = new SyncEngine(context);
  await sync.restoreState();

  return {
    ...context,
    sync,
    dispose: () => {
      controller.abort();
      context.queryClient.clear();
    },
  };
}
