import type { ReactNode } from 'react';

import { useIsOffline } from '@/hooks/useSession';

import { Banner } from './Banner';

/** Shows `text` while the server is unreachable. */
export function OfflineBanner({
  text = "Offline. Showing what's saved on this phone.",
}: {
  text?: string;
}): ReactNode {
  return useIsOffline() && <Banner tone="warning" icon="cloud-offline" text={text} />;
}
