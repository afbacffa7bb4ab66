import type { AuthResult, Message } from '@/api/types';
import type { Session } from '@/session/createSession';
import { SessionManager } from '@/session/SessionManager';
import type { OutboxItem } from '@/store/outboxItem';
import type { SyncStatus } from '@/store/stores';
import type { Timeline } from '@/store/timeline';
import type { SyncServices } from '@/sync/context';
import { createNodeServices, getSession } from '@dev/production/nodeServices';
import { LOOPBACK_HOST } from '@dev/scripts/backend';

import type { TcpProxy } from './TcpProxy';

/** The app's real sync and outbox for one user and one project, connected through `proxy`. */
export class HeadlessApp {
  /** Errors sent to the crash reporter, and responses with status 500. */
  readonly defects: unknown[] = [];

  private readonly services: SyncServices;
  private sessionManager: SessionManager;

  constructor(
    readonly proxy: TcpProxy,
    readonly projectId: string,
    readonly account: AuthResult,
  ) {
    this.services = createNodeServices({
      apiUrl: `http://${LOOPBACK_HOST}:${proxy.port}`,
      crashReporter: { reportError: (error) => this.defects.push(error) },
      fetch: async (url, init) => {
        const response = await fetch(url, init);
        if (response.status === 500) this.defects.push(`${init.method} ${url} answered 500`);
        return response;
      },
    });
    this.sessionManager = new SessionManager(this.services);
  }

  get session(): Session {
    return getSession(this.sessionManager);
  }

  get syncStatus(): SyncStatus {
    return this.session.stores.syncStatus.getState();
  }

  get timeline(): Timeline | undefined {
    return this.session.stores.timelines.getEntry(this.projectId);
  }

  get messages(): Message[] {
    return this.timeline?.messages ?? [];
  }

  get outboxItems(): OutboxItem[] {
    return this.session.sync.outbox.getItems(this.projectId);
  }

  signIn(): Promise<void> {
    return this.sessionManager.signIn(this.account);
  }

  /** Drops everything in memory, and starts again from what the device has stored. */
  async restart(): Promise<void> {
    this.session.dispose();
    this.sessionManager = new SessionManager(this.services);
    await this.sessionManager.restoreSession();
  }

  retryFailedItems(): void {
    const failedItems = this.outboxItems.filter(({ state }) => state === 'failed');
    failedItems.forEach((item) => this.session.sync.outbox.retryItem(item));
  }

  loadOlderPage(): Promise<void> {
    return this.session.sync.timelines.loadAdjacentPage(this.projectId, 'older');
  }

  close(): void {
    this.session.dispose();
    this.proxy.close();
  }
}
