import { createStore } from 'zustand/vanilla';

import { type ApiClient, createApiClient } from '@/api/client';
import { TokenManager } from '@/api/TokenManager';
import type { AuthResult, User } from '@/api/types';
import type { SyncServices } from '@/sync/context';

import { createSession, type Session } from './createSession';
import { DeviceStorage, type InviteCredential } from './DeviceStorage';

export interface AuthState {
  session: Session | null;
  /** Whether the server, not the user, ended the last session. */
  hasSessionExpired: boolean;
  /** An invite to accept as soon as someone is signed in. */
  pendingInvite: InviteCredential | null;
  /** A project whose chat is to open as soon as someone is signed in. */
  requestedProjectId: string | null;
}

/** Starts, restores and ends the one session of the app. */
export class SessionManager {
  readonly publicApi: ApiClient;
  readonly store = createStore<AuthState>(() => ({
    session: null,
    hasSessionExpired: false,
    pendingInvite: null,
    requestedProjectId: null,
  }));

  private readonly deviceStorage: DeviceStorage;

  constructor(private readonly services: SyncServices) {
    this.publicApi = createApiClient(services);
    this.deviceStorage = new DeviceStorage(services);
  }

  /** Restores the state of the last launch. It awaits no request. */
  async restoreSession(): Promise<void> {
    const [user, dataOwnerId, pendingInvite] = await Promise.all([
      this.deviceStorage.readValue('activeUser'),
      this.deviceStorage.readValue('dataOwnerId'),
      this.deviceStorage.readValue('pendingInvite'),
    ]);
    this.store.setState({ pendingInvite });
    if (user) {
      await this.startSession(user);
    } else if (!dataOwnerId) {
      // Completes a sign-out that failed or was interrupted.
      await this.deviceStorage.eraseUserData();
    }
  }

  /** Call it while no session runs. The next one fetches everything again. */
  async eraseCachedValues(): Promise<void> {
    const user = await this.deviceStorage.readValue('activeUser');
    if (user) await this.deviceStorage.eraseCachedValues(user.id);
  }

  async signIn({ user, accessToken, refreshToken }: AuthResult): Promise<void> {
    await this.deviceStorage.saveCredentials(user, refreshToken);
    await this.startSession(user, accessToken);
  }

  /** Erases everything of the user from the device. It does not wait for the server. */
  async signOut(): Promise<void> {
    const { session } = this.store.getState();
    if (!session) return;
    // A storage failure must not keep the user in a session that no longer syncs.
    const { handleBackgroundError } = session;
    const refreshToken = await this.deviceStorage.readRefreshToken().catch(handleBackgroundError);
    await this.stopSession(session);
    await this.deviceStorage.eraseUserData().catch(handleBackgroundError);
    await this.setPendingInvite(null).catch(handleBackgroundError);
    this.store.setState({ session: null });
    if (refreshToken) this.revokeDeviceSession(refreshToken).catch(handleBackgroundError);
  }

  async setPendingInvite(pendingInvite: InviteCredential | null): Promise<void> {
    this.store.setState({ pendingInvite });
    await this.deviceStorage.writeValue('pendingInvite', pendingInvite);
  }

  setRequestedProjectId(requestedProjectId: string | null): void {
    this.store.setState({ requestedProjectId });
  }

  private async startSession(user: User, accessToken?: string): Promise<void> {
    const tokenManager = new TokenManager({
      publicApi: this.publicApi,
      accessToken,
      readRefreshToken: () => this.deviceStorage.readRefreshToken(),
    });
    const session = await createSession({ services: this.services, user, tokenManager });
    tokenManager.refreshTokenRejected.subscribe(() => {
      this.expireSession(session).catch(session.handleBackgroundError);
    });
    session.stores.user.subscribe((updatedUser) => {
      if (session.signal.aborted) return;
      this.deviceStorage.writeValue('activeUser', updatedUser).catch(session.handleBackgroundError);
    });
    session.sync.startSync();
    this.store.setState({ session, hasSessionExpired: false });
  }

  private async stopSession(session: Session): Promise<void> {
    session.dispose();
    this.services.pushGateway?.unregister().catch(session.handleBackgroundError);
    await this.deviceStorage.eraseCredentials().catch(session.handleBackgroundError);
  }

  private async expireSession(session: Session): Promise<void> {
    if (session.signal.aborted) return;
    await this.stopSession(session);
    await this.deviceStorage.eraseCache(session.userId).catch(session.handleBackgroundError);
    this.store.setState({ session: null, hasSessionExpired: true });
  }

  /** Uses its own client, because the session's requests are already aborted. */
  private async revokeDeviceSession(refreshToken: string): Promise<void> {
    const tokenManager = new TokenManager({
      publicApi: this.publicApi,
      readRefreshToken: async () => refreshToken,
    });
    const { signal } = new AbortController();
    await createApiClient(this.services, { tokenManager, signal }).POST('/api/v1/auth/sign-out');
  }
}
