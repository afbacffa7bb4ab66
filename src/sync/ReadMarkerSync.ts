import { readData } from '@/api/client';
import { buildMembersQuery, getProjectParams } from '@/api/queries';
import { coalesceCalls } from '@/lib/async';
import { selectActivity } from '@/store/projectActivity';

import type { SyncContext } from './context';
import type { ProjectSync } from './ProjectSync';

/** Moves the user's read markers forward at once, and reports them when the server is reachable. */
export class ReadMarkerSync {
  constructor(
    private readonly context: SyncContext,
    private readonly projectSync: ProjectSync,
  ) {}

  markRead(projectId: string, sequence: number): void {
    const { stores, handleBackgroundError } = this.context;
    if (!this.isUnread(projectId, sequence)) return;
    stores.pendingReadSequences.setEntry(projectId, sequence);
    if (stores.syncStatus.getState().reachability !== 'unreachable') {
      this.sendPendingMarkers().catch(handleBackgroundError);
    }
  }

  /** Never rejects: a marker that could not be sent stays pending. */
  readonly sendPendingMarkers = coalesceCalls(async () => {
    const { stores, handleBackgroundError } = this.context;
    await Promise.all(
      Object.entries(stores.pendingReadSequences.getState()).map(([projectId, sequence]) =>
        this.sendMarker(projectId, sequence).catch(handleBackgroundError),
      ),
    );
  });

  /** Applies a marker that another member, or another device of this user, moved. */
  receiveMarker(marker: { projectId: string; userId: string; lastReadSequence: number }): void {
    const { api, queryClient, handleBackgroundError } = this.context;
    const { projectId, userId, lastReadSequence } = marker;
    queryClient.setQueryData(buildMembersQuery(api, projectId).queryKey, (members) =>
      members?.map((member) =>
        member.userId === userId && member.lastReadSequence < lastReadSequence
          ? { ...member, lastReadSequence }
          : member,
      ),
    );
    if (userId === this.context.userId && this.isUnread(projectId, lastReadSequence)) {
      this.projectSync.refreshProject(projectId).catch(handleBackgroundError);
    }
  }

  private isUnread(projectId: string, sequence: number): boolean {
    const { stores } = this.context;
    const project = stores.projects.getEntry(projectId);
    return project !== undefined && sequence > selectActivity(stores, project).readSequence;
  }

  private async sendMarker(projectId: string, lastReadSequence: number): Promise<void> {
    const { api, stores } = this.context;
    const projectBeforeRequest = stores.projects.getEntry(projectId);
    const project = await readData(
      api.PATCH('/api/v1/projects/{projectId}/membership', {
        ...getProjectParams(projectId),
        body: { lastReadSequence },
      }),
    );
    // The response may predate a change, such as archiving, that arrived in the meantime.
    const isResponseCurrent = stores.projects.getEntry(projectId) === projectBeforeRequest;
    if (isResponseCurrent) this.projectSync.saveProject(project);
    else await this.projectSync.refreshProject(projectId);

    if (stores.pendingReadSequences.getEntry(projectId) === lastReadSequence) {
      stores.pendingReadSequences.setEntry(projectId, undefined);
    }
  }
}
