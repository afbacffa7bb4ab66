import type { ReactNode } from 'react';

import type { DocumentListItem } from '@/api/types';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePermissions } from '@/hooks/usePermissions';
import { usePostToChat } from '@/hooks/usePostToChat';
import { useProjectId } from '@/hooks/useProject';
import { canRepostItem } from '@/store/permissions';

import { getItemTitle } from './getItemTitle';

interface DocumentMenuProps {
  item: DocumentListItem;
  onClose: () => void;
}

export function DocumentMenu({ item, onClose }: DocumentMenuProps): ReactNode {
  const navigation = useAppNavigation();
  const projectId = useProjectId();
  const canRepost = canRepostItem(usePermissions(), item);
  const postToChat = usePostToChat();
  const { document, measurementLink, messageSequence } = item;

  const reposting = useAction(async () => {
    if (document) await postToChat({ type: 'repost', document });
    if (measurementLink) {
      const { externalProjectId: id, name, modifiedAt } = measurementLink;
      await postToChat({
        type: 'measurement',
        body: '',
        measurementProject: { id, name, modifiedAt },
      });
    }
  });

  return (
    <ActionSheet
      title={getItemTitle(item)}
      actions={[
        {
          icon: 'chatbubble-outline',
          label: 'Show in chat',
          onPress: () => navigation.popTo('Chat', { projectId, anchorSequence: messageSequence }),
        },
        canRepost && { icon: 'repeat', label: 'Post again', onPress: reposting.run },
      ]}
      onClose={onClose}
    />
  );
}
