const DATABASE_NAME = 'chalklineDev';
const STORE_NAME = 'files';

export interface FileRecord {
  path: string;
  blob: Blob;
  modifiedAtMs: number;
}

/** Persists files in IndexedDB, the only blob storage that a plain-http origin has. */
export class FileDatabase {
  private constructor(private readonly database: IDBDatabase) {}

  static async open(): Promise<FileDatabase> {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () =>
      request.result.createObjectStore(STORE_NAME, { keyPath: 'path' });
    return new FileDatabase(await waitForResult(request));
  }

  getRecords(): Promise<FileRecord[]> {
    return waitForResult(this.database.transaction(STORE_NAME).objectStore(STORE_NAME).getAll());
  }

  putRecord(record: FileRecord): Promise<void> {
    return this.commitChange((store) => store.put(record));
  }

  deleteRecords(paths: string[]): Promise<void> {
    return this.commitChange((store) => paths.forEach((path) => store.delete(path)));
  }

  private commitChange(applyChange: (store: IDBObjectStore) => void): Promise<void> {
    return new Promise((resolve, reject) => {
      const transaction = this.database.transaction(STORE_NAME, 'readwrite');
      transaction.oncomplete = () => resolve();
      transaction.onabort = () => reject(transaction.error);
      applyChange(transaction.objectStore(STORE_NAME));
    });
  }
}

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}
