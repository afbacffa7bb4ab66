import type { FileStore, StoredFile } from '@/services/types';

import { fetchBlob } from './fetchBlob';
import { FileDatabase, type FileRecord } from './FileDatabase';

/** Fails to load, as the URI of a missing file does on a phone. */
const MISSING_FILE_URI = 'data:,';

/** Keeps an object URL for each persisted file, so that `getUri` is synchronous. */
export class FakeFileStore implements FileStore {
  private readonly filesByPath = new Map<string, FileRecord & { uri: string }>();

  private constructor(private readonly database: FileDatabase) {}

  static async load(): Promise<FakeFileStore> {
    const database = await FileDatabase.open();
    const fileStore = new FakeFileStore(database);
    const records = await database.getRecords();
    records.forEach((record) => fileStore.indexRecord(record));
    return fileStore;
  }

  getUri(path: string): string {
    return this.filesByPath.get(path)?.uri ?? MISSING_FILE_URI;
  }

  async importFile(sourceUri: string, path: string): Promise<void> {
    const source = await fetchBlob(sourceUri);
    // A picked file's blob only refers to the file on disk, which may change or disappear.
    await this.writeBlob(path, new Blob([await source.arrayBuffer()], { type: source.type }));
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    await this.writeBlob(destinationPath, this.readBlob(sourcePath));
    await this.deletePath(sourcePath);
  }

  async listFiles(directoryPath: string): Promise<StoredFile[]> {
    return [...this.filesByPath.values()]
      .filter((file) => file.path.startsWith(`${directoryPath}/`))
      .map(describeRecord);
  }

  async deletePath(path: string): Promise<void> {
    const files = [...this.filesByPath.values()].filter(
      (file) => file.path === path || file.path.startsWith(`${path}/`),
    );
    for (const file of files) {
      this.filesByPath.delete(file.path);
      URL.revokeObjectURL(file.uri);
    }
    await this.database.deleteRecords(files.map((file) => file.path));
  }

  async deleteTemporaryFiles(): Promise<void> {
    // A browser's pickers return object URLs and leave no copies on disk.
  }

  readBlob(path: string): Blob {
    const file = this.filesByPath.get(path);
    if (!file) throw new Error(`no file at path '${path}'`);
    return file.blob;
  }

  async writeBlob(path: string, blob: Blob): Promise<StoredFile> {
    const record: FileRecord = { path, blob, modifiedAtMs: Date.now() };
    await this.database.putRecord(record);
    this.indexRecord(record);
    return describeRecord(record);
  }

  private indexRecord(record: FileRecord): void {
    this.filesByPath.set(record.path, { ...record, uri: URL.createObjectURL(record.blob) });
  }
}

function describeRecord({ path, blob, modifiedAtMs }: FileRecord): StoredFile {
  return { path, sizeBytes: blob.size, modifiedAtMs };
}
