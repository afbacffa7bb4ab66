import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useEntry } from '@/hooks/useEntry';
import { useProjectId } from '@/hooks/useProject';
import { useIsOffline, useSession } from '@/hooks/useSession';
import { formatCount } from '@/lib/text';

/** Keeps failed posts in sight after the chat has moved past them, and retries them in one tap. */
export function FailedItemsBanner(): ReactNode {
  const { stores, sync } = useSession();
  const isOffline = useIsOffline();
  const failedItems =
    useEntry(stores.outboxes, useProjectId())?.filter((item) => item.state === 'failed') ?? [];
  if (isOffline || failedItems.length === 0) return null;
  return (
    <Banner
      tone="error"
      icon="alert-circle"
      text={`${formatCount(failedItems.length, 'message')} not sent`}
      action={{
        label: 'Send again',
        onPress: () => failedItems.forEach((item) => sync.outbox.retryItem(item)),
      }}
    />
  );
}
