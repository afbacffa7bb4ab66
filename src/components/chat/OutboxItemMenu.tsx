import type { ReactNode } from 'react';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { useCopyText } from '@/hooks/useCopyText';
import { useSession } from '@/hooks/useSession';
import type { OutboxItem, Post } from '@/store/outboxItem';

function getTypedText(post: Post): string {
  if (post.type === 'repost') return '';
  return post.type === 'changeOrder'
    ? `${post.title}\n${post.amount} ${post.currency}\n${post.description}`.trim()
    : post.body;
}

interface OutboxItemMenuProps {
  item: OutboxItem;
  onClose: () => void;
}

/** The long-press menu of a post that is queued or has failed. */
export function OutboxItemMenu({ item, onClose }: OutboxItemMenuProps): ReactNode {
  const { outbox } = useSession().sync;
  const copyText = useCopyText();
  const typedText = getTypedText(item.post);
  const hasFailed = item.state === 'failed';
  return (
    <ActionSheet
      title={hasFailed ? "This wasn't sent." : 'This is waiting to be sent.'}
      actions={[
        typedText !== '' && {
          icon: 'copy-outline',
          label: 'Copy',
          onPress: () => copyText(typedText),
        },
        {
          icon: 'trash-outline',
          label: 'Discard',
          isDestructive: true,
          onPress: () => outbox.discardItem(item),
        },
      ]}
      onClose={onClose}
    />
  );
}
