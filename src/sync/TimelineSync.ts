import { readData } from '@/api/client';
import type { Message } from '@/api/types';
import { coalesceCalls, SerialQueue } from '@/lib/async';
import { Emitter } from '@/lib/Emitter';
import type { RecordStore } from '@/store/recordStore';
import {
  extendTimeline,
  insertMessages,
  type PageDirection,
  replaceTimeline,
  type Timeline,
} from '@/store/timeline';

import type { SyncContext } from './context';

interface PageQuery {
  beforeSequence?: number;
  afterSequence?: number;
  anchorSequence?: number;
}

export interface MessageBatch {
  projectId: string;
  messages: Message[];
}

/** Keeps each project's timelines equal to the server's. The rules are in docs/architecture.md. */
export class TimelineSync {
  /** Every message from the server, from any source, once the timelines hold it. */
  readonly messagesReceived = new Emitter<MessageBatch>();
  /** Created or changed messages, while the timelines still hold their previous state. */
  readonly messagesChanging = new Emitter<MessageBatch>();
  /** The id of a project whose timeline started over, so that any change may have been missed. */
  readonly timelineReset = new Emitter<string>();

  private readonly timelineStores: RecordStore<Timeline>[];
  // One page or `changes` request is in flight per project, and reads its parameters on start.
  private readonly requestQueue = new SerialQueue();
  private readonly highestRevisions = new Map<string, number>();

  constructor(private readonly context: SyncContext) {
    this.timelineStores = [context.stores.timelines, context.stores.jumpTimelines];
  }

  /** Applies a message from an event or a send response, then fetches any gap that it reveals. */
  receiveMessage(message: Message): void {
    this.applyMessages({ projectId: message.projectId, messages: [message] });
    this.updateTimelines(message.projectId).catch(this.context.handleBackgroundError);
  }

  /** Loads the project's timeline if it is missing, and its changes if it is known to be behind. */
  readonly updateTimelines = coalesceCalls((projectId: string) =>
    this.requestQueue.runTask(projectId, async () => {
      const { projects, timelines } = this.context.stores;
      if (!projects.getEntry(projectId)) return;
      if (!timelines.getEntry(projectId)) await this.resetTimeline(projectId);
      if (this.isBehind(projectId)) await this.loadChanges(projectId);
    }),
  );

  /** Extends the jump timeline if one is open, and the project's timeline otherwise. */
  loadAdjacentPage(projectId: string, direction: PageDirection): Promise<void> {
    const { timelines, jumpTimelines } = this.context.stores;
    return this.requestQueue.runTask(projectId, async () => {
      const store = jumpTimelines.getEntry(projectId) ? jumpTimelines : timelines;
      // The jump timeline closed while this request was queued.
      if (store === timelines && direction === 'newer') return;
      const messages = store.getEntry(projectId)?.messages ?? [];
      const query =
        direction === 'older'
          ? { beforeSequence: messages[0]?.sequence }
          : { afterSequence: messages.at(-1)?.sequence };
      await this.loadPage(projectId, query, (page) => {
        const timeline = store.getEntry(projectId);
        store.setEntry(projectId, timeline && extendTimeline(timeline, page, direction));
      });
    });
  }

  openJumpTimeline(projectId: string, anchorSequence: number, signal: AbortSignal): Promise<void> {
    return this.requestQueue.runTask(projectId, () =>
      this.loadPage(projectId, { anchorSequence }, (page) => {
        if (signal.aborted) return;
        this.context.stores.jumpTimelines.setEntry(projectId, { ...page, anchorSequence });
      }),
    );
  }

  closeJumpTimeline(projectId: string): void {
    this.context.stores.jumpTimelines.setEntry(projectId, undefined);
  }

  /** `currentRevision`, when given, is the revision up to which `batch` holds every change. */
  private applyMessages(batch: MessageBatch, currentRevision = 0): void {
    this.messagesChanging.emit(batch);
    for (const store of this.timelineStores) {
      const timeline = store.getEntry(batch.projectId);
      if (!timeline) continue;
      const revision = Math.max(timeline.revision, currentRevision);
      store.setEntry(batch.projectId, insertMessages({ ...timeline, revision }, batch.messages));
    }
    this.recordReceivedMessages(batch);
  }

  private recordReceivedMessages(batch: MessageBatch): void {
    const highestRevision = this.highestRevisions.get(batch.projectId) ?? 0;
    const revisions = batch.messages.map((message) => message.revision);
    this.highestRevisions.set(batch.projectId, Math.max(highestRevision, ...revisions));
    this.messagesReceived.emit(batch);
  }

  private async loadChanges(projectId: string): Promise<void> {
    const changes = await readData(
      this.context.api.GET('/api/v1/projects/{projectId}/messages/changes', {
        params: { path: { projectId }, query: { sinceRevision: this.getRevision(projectId) } },
      }),
    );
    if (changes.isTruncated) await this.resetTimeline(projectId);
    else this.applyMessages({ projectId, messages: changes.messages }, changes.revision);
  }

  private resetTimeline(projectId: string): Promise<void> {
    const { timelines } = this.context.stores;
    return this.loadPage(projectId, {}, (page) => {
      this.timelineReset.emit(projectId);
      timelines.setEntry(projectId, replaceTimeline(timelines.getEntry(projectId), page));
      this.closeJumpTimeline(projectId);
    });
  }

  private async loadPage(
    projectId: string,
    query: PageQuery,
    storePage: (page: Timeline) => void,
  ): Promise<void> {
    const { api, stores, handleBackgroundError } = this.context;
    const page = await readData(
      api.GET('/api/v1/projects/{projectId}/messages', { params: { path: { projectId }, query } }),
    );
    if (!stores.projects.getEntry(projectId)) return;
    storePage(page);
    this.recordReceivedMessages({ projectId, messages: page.messages });
    // Messages that changed while the page was in flight had no timeline range to enter.
    this.updateTimelines(projectId).catch(handleBackgroundError);
  }

  /** The revision up to which all of the project's timelines are current. */
  private getRevision(projectId: string): number {
    const revisions = this.timelineStores.map((store) => store.getEntry(projectId)?.revision);
    return Math.min(...revisions.filter((revision) => revision !== undefined));
  }

  private isBehind(projectId: string): boolean {
    const listedRevision = this.context.stores.projects.getEntry(projectId)?.revision ?? 0;
    const receivedRevision = this.highestRevisions.get(projectId) ?? 0;
    return this.getRevision(projectId) < Math.max(listedRevision, receivedRevision);
  }
}
