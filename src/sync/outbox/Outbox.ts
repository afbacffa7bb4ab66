import type { Message } from '@/api/types';
import { SerialQueue } from '@/lib/async';
import type { PickedFile } from '@/services/types';
import type { OutboxAttachment, OutboxItem, Post } from '@/store/outboxItem';
import { selectActivity } from '@/store/projectActivity';

import type { SyncContext } from '../context';
import type { FileCache } from '../files/FileCache';
import { getContentFile, getOutboxDirectory, getOutboxPath } from '../files/filePaths';
import type { MessageBatch } from '../TimelineSync';

/** The persistent queue of each project's unconfirmed posts. `OutboxSender` empties it. */
export class Outbox {
  // Keeps a text behind a photo that was posted before it and is still being copied.
  private readonly enqueueOperations = new SerialQueue();

  constructor(
    private readonly context: SyncContext,
    private readonly fileCache: FileCache,
  ) {}

  async restoreItems(): Promise<void> {
    const { userId, services, storage } = this.context;
    const items = (await storage.readSection<OutboxItem>('outbox')).map(({ value }) => value);
    items.forEach((item) => this.setItem(item));

    // An item and its file are written and removed in two steps, and the app may close in between.
    const attachmentPaths = new Set(items.map((item) => item.attachment?.path));
    for (const { path } of await services.fileStore.listFiles(getOutboxDirectory(userId))) {
      if (!attachmentPaths.has(path)) await services.fileStore.deletePath(path);
    }
  }

  getItems(projectId: string): OutboxItem[] {
    return this.context.stores.outboxes.getEntry(projectId) ?? [];
  }

  hasItem({ projectId, clientTempId }: OutboxItem): boolean {
    return this.getItems(projectId).some((item) => item.clientTempId === clientTempId);
  }

  /** Resolves once the post and a copy of `file` are on disk; rejects, queueing nothing, otherwise. */
  enqueuePost(projectId: string, post: Post, file?: PickedFile): Promise<void> {
    const { userId, services, storage, signal } = this.context;
    return this.enqueueOperations.runTask(projectId, async () => {
      const clientTempId = services.createUuid();
      const attachmentPath = getOutboxPath(userId, clientTempId);
      try {
        const item: OutboxItem = {
          clientTempId,
          projectId,
          queueIndex: (this.getItems(projectId).at(-1)?.queueIndex ?? 0) + 1,
          createdAt: new Date().toISOString(),
          afterSequence: this.getNewestSequence(projectId),
          post,
          attachment: file ? await this.importAttachment(file, attachmentPath) : null,
          state: 'sending',
          attemptCount: 0,
          failureCode: null,
        };
        if (signal.aborted) throw new Error('session ended before the post was stored');
        await storage.writeEntry('outbox', clientTempId, JSON.stringify(item));
        this.setItem(item);
      } catch (error) {
        await services.fileStore.deletePath(attachmentPath);
        throw error;
      }
    });
  }

  /** Does nothing when the item was confirmed or discarded in the meantime. */
  updateItem(item: OutboxItem): void {
    if (!this.hasItem(item)) return;
    const { storage, handleBackgroundError } = this.context;
    const json = JSON.stringify(item);
    storage.writeEntry('outbox', item.clientTempId, json).catch(handleBackgroundError);
    this.setItem(item);
  }

  retryItem(item: OutboxItem): void {
    const afterSequence = this.getNewestSequence(item.projectId);
    this.updateItem({
      ...item,
      afterSequence,
      state: 'sending',
      attemptCount: 0,
      failureCode: null,
    });
  }

  /** Also cancels the item's upload. */
  discardItem(item: OutboxItem): void {
    this.removeItem(item).catch(this.context.handleBackgroundError);
  }

  /** Removes the items that `messages` prove to have reached the server. */
  confirmItems({ projectId, messages }: MessageBatch): void {
    const { userId, handleBackgroundError } = this.context;
    const ownMessages = messages.filter((message) => message.senderId === userId);
    for (const item of this.getItems(projectId)) {
      const message = ownMessages.find(({ clientTempId }) => clientTempId === item.clientTempId);
      if (message) this.removeItem(item, message).catch(handleBackgroundError);
    }
  }

  private async importAttachment(
    { uri, ...metadata }: PickedFile,
    path: string,
  ): Promise<OutboxAttachment> {
    await this.context.services.fileStore.importFile(uri, path);
    return { ...metadata, path };
  }

  private getNewestSequence(projectId: string): number {
    const { stores } = this.context;
    const project = stores.projects.getEntry(projectId);
    return (project && selectActivity(stores, project).lastMessage?.sequence) ?? 0;
  }

  private getOtherItems({ projectId, clientTempId }: OutboxItem): OutboxItem[] {
    return this.getItems(projectId).filter((item) => item.clientTempId !== clientTempId);
  }

  private setItem(item: OutboxItem): void {
    const items = [...this.getOtherItems(item), item].sort((a, b) => a.queueIndex - b.queueIndex);
    this.context.stores.outboxes.setEntry(item.projectId, items);
  }

  private async removeItem(item: OutboxItem, sentMessage?: Message): Promise<void> {
    const { userId, services, stores, storage } = this.context;
    const otherItems = this.getOtherItems(item);
    stores.outboxes.setEntry(item.projectId, otherItems.length > 0 ? otherItems : undefined);
    await storage.writeEntry('outbox', item.clientTempId, undefined);
    if (!item.attachment) return;

    // The sender keeps the uploaded file, so that it never has to be downloaded.
    const document = sentMessage?.document ?? sentMessage?.changeOrder?.document;
    const { path, sizeBytes } = item.attachment;
    if (document) {
      await this.fileCache.moveIntoCache({ path, sizeBytes }, getContentFile(userId, document));
    } else {
      await services.fileStore.deletePath(path);
    }
  }
}
