import type { QueryKey } from '@tanstack/react-query';

import { PERSISTED_QUERY_OPTIONS } from '@/api/queries';
import type { Project } from '@/api/types';
import { type Timeline, trimTimeline } from '@/store/timeline';

import type { SyncContext } from '../context';
import { type CacheEntry, type CacheStorage, PROJECT_ENTRY_NAME } from './CacheStorage';

const TIMELINE_ENTRY_NAME = 'timeline';
const QUERY_ENTRY_PREFIX = 'query/';

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  /** Stored so that a failed refresh is retried after a restart. */
  isInvalidated: boolean;
}

function selectValuesByProject<Value>(entries: CacheEntry[], name: string): Record<string, Value> {
  const namedEntries = entries.filter((entry) => entry.name === name);
  return Object.fromEntries(
    namedEntries.map(({ projectId, value }) => [projectId, value as Value]),
  );
}

function restoreEntries({ stores, queryClient }: SyncContext, entries: CacheEntry[]): void {
  const projects = selectValuesByProject<Project>(entries, PROJECT_ENTRY_NAME);
  stores.projects.setState(projects);
  stores.timelines.setState(selectValuesByProject<Timeline>(entries, TIMELINE_ENTRY_NAME));
  if (Object.keys(projects).length > 0) stores.syncStatus.setState({ projectListState: 'loaded' });

  for (const { name, value } of entries) {
    if (!name.startsWith(QUERY_ENTRY_PREFIX)) continue;
    const { queryKey, data, isInvalidated } = value as StoredQuery;
    const options = { queryKey, ...PERSISTED_QUERY_OPTIONS };
    const query = queryClient.getQueryCache().build(queryClient, options);
    queryClient.setQueryData(queryKey, data, { updatedAt: 0 });
    if (isInvalidated) query.invalidate();
  }
}

function writeChanges({ stores, queryClient }: SyncContext, cacheStorage: CacheStorage): void {
  stores.projects.subscribeToEntries((projectId, project) => {
    cacheStorage.writeEntry({ projectId, name: PROJECT_ENTRY_NAME, value: project });
  });
  stores.timelines.subscribeToEntries((projectId, timeline) => {
    const value = timeline && trimTimeline(timeline);
    cacheStorage.writeEntry({ projectId, name: TIMELINE_ENTRY_NAME, value });
  });
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || !['success', 'invalidate'].includes(event.action.type)) return;
    const { meta, queryKey, queryHash, state } = event.query;
    if (!meta?.isPersisted || state.data === undefined) return;

    const [, projectId] = queryKey;
    const value: StoredQuery = { queryKey, data: state.data, isInvalidated: state.isInvalidated };
    cacheStorage.writeEntry({ projectId, name: QUERY_ENTRY_PREFIX + queryHash, value });
  });
}

/** Restores projects, timelines and offline lists from the cache, then writes each change to it. */
export async function persistCache(
  context: SyncContext,
  cacheStorage: CacheStorage,
): Promise<void> {
  restoreEntries(context, await cacheStorage.readEntries());
  writeChanges(context, cacheStorage);
}
