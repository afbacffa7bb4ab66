/** Runs the app's sync in Node: a real network, and a device that is kept in memory. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { readFile } from 'node:fs/promises';

import type { Session } from '@/session/createSession';
import type { SessionManager } from '@/session/SessionManager';
import type { SyncServices } from '@/sync/context';
import { FakeBooleanSource } from '@dev/fakes/FakeBooleanSource';
import { FakeKeyValueStorage } from '@dev/fakes/FakeKeyValueStorage';
import { FakeMemoryFileStore } from '@dev/fakes/FakeMemoryFileStore';

import { buildSocketFactory } from './buildSocketFactory';
import { buildFormData } from './uploads';

// Every request listens to its session's abort signal, and Node warns above 10 listeners.
setMaxListeners(Infinity);

export function createNodeServices(
  services: Pick<SyncServices, 'apiUrl' | 'fetch' | 'crashReporter'>,
): SyncServices {
  const fileStore = new FakeMemoryFileStore();
  return {
    ...services,
    createSocket: buildSocketFactory(),
    createUuid: randomUUID,
    connectivity: new FakeBooleanSource(),
    foreground: new FakeBooleanSource(),
    keyValueStorage: new FakeKeyValueStorage(),
    secureStorage: new FakeKeyValueStorage(),
    fileStore,
    fileTransfer: {
      uploadFile: async ({ url, path, fields, method, headers, signal }) => {
        const file = new Blob([await readFile(fileStore.readFile(path).source)]);
        return services.fetch(url, { method, headers, signal, body: buildFormData(fields, file) });
      },
      downloadFile: async ({ url, path, headers, signal }) => {
        const response = await services.fetch(url, { method: 'GET', headers, signal });
        const { size: sizeBytes } = await response.blob();
        if (response.ok) fileStore.writeFile(path, { source: url, sizeBytes });
        return { status: response.status, sizeBytes };
      },
    },
  };
}

export function getSession(sessionManager: SessionManager): Session {
  const { session } = sessionManager.store.getState();
  assert(session, 'a user must be signed in');
  return session;
}
