import type { Message } from '@/api/types';
import { SerialQueue } from '@/lib/async';
import type { PickedFile } from '@/services/types';
import type { OutboxAttachment, OutboxItem, Post } from '@/store/outboxItem';

import type { SyncContext } from '../context';
import type { FileCache } from '../files/FileCache';
import { getContentFile, getOutboxPath } from '../files/filePaths';
import type { StoredEntries } from '../persistence/UserStorage';
import type { MessageBatch } from '../TimelineSync';

/** The persistent queue of each project's unconfirmed posts. `OutboxSender` empties it. */
export class Outbox {
  // Keeps a text behind a photo that was posted before it and is still being copied.
  private readonly enqueueOperations = new SerialQueue();

  constructor(
    private readonly context: SyncContext,
    private readonly fileCache: FileCache,
  ) {}

  restoreItems(entries: StoredEntries): void {
    for (const json of entries.values()) this.setItem(JSON.parse(json));
  }

  getItems(projectId: string): OutboxItem[] {
    return this.context.stores.outboxes.getEntry(projectId) ?? [];
  }

  hasItem({ projectId, clientTempId }: OutboxItem): boolean {
    return this.getItems(projectId).some((item) => item.clientTempId === clientTempId);
  }

  /** Resolves once the post and a copy of `file` are on disk; rejects, queueing nothing, otherwise. */
  enqueuePost(projectId: string, post: Post, file?: PickedFile): Promise<void> {
    const { services, storage } = this.context;
    return this.enqueueOperations.runTask(async () => {
      const clientTempId = services.createUuid();
      const item: OutboxItem = {
        clientTempId,
        projectId,
        queueIndex: (this.getItems(projectId).at(-1)?.queueIndex ?? 0) + 1,
        createdAt: new Date().toISOString(),
        post,
        attachment: file ? await this.importAttachment(clientTempId, file) : null,
        state: 'sending',
        attemptCount: 0,
        failureCode: null,
      };
      await storage.writeEntry('outbox', clientTempId, JSON.stringify(item));
      this.setItem(item);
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
    this.updateItem({ ...item, state: 'sending', attemptCount: 0, failureCode: null });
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
    clientTempId: string,
    { uri, ...metadata }: PickedFile,
  ): Promise<OutboxAttachment> {
    const path = getOutboxPath(this.context.userId, clientTempId);
    await this.context.services.fileStore.importFile(uri, path);
    return { ...metadata, path };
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
    if (document)
      await this.fileCache.moveIntoCache({ path, sizeBytes }, getContentFile(userId, document));
    else await services.fileStore.deletePath(path);
  }
}
