import {
  buildChangeOrdersQuery,
  buildDocumentsQuery,
  buildMembersQuery,
  buildPlansQuery,
  getTopicKey,
  type ProjectTopic,
} from '@/api/queries';
import type { Message } from '@/api/types';
import { coalesceCalls } from '@/lib/async';
import { Emitter } from '@/lib/Emitter';

import type { SyncContext } from './context';

export const OFFLINE_TOPICS: ProjectTopic[] = ['members', 'documents', 'changeOrders'];

/** The lists that a created or changed `message` makes stale. */
export function getAffectedTopics(message: Message): ProjectTopic[] {
  switch (message.type) {
    case 'text':
      return [];
    case 'system':
      return message.systemEvent?.changeOrderId ? [] : ['members'];
    case 'changeOrder':
      return message.changeOrder?.document ? ['changeOrders', 'documents'] : ['changeOrders'];
    case 'photo':
    case 'file':
    case 'planUpdate':
    case 'measurement':
      return ['documents'];
  }
}

/** Keeps a project's members, documents and change orders ready for reading offline. */
export class ListSync {
  readonly listsRefreshed = new Emitter<void>();

  constructor(private readonly context: SyncContext) {}

  /** Fetches each offline list that is missing or invalidated. A failed fetch leaves it so. */
  async prefetchLists(projectId: string): Promise<void> {
    const { api, queryClient, stores, signal } = this.context;
    if (signal.aborted || !stores.projects.getEntry(projectId)) return;
    const staleTime = Infinity;
    await Promise.all([
      queryClient.prefetchQuery({ ...buildMembersQuery(api, projectId), staleTime }),
      queryClient.prefetchQuery({ ...buildPlansQuery(api, projectId), staleTime }),
      queryClient.prefetchQuery({ ...buildChangeOrdersQuery(api, projectId), staleTime }),
      queryClient.prefetchInfiniteQuery({ ...buildDocumentsQuery(api, projectId, {}), staleTime }),
    ]);
  }

  async refreshTopics(projectId: string, topics: Iterable<ProjectTopic>): Promise<void> {
    await Promise.all(
      Array.from(topics, async (topic) => {
        // Stored at once, in case the app closes before the refresh starts.
        const queryKey = getTopicKey(projectId, topic);
        await this.context.queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
        await this.refreshTopic(projectId, topic);
      }),
    );
  }

  private readonly refreshTopic = coalesceCalls(async (projectId: string, topic: ProjectTopic) => {
    const { queryClient } = this.context;
    const queryKey = getTopicKey(projectId, topic);
    // A response that is already in flight predates the change and would count as fresh.
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
    await this.prefetchLists(projectId);
    this.listsRefreshed.emit();
  });
}
