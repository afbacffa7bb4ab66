import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { getAppSettings } from './appSettings';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { createSocket } from './createSocket';
import { downloadFile } from './downloadFile';
import { fileStore, getFileSize } from './fileStore';
import { foreground } from './foreground';
import { InAppBrowser } from './InAppBrowser';
import { createMediaPicker } from './mediaPicker';
import { notifications } from './notifications';
import { createPlatformSignIn } from './platformSignIn';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { createSystemLinks } from './systemLinks';
import type { Services } from './types';
import { uploadFile } from './uploadFile';

/** Builds the phone implementations. Call it once: it starts Sentry and the network listener. */
export function createServices(apiUrl = getAppSettings().apiUrl): Services {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');
  const settings = getAppSettings();

  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    crashReporter: createCrashReporter(settings.sentryDsn),
    fetch: (url, init) => fetch(url, init),
    createSocket,
    createUuid: randomUUID,
    connectivity: createConnectivity(foreground),
    foreground,
    keyValueStorage: AsyncStorage,
    secureStorage,
    fileStore,
    fileTransfer: { uploadFile, downloadFile },
    mediaPicker: createMediaPicker(getFileSize),
    sharing,
    systemLinks: createSystemLinks(),
    InAppBrowser,
    notifications,
    platformSignIn: createPlatformSignIn(settings),
  };
}
