import type { ReactNode } from 'react';

import type { Document } from '@/api/types';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useDownloadProgress, useIsAvailableOffline } from '@/hooks/useDocumentFiles';

/** A percentage while `document` downloads, and a mark once it opens without a connection. */
export function DownloadStatus({ document }: { document: Document }): ReactNode {
  const fraction = useDownloadProgress(document);
  const isAvailableOffline = useIsAvailableOffline(document);
  if (fraction === undefined) {
    if (!isAvailableOffline) return null;
    return <Icon name="cloud-done-outline" size={19} color="success" label="Available offline" />;
  }
  return (
    <Text variant="caption" color="link">
      {Math.round(fraction * 100)}%
    </Text>
  );
}
