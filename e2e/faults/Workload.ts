import { statSync } from 'node:fs';

import type { PickedFile } from '@/services/types';
import type { Post } from '@/store/outboxItem';
import { SAMPLE_IMAGE_PATH } from '@dev/production/uploads';
import { waitUntil } from '@dev/production/waitUntil';

import type { HeadlessApp } from './HeadlessApp';

// Each test queues two batches, so that every user sends 100 texts.
const TEXTS_PER_BATCH = 50;
const FIRST_UPLOAD_INDEX = 5;

const IMAGE: PickedFile = {
  uri: SAMPLE_IMAGE_PATH,
  fileName: 'subfloor.png',
  mimeType: 'image/png',
  sizeBytes: statSync(SAMPLE_IMAGE_PATH).size,
};

type WorkloadPost = Extract<Post, { type: 'text' | 'upload' | 'changeOrder' }>;

function buildBatch(app: HeadlessApp, batchName: string): WorkloadPost[] {
  const posts = Array.from({ length: TEXTS_PER_BATCH }, (_, index): WorkloadPost => ({
    type: 'text',
    body: `${batchName} text ${index}`,
  }));
  const photo: WorkloadPost = { type: 'upload', kind: 'photo', body: `${batchName} photo` };
  const teamPosts: WorkloadPost[] = [
    { type: 'upload', kind: 'plan', planName: 'Level 1', body: `${batchName} plan` },
    { type: 'changeOrder', title: batchName, description: '', amount: '240.00', currency: 'USD' },
  ];
  const isClient = app.session.stores.projects.getEntry(app.projectId)?.role === 'client';
  return posts.toSpliced(FIRST_UPLOAD_INDEX, 0, photo, ...(isClient ? [] : teamPosts));
}

/** Queues posts in the outboxes of `apps`, and records what the server must end up with. */
export class Workload {
  /** The unique body or title of every queued post. */
  readonly texts: string[] = [];

  private batchCount = 0;

  constructor(readonly apps: HeadlessApp[]) {}

  /** Gives each app texts and a photo to send, and the team also a plan and a change order. */
  async queueBatches(): Promise<void> {
    await Promise.all(this.apps.map((app) => this.queueBatch(app)));
  }

  /** Resolves while the outboxes are still sending, at about the time of their uploads. */
  waitForFirstUpload(): Promise<void> {
    return waitUntil('an upload has been delivered', () =>
      this.apps.some(({ messages }) => messages.some(({ document }) => document)),
    );
  }

  /** Presses Retry on any item that fails. */
  waitForEmptyOutboxes(): Promise<void> {
    return waitUntil('every outbox is empty', () => {
      this.apps.forEach((app) => app.retryFailedItems());
      return this.apps.every((app) => app.outboxItems.length === 0);
    });
  }

  private async queueBatch(app: HeadlessApp): Promise<void> {
    this.batchCount += 1;
    for (const post of buildBatch(app, `Batch ${this.batchCount}`)) {
      this.texts.push(post.type === 'changeOrder' ? post.title : post.body);
      const file = post.type === 'upload' ? IMAGE : undefined;
      await app.session.sync.outbox.enqueuePost(app.projectId, post, file);
    }
  }
}
