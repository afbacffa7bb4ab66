import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from './useServices';
import { useSession } from './useSession';

/** Registers the device for push once per launch, as soon as the user has a project. */
export function usePushRegistration(): void {
  const { notifications, pushGateway } = useServices();
  const { api, stores } = useSession();
  const hasProject = useStore(stores.projects, (projects) => Object.keys(projects).length > 0);

  useEffect(() => {
    async function registerDevice(): Promise<void> {
      const deviceToken = await notifications.requestDeviceToken();
      if (!deviceToken) return;
      await api.PUT('/api/v1/me/device-token', { body: deviceToken });
      await pushGateway?.register(deviceToken.token, deviceToken.platform);
    }
    // The app works without push, and the next launch tries again.
    if (hasProject) registerDevice().catch(() => {});
  }, [api, hasProject, notifications, pushGateway]);
}
