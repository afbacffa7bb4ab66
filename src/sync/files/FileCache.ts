import { ApiError } from '@/api/errors';
import { coalesceCalls } from '@/lib/async';
import { getOrCreate, sumBy } from '@/lib/collections';

import type { SyncContext } from '../context';
import { getCacheDirectory, type RemoteFile } from './filePaths';
import { selectCurrentPlanFiles, selectRecentPhotoFiles } from './prefetchedFiles';

const MAX_FILE_CACHE_BYTES = 500 * 1024 * 1024;
// More than the largest page image, so that an automatic download never causes an eviction.
const PREFETCH_RESERVE_BYTES = 20 * 1024 * 1024;

/** Downloaded documents and images, within a size limit. */
export class FileCache {
  private readonly downloads = new Map<string, Promise<void>>();
  private readonly downloadControllers = new Map<string, AbortController>();
  private readonly accessTimesMs = new Map<string, number>();

  constructor(private readonly context: SyncContext) {}

  async restoreIndex(): Promise<void> {
    const { userId, services, stores } = this.context;
    const files = await services.fileStore.listFiles(getCacheDirectory(userId));
    files.forEach(({ path, modifiedAtMs }) => this.accessTimesMs.set(path, modifiedAtMs));
    stores.cachedFiles.setState(
      Object.fromEntries(files.map(({ path, sizeBytes }) => [path, { sizeBytes }])),
    );
  }

  /** Resolves once `file` is on disk. Concurrent calls share one download. */
  async fetchFile(file: RemoteFile): Promise<void> {
    this.accessTimesMs.set(file.path, Date.now());
    if (this.hasFile(file)) return;
    await getOrCreate(this.downloads, file.path, () => this.downloadFile(file));
  }

  /** Downloads the current plans and then recent photos, one image at a time, until the cache is full. */
  readonly prefetchFiles = coalesceCalls(async () => {
    const requestedPaths = new Set<string>();
    const isMissing = (file: RemoteFile): boolean =>
      !this.hasFile(file) && !requestedPaths.has(file.path);
    while (this.getTotalBytes() <= MAX_FILE_CACHE_BYTES - PREFETCH_RESERVE_BYTES) {
      // Selected anew each time, since a plan can be replaced or removed during a long run.
      const file =
        selectCurrentPlanFiles(this.context).find(isMissing) ??
        selectRecentPhotoFiles(this.context).find(isMissing);
      if (!file) return;
      requestedPaths.add(file.path);
      try {
        await this.fetchFile(file);
      } catch (error) {
        // One image that the server refuses must not block the others.
        if (!(error instanceof ApiError)) throw error;
      }
    }
  });

  async moveIntoCache(
    source: { path: string; sizeBytes: number },
    file: RemoteFile,
  ): Promise<void> {
    await this.context.services.fileStore.moveFile(source.path, file.path);
    await this.indexFile(file.path, source.sizeBytes);
  }

  /** Deletes a cached file or directory, and aborts the downloads that would recreate it. */
  async deletePath(deletedPath: string): Promise<void> {
    const { services, stores } = this.context;
    const isDeleted = (path: string): boolean => `${path}/`.startsWith(`${deletedPath}/`);
    for (const [path, controller] of this.downloadControllers) {
      if (isDeleted(path)) controller.abort();
    }
    for (const path of Object.keys(stores.cachedFiles.getState())) {
      if (isDeleted(path)) stores.cachedFiles.setEntry(path, undefined);
    }
    await services.fileStore.deletePath(deletedPath);
  }

  private hasFile(file: RemoteFile): boolean {
    return this.context.stores.cachedFiles.getEntry(file.path) !== undefined;
  }

  private getTotalBytes(): number {
    const files = Object.values(this.context.stores.cachedFiles.getState());
    return sumBy(files, (file) => file.sizeBytes);
  }

  private async downloadFile(file: RemoteFile): Promise<void> {
    const { fileClient, stores } = this.context;
    const controller = new AbortController();
    this.downloadControllers.set(file.path, controller);
    try {
      const sizeBytes = await fileClient.downloadFile({
        ...file,
        signal: controller.signal,
        onProgress: (fraction) => stores.transferProgress.setEntry(file.path, fraction),
      });
      await this.indexFile(file.path, sizeBytes);
    } finally {
      this.downloads.delete(file.path);
      this.downloadControllers.delete(file.path);
      stores.transferProgress.setEntry(file.path, undefined);
    }
  }

  private async indexFile(path: string, sizeBytes: number): Promise<void> {
    this.accessTimesMs.set(path, Date.now());
    this.context.stores.cachedFiles.setEntry(path, { sizeBytes });
    if (this.getTotalBytes() > MAX_FILE_CACHE_BYTES) await this.evictFiles({ keptPath: path });
  }

  /** Evicts the least recently used files, and current plans only when nothing else is left. */
  private async evictFiles({ keptPath }: { keptPath: string }): Promise<void> {
    const planPaths = new Set(selectCurrentPlanFiles(this.context).map((file) => file.path));
    const otherPaths = Object.keys(this.context.stores.cachedFiles.getState())
      .filter((path) => !planPaths.has(path))
      .sort((a, b) => (this.accessTimesMs.get(a) ?? 0) - (this.accessTimesMs.get(b) ?? 0));

    for (const path of [...otherPaths, ...Array.from(planPaths).reverse()]) {
      if (this.getTotalBytes() <= MAX_FILE_CACHE_BYTES) return;
      if (path !== keptPath) await this.deletePath(path);
    }
  }
}
