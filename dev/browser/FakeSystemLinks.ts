import type { SystemLinks, Unsubscribe } from '@/services/types';

export class FakeSystemLinks implements SystemLinks {
  readonly openedUrls: string[] = [];
  settingsOpenCount = 0;
  private readonly listeners = new Set<(url: string) => void>();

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
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitIncomingUrl(url: string): void {
    this.listeners.forEach((listener) => listener(url));
  }
}
