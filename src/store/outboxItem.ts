import type { Document, DocumentKind, ErrorCode, MeasurementProject } from '@/api/types';
import type { PickedFile } from '@/services/types';

/** What the user posted, apart from its attachment. */
export type Post =
  | { type: 'text'; body: string; replyToId?: string }
  | { type: 'upload'; kind: DocumentKind; body: string; planName?: string }
  | { type: 'repost'; document: Document }
  | { type: 'changeOrder'; title: string; description: string; amount: string; currency: string }
  | {
      type: 'measurement';
      body: string;
      measurementProject: Pick<MeasurementProject, 'id' | 'name' | 'modifiedAt'>;
    };

export interface OutboxAttachment extends Omit<PickedFile, 'uri'> {
  /** The `FileStore` path of the outbox's own copy. */
  path: string;
}

/** A post that the server has not confirmed. This type is a storage format: see docs/architecture.md. */
export interface OutboxItem {
  clientTempId: string;
  projectId: string;
  /** Orders the queue, since the device clock can move backwards. */
  queueIndex: number;
  createdAt: string;
  /** The newest sequence that the app knew of when the item was queued or last retried. */
  afterSequence: number;
  post: Post;
  attachment: OutboxAttachment | null;
  state: 'sending' | 'failed';
  attemptCount: number;
  /** Why the server refused the item; null when it failed for lack of an answer. */
  failureCode: ErrorCode | null;
}
