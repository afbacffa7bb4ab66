import type { Document, DocumentListItem } from '@/api/types';
import type { PickedFile } from '@/services/types';

import { CREATED_AT, createId, MEMBER, PROJECT_ID } from './builders';

export function buildPickedFile(fields: Partial<PickedFile> = {}): PickedFile {
  return {
    uri: `file:///picker/${createId('file')}`,
    fileName: 'quote.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 1024,
    ...fields,
  };
}

export function buildPickedPhoto(): PickedFile {
  const dimensions = { width: 1920, height: 2560 };
  return buildPickedFile({ fileName: 'IMG_1.jpg', mimeType: 'image/jpeg', dimensions });
}

/** A file without a preview. */
export function buildDocument(fields: Partial<Document> = {}): Document {
  return {
    id: createId('document'),
    projectId: PROJECT_ID,
    uploaderId: MEMBER.id,
    kind: 'file',
    fileName: 'quote.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 1024,
    createdAt: CREATED_AT,
    width: null,
    height: null,
    previewState: 'unavailable',
    pageCount: null,
    totalPageCount: null,
    planName: null,
    version: null,
    latestVersion: null,
    latestDocumentId: null,
    ...fields,
  };
}

/** The latest version of a plan with one page. */
export function buildPlan({
  id = createId('plan'),
  version = 1,
  pageCount = 1,
  ...fields
}: Partial<Document> = {}): Document {
  return buildDocument({
    id,
    kind: 'plan',
    fileName: 'plan.pdf',
    previewState: 'ready',
    pageCount,
    totalPageCount: pageCount,
    planName: 'Level 1',
    version,
    latestVersion: version,
    latestDocumentId: id,
    ...fields,
  });
}

export function buildDocumentListItem(document: Document): DocumentListItem {
  return {
    type: document.kind,
    messageId: `message-of-${document.id}`,
    messageSequence: 1,
    senderId: document.uploaderId,
    sentAt: document.createdAt,
    body: '',
    document,
    measurementLink: null,
    nextVersion: document.version && document.version + 1,
  };
}
