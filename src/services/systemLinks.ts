import * as Linking from 'expo-linking';

import type { SystemLinks } from './types';

export function createSystemLinks(): SystemLinks {
  let hasReadLaunchUrl = false;

  return {
    async openUrl(url) {
      await Linking.openURL(url);
    },

    openAppSettings: () => Linking.openSettings(),

    onIncomingUrl(listener) {
      // A later subscriber must not accept the same invite again.
      const launchUrl = hasReadLaunchUrl ? null : Linking.getLinkingURL();
      hasReadLaunchUrl = true;
      if (launchUrl) listener(launchUrl);
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
