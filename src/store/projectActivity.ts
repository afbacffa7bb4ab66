import type { Message, Project } from '@/api/types';

import type { Stores } from './stores';
import { coversSequence, selectIncomingMessages, type Timeline } from './timeline';

/** What the app knows about a project from the list, its timeline and the user's own reading. */
export interface ActivitySources {
  project: Project;
  timeline: Timeline | undefined;
  pendingReadSequence: number | undefined;
  userId: string;
}

export interface ProjectActivity {
  project: Project;
  lastMessage: Message | null;
  lastActivityMs: number;
  readSequence: number;
  unreadCount: number;
}

function selectLastMessage({ project, timeline }: ActivitySources): Message | null {
  const candidates = [timeline?.messages.at(-1), project.lastMessage].filter((item) => !!item);
  candidates.sort((a, b) => b.sequence - a.sequence || b.revision - a.revision);
  return candidates[0] ?? null;
}

function countUnreadMessages(sources: ActivitySources, readSequence: number): number {
  const { project, timeline, userId } = sources;
  const isTimelineAuthoritative =
    timeline !== undefined &&
    coversSequence(timeline, readSequence + 1) &&
    (timeline.revision >= project.revision || readSequence > project.lastReadSequence);
  if (isTimelineAuthoritative) {
    return selectIncomingMessages(timeline, { afterSequence: readSequence, userId }).length;
  }
  const afterSequence = project.revision;
  return project.unreadCount + selectIncomingMessages(timeline, { afterSequence, userId }).length;
}

/** Derives the preview and the unread count, so that a repeated or lost event cannot skew them. */
export function deriveActivity(sources: ActivitySources): ProjectActivity {
  const { project, pendingReadSequence = 0 } = sources;
  const lastMessage = selectLastMessage(sources);
  const readSequence = Math.max(project.lastReadSequence, pendingReadSequence);
  return {
    project,
    lastMessage,
    lastActivityMs: Date.parse(lastMessage?.sentAt ?? project.lastActivityAt),
    readSequence,
    unreadCount: countUnreadMessages(sources, readSequence),
  };
}

export function selectActivity(stores: Stores, project: Project): ProjectActivity {
  return deriveActivity({
    project,
    timeline: stores.timelines.getEntry(project.id),
    pendingReadSequence: stores.pendingReadSequences.getEntry(project.id),
    userId: stores.user.getState().id,
  });
}

/** Every project, most recently active first. */
export function selectActivities(stores: Stores): ProjectActivity[] {
  return Object.values(stores.projects.getState())
    .map((project) => selectActivity(stores, project))
    .sort((a, b) => b.lastActivityMs - a.lastActivityMs);
}

/** The ids of the projects that are not archived, most recently active first. */
export function selectActiveProjectIds(stores: Stores): string[] {
  return selectActivities(stores)
    .filter(({ project }) => project.status === 'active')
    .map(({ project }) => project.id);
}
