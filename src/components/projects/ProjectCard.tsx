import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { InitialsTile } from '@/components/ui/InitialsTile';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { UnreadBadge } from '@/components/ui/UnreadBadge';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatListTime } from '@/lib/dates';
import { formatCount } from '@/lib/text';
import type { ProjectActivity } from '@/store/projectActivity';

import { ProjectPreview } from './ProjectPreview';

export const ProjectCard = memo(function ProjectCard({
  project,
  lastMessage,
  unreadCount,
}: ProjectActivity): ReactNode {
  const navigation = useAppNavigation();
  const isEmphasized = unreadCount > 0 && !project.muted;
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Chat', { projectId: project.id })}
      className="mx-4 mb-2 flex-row gap-3 rounded-card border border-border bg-surface p-3.5 active:bg-surfaceMuted"
    >
      <InitialsTile id={project.id} name={project.name} size={48} shape="square" />
      <View className="flex-1 justify-center gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="heading" numberOfLines={1} className="flex-1">
            {project.name}
          </Text>
          <Text
            variant="caption"
            weight={isEmphasized ? 'semibold' : 'medium'}
            color={isEmphasized ? 'link' : 'textSecondary'}
          >
            {formatListTime(lastMessage?.sentAt ?? project.lastActivityAt)}
          </Text>
        </View>
        <View className="min-h-[22px] flex-row items-center gap-2">
          <ProjectPreview project={project} lastMessage={lastMessage} />
          {project.muted && <Icon name="notifications-off" size={17} label="Muted" />}
          <UnreadBadge count={unreadCount} isMuted={project.muted} />
        </View>
        {project.pendingChangeOrderCount > 0 && (
          <View className="mt-1 items-start">
            <Pill
              tone="warning"
              label={`${formatCount(project.pendingChangeOrderCount, 'change order')} pending`}
            />
          </View>
        )}
      </View>
    </Pressable>
  );
});
