import type { PlatformCredential, PlatformSignIn } from '@/services/types';

export class FakePlatformSignIn implements PlatformSignIn {
  constructor(
    readonly provider: PlatformSignIn['provider'],
    /** Null simulates a user who cancels. */
    public credential: PlatformCredential | null,
  ) {}

  async requestCredential(): Promise<PlatformCredential | null> {
    return this.credential;
  }
}
