import type { FileStore, StoredFile } from '@/services/types';

interface FakeFile {
  /** The picker URI or the URL that the bytes came from. It stands for the content. */
  source: string;
  sizeBytes: number;
}

const IMPORTED_FILE_BYTES = 1024;

export class FakeMemoryFileStore implements FileStore {
  readonly files = new Map<string, FakeFile & StoredFile>();

  readFile(path: string): FakeFile & StoredFile {
    const file = this.files.get(path);
    if (!file) throw new Error(`path '${path}' does not exist`);
    return file;
  }

  writeFile(path: string, file: FakeFile): void {
    this.files.set(path, { ...file, path, modifiedAtMs: Date.now() });
  }

  getUri(path: string): string {
    return `file:///documents/${path}`;
  }

  async importFile(sourceUri: string, path: string): Promise<void> {
    this.writeFile(path, { source: sourceUri, sizeBytes: IMPORTED_FILE_BYTES });
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    this.writeFile(destinationPath, this.readFile(sourcePath));
    this.files.delete(sourcePath);
  }

  async listFiles(directoryPath: string): Promise<StoredFile[]> {
    return this.findFiles(directoryPath);
  }

  async deletePath(deletedPath: string): Promise<void> {
    this.findFiles(deletedPath).forEach(({ path }) => this.files.delete(path));
  }

  async deleteTemporaryFiles(): Promise<void> {}

  private findFiles(rootPath: string): StoredFile[] {
    return [...this.files.values()].filter(({ path }) => `${path}/`.startsWith(`${rootPath}/`));
  }
}
