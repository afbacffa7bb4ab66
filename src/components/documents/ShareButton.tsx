import type { ReactNode } from 'react';

import type { Document } from '@/api/types';
import { IconButton } from '@/components/ui/IconButton';
import { useShareDocument } from '@/hooks/useShareDocument';

export function ShareButton({ document }: { document: Document }): ReactNode {
  const sharing = useShareDocument();
  return (
    <IconButton
      icon="share-outline"
      label="Share"
      isBusy={sharing.isPending}
      onPress={() => sharing.run(document)}
    />
  );
}
