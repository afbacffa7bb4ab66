import { readData } from '@/api/client';
import { PROJECT_QUERY_ROOT, SEARCH_QUERY_KEY } from '@/api/queries';
import type { ServerEvent } from '@/api/types';
import { coalesceCalls, onAbort, runConcurrently } from '@/lib/async';
import { Emitter } from '@/lib/Emitter';
import { selectActivities } from '@/store/projectActivity';

import type { SyncContext } from './context';
import { FileCache } from './files/FileCache';
import { getDocumentDirectory, getProjectDirectory } from './files/filePaths';
import { FullSync } from './FullSync';
import { getAffectedTopics, ListSync, OFFLINE_TOPICS } from './ListSync';
import { NotificationFeed } from './NotificationFeed';
import { Outbox } from './outbox/Outbox';
import { OutboxSender } from './outbox/OutboxSender';
import { CacheStorage } from './persistence/CacheStorage';
import { persistCache } from './persistence/persistCache';
import { persistRecordStore } from './persistence/persistRecordStore';
import { ProjectSync } from './ProjectSync';
import { ReadMarkerSync } from './ReadMarkerSync';
import { SocketManager } from './socket/SocketManager';
import { type MessageBatch, TimelineSync } from './TimelineSync';
import { TypingSync } from './TypingSync';

// Phones allow four or five connections per host; the rest stay free for what the user does.
const PROJECT_UPDATE_CONCURRENCY = 3;

/** Builds the parts of one user's sync and routes events between them. */
export class SyncEngine {
  /** A project that the user lost access to is gone from the device, with its unsent posts. */
  readonly projectErased = new Emitter<{ projectId: string; unsentCount: number }>();

  readonly projects: ProjectSync;
  readonly timelines: TimelineSync;
  readonly lists: ListSync;
  readonly readMarkers: ReadMarkerSync;
  readonly fullSync: FullSync;
  readonly fileCache: FileCache;
  readonly outbox: Outbox;
  readonly typing: TypingSync;
  readonly notifications: NotificationFeed;
  private readonly socketManager: SocketManager;
  private readonly cacheStorage: CacheStorage;

  constructor(private readonly context: SyncContext) {
    this.projects = new ProjectSync(context);
    this.timelines = new TimelineSync(context);
    this.lists = new ListSync(context);
    this.readMarkers = new ReadMarkerSync(context, this.projects);
    this.fullSync = new FullSync(context, this.projects, this.readMarkers);
    this.fileCache = new FileCache(context);
    this.outbox = new Outbox(context, this.fileCache);
    this.socketManager = new SocketManager(context);
    this.typing = new TypingSync(context, this.socketManager);
    this.notifications = new NotificationFeed(context);
    this.cacheStorage = new CacheStorage(context);
  }

  /** Loads everything that the device holds for the user. It makes no request. */
  async restoreState(): Promise<void> {
    const { context } = this;
    await Promise.all([
      this.outbox.restoreItems(),
      persistCache(context, this.cacheStorage),
      persistRecordStore(context, context.stores.drafts, 'drafts'),
      persistRecordStore(context, context.stores.pendingReadSequences, 'readMarkers'),
      this.fileCache.restoreIndex(),
    ]);
    // The app may have been killed between storing a sent message and removing its item.
    for (const [projectId, { messages }] of Object.entries(context.stores.timelines.getState())) {
      this.outbox.confirmItems({ projectId, messages });
    }
  }

  /** Connects, and keeps syncing until the session's signal aborts. */
  startSync(): void {
    this.subscribeToParts();
    this.subscribeToDevice();
    new OutboxSender(this.context, this.outbox, this.timelines, this.fullSync).watchQueues();
    this.reconnectNow();
  }

  /** Fetches the project, then whatever its timeline lacks. */
  async refreshProject(projectId: string): Promise<void> {
    await this.projects.refreshProject(projectId);
    await this.timelines.updateTimelines(projectId);
  }

  private runInBackground(task: Promise<unknown>): void {
    task.catch(this.context.handleBackgroundError);
  }

  private reconnectNow(): void {
    this.socketManager.restartSocket();
    this.runInBackground(this.fullSync.runSync());
    this.runInBackground(this.refreshUser());
  }

  /** Picks up a profile or notification setting that was changed on another device. */
  private async refreshUser(): Promise<void> {
    const { api, stores } = this.context;
    const userBeforeRequest = stores.user.getState();
    const user = await readData(api.GET('/api/v1/me'));
    if (stores.user.getState() === userBeforeRequest) stores.user.setState(user);
  }

  private subscribeToParts(): void {
    this.socketManager.eventReceived.subscribe((event) => this.handleServerEvent(event));
    this.timelines.messagesReceived.subscribe((batch) => this.outbox.confirmItems(batch));
    this.timelines.messagesChanging.subscribe((batch) => this.handleMessageChanges(batch));
    this.timelines.timelineReset.subscribe((projectId) =>
      this.runInBackground(this.lists.refreshTopics(projectId, OFFLINE_TOPICS)),
    );
    this.projects.projectRemoved.subscribe((projectId) => this.eraseProject(projectId));
    this.fullSync.projectListRefreshed.subscribe(() => this.runInBackground(this.updateProjects()));
    this.lists.listsRefreshed.subscribe(() => this.runInBackground(this.fileCache.prefetchFiles()));
  }

  private subscribeToDevice(): void {
    const { services, stores, signal } = this.context;
    const unsubscribers = [
      services.connectivity.subscribe((isConnected) => {
        if (isConnected) this.reconnectNow();
        else stores.syncStatus.setState({ reachability: 'unreachable' });
      }),
      services.foreground.subscribe((isForeground) => {
        if (isForeground) this.reconnectNow();
      }),
      services.pushGateway?.onReceive((push) => this.notifications.receivePush(push)),
    ];
    onAbort(signal, () => unsubscribers.forEach((unsubscribe) => unsubscribe?.()));
  }

  private handleServerEvent(event: ServerEvent): void {
    const { projectId } = event;
    switch (event.type) {
      case 'message.created':
        this.timelines.receiveMessage(event.message);
        this.notifications.receiveMessage(event.message);
        if (event.message.senderId) this.typing.removeTypingUser(projectId, event.message.senderId);
        break;
      case 'message.updated':
      case 'message.deleted':
      case 'changeOrder.updated':
        this.timelines.receiveMessage(event.message);
        break;
      case 'project.updated':
        this.runInBackground(this.refreshProject(projectId));
        this.runInBackground(this.lists.refreshTopics(projectId, ['members']));
        break;
      case 'invite.changed':
        this.runInBackground(this.lists.refreshTopics(projectId, ['invites']));
        break;
      case 'membership.read':
        this.readMarkers.receiveMarker(event);
        break;
      case 'typing':
        this.typing.addTypingUser(projectId, event.userId);
        break;
    }
  }

  /** Updates everything else that shows a part of the changed messages. */
  private handleMessageChanges(batch: MessageBatch): void {
    const { userId, stores, queryClient } = this.context;
    const { projectId, messages } = batch;
    this.projects.updateLastMessage(batch);

    const topics = new Set(messages.flatMap(getAffectedTopics));
    if (topics.size > 0) this.runInBackground(this.lists.refreshTopics(projectId, topics));
    if (topics.has('changeOrders')) this.runInBackground(this.projects.refreshProject(projectId));

    const cachedMessages = stores.timelines.getEntry(projectId)?.messages;
    for (const { id } of messages.filter((message) => message.deleted)) {
      this.runInBackground(queryClient.invalidateQueries({ queryKey: SEARCH_QUERY_KEY }));
      const document = cachedMessages?.find((message) => message.id === id)?.document;
      if (!document) continue;
      this.runInBackground(this.fileCache.deletePath(getDocumentDirectory(userId, document)));
    }
  }

  /** Updates timelines, then lists, then prefetched images, most recently active project first. */
  private readonly updateProjects = coalesceCalls(async () => {
    const { stores, queryClient, handleBackgroundError } = this.context;
    const projects = selectActivities(stores).map(({ project }) => project);
    const isLoaded = (projectId: string): boolean => !!stores.timelines.getEntry(projectId);

    await runConcurrently(projects, PROJECT_UPDATE_CONCURRENCY, async ({ id, status }) => {
      if (isLoaded(id) || (status === 'active' && this.cacheStorage.hasCapacityFor(id))) {
        await this.timelines.updateTimelines(id).catch(handleBackgroundError);
        await this.lists.prefetchLists(id);
      }
    });
    this.runInBackground(this.fileCache.prefetchFiles());
    for (const queryKey of [[PROJECT_QUERY_ROOT], SEARCH_QUERY_KEY]) {
      await queryClient.refetchQueries({ queryKey, type: 'active' }, { cancelRefetch: false });
    }
  });

  private eraseProject(projectId: string): void {
    const { userId, stores, queryClient } = this.context;
    const { timelines, jumpTimelines, drafts, pendingReadSequences } = stores;
    for (const store of [timelines, jumpTimelines, drafts, pendingReadSequences]) {
      store.setEntry(projectId, undefined);
    }
    const unsentItems = this.outbox.getItems(projectId);
    unsentItems.forEach((item) => this.outbox.discardItem(item));
    queryClient.removeQueries({ queryKey: [PROJECT_QUERY_ROOT, projectId] });
    this.cacheStorage.evictProject(projectId);
    this.runInBackground(this.fileCache.deletePath(getProjectDirectory(userId, projectId)));
    this.projectErased.emit({ projectId, unsentCount: unsentItems.length });
  }
}
