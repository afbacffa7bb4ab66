import { useStore } from 'zustand';

import { type ProjectActivity, selectActivities, selectActivity } from '@/store/projectActivity';
import type { Stores } from '@/store/stores';

import { useProject } from './useProject';
import { useSession } from './useSession';

/** Subscribes to the stores that a `ProjectActivity` is derived from. */
function useActivityStores(): Stores {
  const { stores } = useSession();
  useStore(stores.projects);
  useStore(stores.timelines);
  useStore(stores.pendingReadSequences);
  return stores;
}

/** Every project with its preview and unread count, most recently active first. */
export function useActivities(): ProjectActivity[] {
  return selectActivities(useActivityStores());
}

export function useActivity(): ProjectActivity {
  return selectActivity(useActivityStores(), useProject());
}
