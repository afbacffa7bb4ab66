import { Directory, File } from 'expo-file-system';

import {
  getDocumentDirectory,
  getDocumentFile,
  getDocumentUri,
  getTemporaryDirectories,
} from './fileLocations';
import type { FileStore, StoredFile } from './types';

export const fileStore: FileStore = {
  getUri: getDocumentUri,

  async importFile(sourceUri, path) {
    const file = getDocumentFile(path);
    createParentDirectory(file);
    await new File(sourceUri).copy(file, { overwrite: true });
  },

  moveFile: (sourcePath, destinationPath) =>
    moveIntoFileStore(getDocumentFile(sourcePath), destinationPath),

  async listFiles(directoryPath) {
    const directory = getDocumentDirectory(directoryPath);
    return directory.exists ? listFilesRecursively(directory, directoryPath) : [];
  },

  async deletePath(path) {
    deleteIfPresent(getDocumentDirectory(path));
    deleteIfPresent(getDocumentFile(path));
  },

  async deleteTemporaryFiles() {
    getTemporaryDirectories().forEach(deleteIfPresent);
  },
};

export async function getFileSize(uri: string): Promise<number> {
  return new File(uri).size;
}

export async function moveIntoFileStore(source: File, path: string): Promise<void> {
  const destination = getDocumentFile(path);
  createParentDirectory(destination);
  await source.move(destination, { overwrite: true });
}

function createParentDirectory(file: File): void {
  new Directory(file, '..').create({ intermediates: true, idempotent: true });
}

function listFilesRecursively(directory: Directory, directoryPath: string): StoredFile[] {
  return directory.list().flatMap((entry) => {
    const path = `${directoryPath}/${entry.name}`;
    return entry instanceof Directory
      ? listFilesRecursively(entry, path)
      : { path, sizeBytes: entry.size, modifiedAtMs: entry.lastModified ?? 0 };
  });
}

export function deleteIfPresent(entry: Directory | File): void {
  if (entry.exists) {
    entry.delete();
  }
}
