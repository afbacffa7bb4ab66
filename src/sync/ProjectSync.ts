import { replaceEqualDeep } from '@tanstack/react-query';

import { readData } from '@/api/client';
import { hasStatus } from '@/api/errors';
import { getProjectParams } from '@/api/queries';
import type { Project } from '@/api/types';
import { coalesceCalls } from '@/lib/async';
import { Emitter } from '@/lib/Emitter';

import type { SyncContext } from './context';
import type { MessageBatch } from './TimelineSync';

/** Keeps the project list equal to the server's. */
export class ProjectSync {
  /** The id of a project that the user can no longer access. */
  readonly projectRemoved = new Emitter<string>();

  // A logical clock: a slow response never overwrites what was learned after its request started.
  private clock = 0;
  private readonly writeTimes = new Map<string, number>();

  constructor(private readonly context: SyncContext) {}

  async refreshProjectList(): Promise<void> {
    const { api, stores } = this.context;
    const requestTime = ++this.clock;
    const projects = await readData(api.GET('/api/v1/projects'));

    const projectsById = new Map(projects.map((project) => [project.id, project]));
    const projectIds = new Set([
      ...projectsById.keys(),
      ...Object.keys(stores.projects.getState()),
      // These outlive the cached list when a session expires.
      ...Object.keys(stores.outboxes.getState()),
      ...Object.keys(stores.drafts.getState()),
      ...Object.keys(stores.pendingReadSequences.getState()),
    ]);
    for (const projectId of projectIds) {
      this.writeProject(projectId, projectsById.get(projectId), requestTime);
    }
    stores.syncStatus.setState({ projectListState: 'loaded' });
  }

  readonly refreshProject = coalesceCalls(async (projectId: string) => {
    const requestTime = ++this.clock;
    try {
      const project = await readData(
        this.context.api.GET('/api/v1/projects/{projectId}', getProjectParams(projectId)),
      );
      this.writeProject(projectId, project, requestTime);
    } catch (error) {
      if (!hasStatus(error, 404)) throw error;
      // A misrouted proxy answers 404 too, so only the list is trusted to remove a project.
      await this.refreshProjectList();
    }
  });

  /** Stores the project that a write returned. */
  saveProject(project: Project): void {
    this.writeProject(project.id, project, ++this.clock);
  }

  removeProject(projectId: string): void {
    this.writeProject(projectId, undefined, ++this.clock);
  }

  /** Applies a change to `lastMessage`, so that the stored list keeps no deleted text. */
  updateLastMessage({ projectId, messages }: MessageBatch): void {
    const { projects } = this.context.stores;
    const project = projects.getEntry(projectId);
    if (!project?.lastMessage) return;
    const { lastMessage } = project;
    const change = messages.find(
      ({ id, revision }) => id === lastMessage.id && revision > lastMessage.revision,
    );
    if (change) {
      projects.setEntry(projectId, { ...project, lastMessage: { ...lastMessage, ...change } });
    }
  }

  private writeProject(projectId: string, project: Project | undefined, time: number): void {
    if (time < (this.writeTimes.get(projectId) ?? 0)) return;
    this.writeTimes.set(projectId, time);

    const { projects } = this.context.stores;
    projects.setEntry(projectId, replaceEqualDeep(projects.getEntry(projectId), project));
    if (!project) this.projectRemoved.emit(projectId);
  }
}
