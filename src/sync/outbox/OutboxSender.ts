import { waitForDelay } from '@/lib/async';
import type { OutboxItem } from '@/store/outboxItem';

import type { SyncContext } from '../context';
import type { FullSync } from '../FullSync';
import type { TimelineSync } from '../TimelineSync';
import type { Outbox } from './Outbox';
import { applyRetryPolicy } from './retryPolicy';
import { sendOutboxItem } from './sendOutboxItem';

/** Sends each project's queue, oldest item first, whenever the server is reachable. */
export class OutboxSender {
  private readonly busyProjectIds = new Set<string>();

  constructor(
    private readonly context: SyncContext,
    private readonly outbox: Outbox,
    private readonly timelineSync: TimelineSync,
    private readonly fullSync: FullSync,
  ) {}

  watchQueues(): void {
    const { outboxes, syncStatus } = this.context.stores;
    outboxes.subscribeToEntries((projectId) => void this.drainQueue(projectId));
    syncStatus.subscribe(() => {
      for (const projectId of Object.keys(outboxes.getState())) void this.drainQueue(projectId);
    });
  }

  private async drainQueue(projectId: string): Promise<void> {
    if (this.busyProjectIds.has(projectId)) return;
    this.busyProjectIds.add(projectId);
    for (let item = this.getNextItem(projectId); item; item = this.getNextItem(projectId)) {
      await this.attemptItem(item);
    }
    this.busyProjectIds.delete(projectId);
  }

  private getNextItem(projectId: string): OutboxItem | undefined {
    const { stores, signal } = this.context;
    if (signal.aborted || stores.syncStatus.getState().reachability !== 'reachable') return;
    return this.outbox.getItems(projectId).find(({ state }) => state === 'sending');
  }

  private async attemptItem(item: OutboxItem): Promise<void> {
    const { stores, signal, handleBackgroundError } = this.context;
    try {
      await this.sendItem(item);
    } catch (error) {
      handleBackgroundError(error);
      if (signal.aborted || !this.outbox.hasItem(item)) return;

      const outcome = applyRetryPolicy(item, error);
      if (outcome.isServerUnreachable) {
        stores.syncStatus.setState({ reachability: 'unreachable' });
        void this.fullSync.runSync();
      }
      this.outbox.updateItem(outcome.item);
      await waitForDelay(outcome.delayMs, signal);
    }
  }

  private async sendItem(item: OutboxItem): Promise<void> {
    const { outboxes, transferProgress } = this.context.stores;
    const setProgress = (fraction: number | undefined): void => {
      if (item.attachment) transferProgress.setEntry(item.attachment.path, fraction);
    };
    const uploadController = new AbortController();
    const unsubscribe = outboxes.subscribe(() => {
      if (!this.outbox.hasItem(item)) uploadController.abort();
    });
    try {
      const transferOptions = { signal: uploadController.signal, onProgress: setProgress };
      this.timelineSync.receiveMessage(await sendOutboxItem(this.context, item, transferOptions));
      // Without an error to count, the queue would repeat the request with no delay and no limit.
      if (this.outbox.hasItem(item)) {
        throw new Error(`response does not confirm clientTempId '${item.clientTempId}'`);
      }
    } finally {
      unsubscribe();
      setProgress(undefined);
    }
  }
}
