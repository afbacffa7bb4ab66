import { ServerUnreachableError } from '@/api/errors';
import { coalesceCalls, onAbort } from '@/lib/async';
import { getBackoffMs } from '@/lib/backoff';
import { Emitter } from '@/lib/Emitter';

import type { SyncContext } from './context';
import type { ProjectSync } from './ProjectSync';
import type { ReadMarkerSync } from './ReadMarkerSync';

// Without a socket, polling is the only way to receive messages.
const POLL_INTERVAL_SOCKET_DOWN_MS = 15_000;
// With a socket, polling only recovers an event that was lost with no later one to reveal it.
const POLL_INTERVAL_SOCKET_UP_MS = 60_000;

/** Polls the project list, which shows what is behind and whether the server is reachable. */
export class FullSync {
  readonly projectListRefreshed = new Emitter<void>();

  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly context: SyncContext,
    private readonly projectSync: ProjectSync,
    private readonly readMarkerSync: ReadMarkerSync,
  ) {
    onAbort(context.signal, () => clearTimeout(this.timer));
    context.stores.syncStatus.subscribe((status, previousStatus) => {
      if (status.isSocketOpen === previousStatus.isSocketOpen) return;
      if (status.isSocketOpen) void this.runSync();
      else this.scheduleNextSync();
    });
  }

  /** Never rejects: the outcome is in the `syncStatus` store. */
  readonly runSync = coalesceCalls(async () => {
    try {
      await this.readMarkerSync.sendPendingMarkers();
      await this.projectSync.refreshProjectList();
      this.failureCount = 0;
      this.context.stores.syncStatus.setState({ reachability: 'reachable' });
      this.projectListRefreshed.emit();
    } catch (error) {
      this.recordFailure(error);
    }
    this.scheduleNextSync();
  });

  private recordFailure(error: unknown): void {
    this.failureCount += 1;
    this.context.stores.syncStatus.setState(({ projectListState }) => ({
      reachability: error instanceof ServerUnreachableError ? 'unreachable' : 'reachable',
      projectListState: projectListState === 'loaded' ? 'loaded' : 'failed',
    }));
    this.context.handleBackgroundError(error);
  }

  private scheduleNextSync(): void {
    const { stores, signal } = this.context;
    clearTimeout(this.timer);
    if (signal.aborted) return;

    const intervalMs = stores.syncStatus.getState().isSocketOpen
      ? POLL_INTERVAL_SOCKET_UP_MS
      : POLL_INTERVAL_SOCKET_DOWN_MS;
    const backoffMs = this.failureCount > 0 ? getBackoffMs(this.failureCount) : Infinity;
    this.timer = setTimeout(this.runSync, Math.min(intervalMs, backoffMs));
  }
}
