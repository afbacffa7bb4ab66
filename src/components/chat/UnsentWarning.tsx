import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { joinCounts } from '@/lib/text';
import type { OutboxItem } from '@/store/outboxItem';

/** Warns that an action will erase `items`. Renders nothing when there are none. */
export function UnsentWarning({ items }: { items: OutboxItem[] }): ReactNode {
  if (items.length === 0) return null;
  const photoCount = items.filter(
    ({ post }) => post.type === 'upload' && post.kind === 'photo',
  ).length;
  return (
    <Notice tone="warning" icon="warning">
      {joinCounts({ 'unsent message': items.length - photoCount, 'unsent photo': photoCount })} will
      be lost.
    </Notice>
  );
}
