import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Member, Message } from '@/api/types';
import { Avatar } from '@/components/people/Avatar';
import { ROLE_PILLS } from '@/components/people/roles';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useMembers } from '@/hooks/useMembers';
import { formatFullDateAndTime } from '@/lib/dates';

function RecipientGroup({ title, members }: { title: string; members: Member[] }): ReactNode {
  if (members.length === 0) return null;
  return (
    <RowGroup title={title}>
      {members.map(({ userId, displayName, avatarUrl, role }) => (
        <ListRow
          key={userId}
          leading={<Avatar id={userId} name={displayName} avatarUrl={avatarUrl} size={36} />}
          title={displayName}
          trailing={<Pill {...ROLE_PILLS[role]} />}
        />
      ))}
    </RowGroup>
  );
}

interface MessageInfoSheetProps {
  message: Message;
  onClose: () => void;
}

export function MessageInfoSheet({ message, onClose }: MessageInfoSheetProps): ReactNode {
  const recipients = useMembers().data?.filter(({ userId }) => userId !== message.senderId) ?? [];
  const hasRead = (member: Member): boolean => member.lastReadSequence >= message.sequence;
  return (
    <Sheet onClose={onClose}>
      <View className="gap-4 px-4 pb-1">
        <View>
          <Text role="heading" variant="title">
            Message info
          </Text>
          <Text variant="secondary" color="textSecondary">
            Sent {formatFullDateAndTime(message.sentAt)}
          </Text>
        </View>
        <RecipientGroup title="Read by" members={recipients.filter(hasRead)} />
        <RecipientGroup
          title="Not read yet"
          members={recipients.filter((member) => !hasRead(member))}
        />
      </View>
    </Sheet>
  );
}
