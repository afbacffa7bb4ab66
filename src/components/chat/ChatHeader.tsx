import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Member } from '@/api/types';
import { IconButton } from '@/components/ui/IconButton';
import { InitialsTile } from '@/components/ui/InitialsTile';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEntry } from '@/hooks/useEntry';
import { useMembers } from '@/hooks/useMembers';
import { useProject, useProjectId } from '@/hooks/useProject';
import { useSession } from '@/hooks/useSession';
import { formatCount, formatList, getFirstName, joinDetails } from '@/lib/text';

function describeMembers(members: Member[]): string {
  if (members.length === 0) return 'Project details';
  if (members.length === 1) return 'Only you';
  const clientCount = members.filter(({ role }) => role === 'client').length;
  return joinDetails(
    `${members.length - clientCount} team`,
    clientCount > 0 && formatCount(clientCount, 'client'),
  );
}

function ChatSubtitle(): ReactNode {
  const { data: members = [] } = useMembers();
  const typingUserIds = useEntry(useSession().stores.typingUserIds, useProjectId());
  const typingNames = members
    .filter(({ userId }) => typingUserIds?.includes(userId))
    .map(({ displayName }) => getFirstName(displayName));

  if (typingNames.length > 0) {
    return (
      <Text variant="caption" weight="semibold" color="link" numberOfLines={1}>
        {`${formatList(typingNames)} ${typingNames.length === 1 ? 'is' : 'are'} typing…`}
      </Text>
    );
  }
  return (
    <Text variant="caption" color="textSecondary" numberOfLines={1}>
      {describeMembers(members)}
    </Text>
  );
}

export function ChatHeader(): ReactNode {
  const navigation = useAppNavigation();
  const { top } = useSafeAreaInsets();
  const { id: projectId, name } = useProject();
  return (
    <View
      className="flex-row items-center border-b border-border bg-surface pb-2 pr-1.5"
      style={{ paddingTop: top + 8 }}
    >
      <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
      <Pressable
        role="button"
        aria-label={`${name}, project details`}
        onPress={() => navigation.navigate('ProjectDetails', { projectId })}
        className="min-h-touch flex-1 flex-row items-center gap-2.5 active:opacity-60"
      >
        <InitialsTile id={projectId} name={name} size={40} shape="square" />
        <View className="flex-1">
          <Text variant="heading" numberOfLines={1}>
            {name}
          </Text>
          <ChatSubtitle />
        </View>
      </Pressable>
      <IconButton
        icon="folder-open-outline"
        label="Documents"
        onPress={() => navigation.navigate('ProjectDetails', { projectId, tab: 'documents' })}
      />
    </View>
  );
}
