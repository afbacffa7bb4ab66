import type { Document } from '@/api/types';

export const USERS_DIRECTORY = 'users';

/** A file on the server, and the `FileStore` path of its cached copy. */
export interface RemoteFile {
  urlPath: string;
  path: string;
}

function getUserDirectory(userId: string): string {
  return `${USERS_DIRECTORY}/${userId}`;
}

export function getOutboxDirectory(userId: string): string {
  return `${getUserDirectory(userId)}/outbox`;
}

export function getOutboxPath(userId: string, clientTempId: string): string {
  return `${getOutboxDirectory(userId)}/${clientTempId}.bin`;
}

export function getCacheDirectory(userId: string): string {
  return `${getUserDirectory(userId)}/cache`;
}

export function getProjectDirectory(userId: string, projectId: string): string {
  return `${getCacheDirectory(userId)}/${projectId}`;
}

// Paths use ids and never file names, which can repeat and can hold any character.
export function getDocumentDirectory(userId: string, document: Document): string {
  return `${getProjectDirectory(userId, document.projectId)}/${document.id}`;
}

export function getContentFile(userId: string, document: Document): RemoteFile {
  return {
    urlPath: `/api/v1/documents/${document.id}/content`,
    path: `${getDocumentDirectory(userId, document)}/content.bin`,
  };
}

export function getThumbnailFile(userId: string, document: Document): RemoteFile {
  return {
    urlPath: `/api/v1/documents/${document.id}/thumbnail`,
    path: `${getDocumentDirectory(userId, document)}/thumbnail.jpg`,
  };
}

/** The images that the viewer shows; empty when `document` has no preview. */
export function getPageFiles(userId: string, document: Document): RemoteFile[] {
  const isDisplayableAsStored =
    document.kind === 'photo' &&
    document.mimeType === 'image/jpeg' &&
    document.previewState !== 'unavailable';
  if (isDisplayableAsStored) return [getContentFile(userId, document)];

  return Array.from({ length: document.pageCount ?? 0 }, (_, index) => ({
    urlPath: `/api/v1/documents/${document.id}/pages/${index + 1}`,
    path: `${getDocumentDirectory(userId, document)}/page-${index + 1}.jpg`,
  }));
}

/** The files that must be cached for `document` to open offline. */
export function getOfflineFiles(userId: string, document: Document): RemoteFile[] {
  const pageFiles = getPageFiles(userId, document);
  return pageFiles.length > 0 ? pageFiles : [getContentFile(userId, document)];
}

export function getAvatarFile(userId: string, avatarUrl: string): RemoteFile {
  const fileName = avatarUrl.replace(/\W+/g, '-');
  return { urlPath: avatarUrl, path: `${getCacheDirectory(userId)}/avatars/${fileName}.jpg` };
}
