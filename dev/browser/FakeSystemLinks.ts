import { Emitter } from '@/lib/Emitter';
import type { SystemLinks, Unsubscribe } from '@/services/types';

export class FakeSystemLinks implements SystemLinks {
  readonly openedUrls: string[] = [];
  settingsOpenCount = 0;
  private readonly urlReceived = new Emitter<string>();

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
    window.open(url, '_blank', 'noopener');
  }

  async openAppSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  /** Loading the page at `/invite/{token}` simulates a launch by `chalkline://invite/{token}`. */
  onIncomingUrl(listener: (url: string) => void): Unsubscribe {
    const { pathname } = window.location;
    if (pathname.startsWith('/invite/')) {
      window.history.replaceState(null, '', '/');
      listener(`chalkline:/${pathname}`);
    }
    return this.urlReceived.subscribe(listener);
  }

  emitIncomingUrl(url: string): void {
    this.urlReceived.emit(url);
  }
}
