import type { ReactNode } from 'react';

import { useMessagePreview } from '@/components/messages/useMessagePreview';
import { Icon } from '@/components/ui/Icon';
import { Text, type TextProps } from '@/components/ui/Text';
import { useEntry } from '@/hooks/useEntry';
import { useSession } from '@/hooks/useSession';
import { formatCount } from '@/lib/text';
import type { ProjectActivity } from '@/store/projectActivity';

function PreviewText(props: TextProps): ReactNode {
  return (
    <Text
      variant="secondary"
      color="textSecondary"
      numberOfLines={1}
      className="flex-1"
      {...props}
    />
  );
}

/** The second line of a project's card: the most urgent of its failures, draft, queue and last message. */
export function ProjectPreview({
  project,
  lastMessage,
}: Pick<ProjectActivity, 'project' | 'lastMessage'>): ReactNode {
  const { stores } = useSession();
  const describeMessage = useMessagePreview(project.id);
  const draftText = useEntry(stores.drafts, project.id)?.text.trim();
  const outboxItems = useEntry(stores.outboxes, project.id) ?? [];
  const failedCount = outboxItems.filter((item) => item.state === 'failed').length;

  if (failedCount > 0) {
    return (
      <>
        <PreviewText color="error">{formatCount(failedCount, 'message')} not sent</PreviewText>
        <Icon name="alert-circle" size={20} color="error" />
      </>
    );
  }
  if (draftText && project.status === 'active') {
    return (
      <PreviewText>
        <Text variant="secondary" weight="semibold" color="link">
          Draft:
        </Text>{' '}
        {draftText}
      </PreviewText>
    );
  }
  if (outboxItems.length > 0) {
    return (
      <>
        <PreviewText>{formatCount(outboxItems.length, 'message')} waiting to send</PreviewText>
        <Icon name="time-outline" size={18} />
      </>
    );
  }
  return (
    <PreviewText>{lastMessage ? describeMessage(lastMessage) : 'No messages yet'}</PreviewText>
  );
}
