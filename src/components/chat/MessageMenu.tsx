import { type ReactNode, useState } from 'react';

import { readData } from '@/api/client';
import type { Message } from '@/api/types';
import { summarizeMessage } from '@/components/messages/messageText';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useCopyText } from '@/hooks/useCopyText';
import { usePermissions } from '@/hooks/usePermissions';
import { useSession } from '@/hooks/useSession';
import { canDeleteMessage } from '@/store/permissions';

import { useChatActions } from './chatActions';
import { MessageInfoSheet } from './MessageInfoSheet';

interface MessageMenuProps {
  message: Message;
  onClose: () => void;
}

/** The long-press menu of a sent message, and the steps that it leads to. */
export function MessageMenu({ message, onClose }: MessageMenuProps): ReactNode {
  const { userId, api, sync } = useSession();
  const permissions = usePermissions();
  const { startReply } = useChatActions();
  const copyText = useCopyText();
  const [step, setStep] = useState<'menu' | 'info' | 'delete'>('menu');

  async function deleteMessage(): Promise<void> {
    const request = api.DELETE('/api/v1/messages/{messageId}', {
      params: { path: { messageId: message.id } },
    });
    sync.timelines.receiveMessage(await readData(request));
  }

  switch (step) {
    case 'menu':
      return (
        <ActionSheet
          title={summarizeMessage(message)}
          actions={[
            permissions.canPost && {
              icon: 'arrow-undo-outline',
              label: 'Reply',
              onPress: () => startReply(message.id),
            },
            message.body !== '' && {
              icon: 'copy-outline',
              label: 'Copy',
              onPress: () => copyText(message.body),
            },
            {
              icon: 'information-circle-outline',
              label: 'Info',
              hasNextStep: true,
              onPress: () => setStep('info'),
            },
            canDeleteMessage(permissions, message, userId) && {
              icon: 'trash-outline',
              label: 'Delete',
              isDestructive: true,
              hasNextStep: true,
              onPress: () => setStep('delete'),
            },
          ]}
          onClose={onClose}
        />
      );
    case 'info':
      return <MessageInfoSheet message={message} onClose={onClose} />;
    case 'delete':
      return (
        <ConfirmDialog
          title="Delete this message?"
          message={
            message.document
              ? 'It is deleted for everyone. So is its file, unless that was also posted elsewhere.'
              : 'It is deleted for everyone in the project.'
          }
          confirmLabel="Delete for everyone"
          isDestructive
          onConfirm={deleteMessage}
          onClose={onClose}
        />
      );
  }
}
