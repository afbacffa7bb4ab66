import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';

import type { Project } from '@/api/types';
import { Icon } from '@/components/ui/Icon';
import { InitialsTile } from '@/components/ui/InitialsTile';
import { Pill } from '@/components/ui/Pill';
import { Sheet } from '@/components/ui/Sheet';
import { Text, type TextProps } from '@/components/ui/Text';
import { useProject } from '@/hooks/useProject';

function SummaryContent({
  project,
  ...textProps
}: { project: Project } & Pick<TextProps, 'numberOfLines' | 'selectable'>): ReactNode {
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <InitialsTile id={project.id} name={project.name} size={54} shape="square" />
        <View className="flex-1 items-start gap-0.5">
          <Text variant="title" className="self-stretch" {...textProps}>
            {project.name}
          </Text>
          {project.siteAddress !== '' && (
            <View className="flex-row items-center gap-1 self-stretch">
              <Icon name="location-outline" size={15} />
              <Text variant="secondary" color="textSecondary" className="flex-1" {...textProps}>
                {project.siteAddress}
              </Text>
            </View>
          )}
          {project.status === 'archived' && (
            <Pill label="Archived · read-only" tone="neutral" icon="archive" />
          )}
        </View>
      </View>
      {project.description !== '' && (
        <Text variant="secondary" color="textSecondary" {...textProps}>
          {project.description}
        </Text>
      )}
    </View>
  );
}

/** The project's name, address and description, shortened. A tap shows them in full. */
export function ProjectSummary(): ReactNode {
  const project = useProject();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Pressable role="button" onPress={() => setIsExpanded(true)} className="active:opacity-60">
        <SummaryContent project={project} numberOfLines={1} />
      </Pressable>
      {isExpanded && (
        <Sheet onClose={() => setIsExpanded(false)}>
          <View className="px-4 py-2">
            <SummaryContent project={project} selectable />
          </View>
        </Sheet>
      )}
    </>
  );
}
