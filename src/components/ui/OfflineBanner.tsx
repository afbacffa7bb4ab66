import type { ReactNode } from 'react';

import { useIsOffline } from '@/hooks/useSession';

import { Banner } from './Banner';

interface OfflineBannerProps {
  text?: string;
}

/** Shows `text` while the server is unreachable. */
export function OfflineBanner({
  text = "Offline. Showing what's saved on this phone.",
}: OfflineBannerProps): ReactNode {
  return useIsOffline() && <Banner tone="warning" icon="cloud-offline" text={text} />;
}
