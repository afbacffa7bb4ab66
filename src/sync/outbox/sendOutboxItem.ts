import { readData } from '@/api/client';
import type { TransferOptions } from '@/api/FileClient';
import { getProjectParams } from '@/api/queries';
import type { Message } from '@/api/types';
import type { OutboxItem } from '@/store/outboxItem';

import type { SyncContext } from '../context';

/** Makes the one request that posts `item`. The server ignores a repeat of its `clientTempId`. */
export function sendOutboxItem(
  { api, fileClient }: SyncContext,
  { projectId, clientTempId, post, attachment }: OutboxItem,
  transferOptions: TransferOptions,
): Promise<Message> {
  const { params } = getProjectParams(projectId);

  function uploadAttachment(collection: string, fields: Record<string, string>): Promise<Message> {
    if (!attachment) throw new Error(`attachment is required for post type '${post.type}'`);
    return fileClient.uploadFile({
      ...transferOptions,
      method: 'POST',
      urlPath: `/api/v1/projects/${projectId}/${collection}`,
      path: attachment.path,
      mimeType: attachment.mimeType,
      fields: { ...fields, clientTempId, fileName: attachment.fileName },
    });
  }

  switch (post.type) {
    case 'text': {
      const body = { clientTempId, body: post.body, replyToId: post.replyToId };
      return readData(api.POST('/api/v1/projects/{projectId}/messages', { params, body }));
    }
    case 'repost': {
      const body = { clientTempId, body: '', documentId: post.document.id };
      return readData(api.POST('/api/v1/projects/{projectId}/messages', { params, body }));
    }
    case 'upload': {
      const { kind, body, planName } = post;
      return uploadAttachment('documents', { kind, body, ...(planName ? { planName } : {}) });
    }
    case 'changeOrder': {
      const { title, description, amount, currency } = post;
      const body = { clientTempId, title, description, amount, currency };
      return attachment
        ? uploadAttachment('change-orders', body)
        : readData(api.POST('/api/v1/projects/{projectId}/change-orders', { params, body }));
    }
    case 'measurement': {
      const body = { clientTempId, body: post.body, externalProjectId: post.measurementProject.id };
      return readData(api.POST('/api/v1/projects/{projectId}/measurement-links', { params, body }));
    }
  }
}
