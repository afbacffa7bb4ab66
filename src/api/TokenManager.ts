import { Emitter } from '@/lib/Emitter';

import { type ApiClient, readData } from './client';
import { hasStatus, TokenRefreshError } from './errors';

interface TokenManagerOptions {
  publicApi: ApiClient;
  /** Absent after a restart: the access token is never stored. */
  accessToken?: string;
  readRefreshToken: () => Promise<string | null>;
}

/** Supplies the access token to requests, transfers and the socket, with one refresh at a time. */
export class TokenManager {
  /** The refresh token is missing or the server refused it, so the user must sign in again. */
  readonly refreshTokenRejected = new Emitter<void>();

  private accessToken: string | undefined;
  private pendingRefresh: Promise<string> | undefined;

  constructor(private readonly options: TokenManagerOptions) {
    this.accessToken = options.accessToken;
  }

  async getAccessToken(): Promise<string> {
    return this.accessToken ?? this.refreshAccessToken();
  }

  refreshAccessToken(): Promise<string> {
    this.pendingRefresh ??= this.requestAccessToken().finally(() => {
      this.pendingRefresh = undefined;
    });
    return this.pendingRefresh;
  }

  /** Forgets `rejectedToken`, unless another caller has replaced it already. */
  discardAccessToken(rejectedToken: string): void {
    if (this.accessToken === rejectedToken) this.accessToken = undefined;
  }

  /** Calls `send` with the Authorization header, and once more with a new token after a 401. */
  async sendAuthorized<T>(send: (headers: Record<string, string>) => Promise<T>): Promise<T> {
    const accessToken = await this.getAccessToken();
    try {
      return await send({ Authorization: `Bearer ${accessToken}` });
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
      this.discardAccessToken(accessToken);
      return send({ Authorization: `Bearer ${await this.getAccessToken()}` });
    }
  }

  private async requestAccessToken(): Promise<string> {
    const { publicApi, readRefreshToken } = this.options;
    try {
      const refreshToken = await readRefreshToken();
      if (refreshToken === null) {
        this.refreshTokenRejected.emit();
        throw new Error('refreshToken is missing from secure storage');
      }
      const { accessToken } = await readData(
        publicApi.POST('/api/v1/auth/refresh', { body: { refreshToken } }),
      );
      this.accessToken = accessToken;
      return accessToken;
    } catch (error) {
      if (hasStatus(error, 401)) this.refreshTokenRejected.emit();
      throw new TokenRefreshError('access token could not be refreshed', { cause: error });
    }
  }
}
