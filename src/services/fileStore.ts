import { Directory, File } from 'expo-file-system';

import {
  getTemporaryDirectories,
  resolveDirectory,
  resolveFile,
  resolveUri,
} from './fileLocations';
import type { FileStore, StoredFile } from './types';

export const fileStore: FileStore = {
  getUri: resolveUri,

  async importFile(sourceUri, path) {
    const file = resolveFile(path);
    createParentDirectory(file);
    await new File(sourceUri).copy(file, { overwrite: true });
  },

  moveFile: (sourcePath, destinationPath) =>
    moveIntoFileStore(resolveFile(sourcePath), destinationPath),

  async listFiles(directoryPath) {
    const directory = resolveDirectory(directoryPath);
    return directory.exists ? listFilesRecursively(directory, directoryPath) : [];
  },

  async deletePath(path) {
    deleteIfPresent(resolveDirectory(path));
    deleteIfPresent(resolveFile(path));
  },

  async deleteTemporaryFiles() {
    getTemporaryDirectories().forEach(deleteIfPresent);
  },
};

export async function getFileSize(uri: string): Promise<number> {
  return new File(uri).size;
}

export async function moveIntoFileStore(source: File, path: string): Promise<void> {
  const destination = resolveFile(path);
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
  if (entry.exists) entry.delete();
}
