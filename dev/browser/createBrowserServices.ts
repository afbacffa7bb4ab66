import type { PlatformSignIn, Services } from '@/services/types';

import {
  type BrowserControls,
  type Permission,
  PLATFORM_SIGN_IN_KEY,
  type PlatformSignInSetting,
} from './ChalklineDev';
import { createFakeMediaPicker } from './createFakeMediaPicker';
import { createUuid } from './createUuid';
import { FakeFileStore } from './FakeFileStore';
import { FakeFileTransfer } from './FakeFileTransfer';
import { FakeInAppBrowser } from './FakeInAppBrowser';
import { FakeNotifications } from './FakeNotifications';
import { FakeSecureStorage } from './FakeSecureStorage';
import { FakeSharing } from './FakeSharing';
import { FakeSystemLinks } from './FakeSystemLinks';
import { FakePlatformSignIn } from '../fakes/FakePlatformSignIn';

/** Replaces those of `phoneServices` that do not work in a browser. */
export async function createBrowserServices(
  phoneServices: Services,
): Promise<{ services: Services; controls: BrowserControls }> {
  const deniedPermissions = new Set<Permission>();
  const fileStore = await FakeFileStore.load();
  const notifications = new FakeNotifications(deniedPermissions);
  const sharing = new FakeSharing(fileStore);
  const systemLinks = new FakeSystemLinks();

  return {
    services: {
      ...phoneServices,
      createUuid,
      secureStorage: new FakeSecureStorage(),
      fileStore,
      fileTransfer: new FakeFileTransfer(fileStore),
      mediaPicker: createFakeMediaPicker(deniedPermissions),
      sharing,
      systemLinks,
      InAppBrowser: FakeInAppBrowser,
      notifications,
      platformSignIn: loadPlatformSignIn(),
    },
    controls: {
      setPermission(permission, status) {
        if (status === 'denied') {
          deniedPermissions.add(permission);
        } else {
          deniedPermissions.delete(permission);
        }
      },
      tapNotification: (projectId) => notifications.tapNotification(projectId),
      emitIncomingUrl: (url) => systemLinks.emitIncomingUrl(url),
      getOpenedUrls: () => systemLinks.openedUrls,
      getSettingsOpenCount: () => systemLinks.settingsOpenCount,
      getCopiedTexts: () => sharing.copiedTexts,
      getSharedTexts: () => sharing.sharedTexts,
    },
  };
}

function loadPlatformSignIn(): PlatformSignIn | undefined {
  const json = localStorage.getItem(PLATFORM_SIGN_IN_KEY);
  if (json === null) return undefined;
  const { provider, credential }: PlatformSignInSetting = JSON.parse(json);
  return new FakePlatformSignIn(provider, credential);
}
