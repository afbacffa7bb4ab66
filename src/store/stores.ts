import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Project, User } from '@/api/types';

import type { Draft } from './drafts';
import type { OutboxItem } from './outboxItem';
import { createRecordStore, type RecordStore } from './recordStore';
import type { Timeline } from './timeline';

export interface CachedFile {
  sizeBytes: number;
}

export interface SyncStatus {
  /** `unknown` lasts from launch until the first full sync succeeds or fails. */
  reachability: 'unknown' | 'reachable' | 'unreachable';
  isSocketOpen: boolean;
  /** Stays `loaded` once the list has been fetched or restored. */
  projectListState: 'loading' | 'loaded' | 'failed';
}

/** The state of one signed-in user. Record stores are keyed by project id unless stated otherwise. */
export interface Stores {
  user: StoreApi<User>;
  syncStatus: StoreApi<SyncStatus>;
  projects: RecordStore<Project>;
  timelines: RecordStore<Timeline>;
  /** Timelines opened around an old message. They are never persisted. */
  jumpTimelines: RecordStore<Timeline>;
  outboxes: RecordStore<OutboxItem[]>;
  drafts: RecordStore<Draft>;
  /** Read markers that the server has not acknowledged. */
  pendingReadSequences: RecordStore<number>;
  typingUserIds: RecordStore<string[]>;
  /** Keyed by `FileStore` path. */
  cachedFiles: RecordStore<CachedFile>;
  /** The completed fraction of each running upload or download, keyed by `FileStore` path. */
  transferProgress: RecordStore<number>;
}

export function createStores(user: User): Stores {
  return {
    user: createStore(() => user),
    syncStatus: createStore<SyncStatus>(() => ({
      reachability: 'unknown',
      isSocketOpen: false,
      projectListState: 'loading',
    })),
    projects: createRecordStore(),
    timelines: createRecordStore(),
    jumpTimelines: createRecordStore(),
    outboxes: createRecordStore(),
    drafts: createRecordStore(),
    pendingReadSequences: createRecordStore(),
    typingUserIds: createRecordStore(),
    cachedFiles: createRecordStore(),
    transferProgress: createRecordStore(),
  };
}
