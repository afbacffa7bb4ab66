import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { FilterChips } from '@/components/ui/FilterChips';
import { useAction } from '@/hooks/useAction';
import { useSession } from '@/hooks/useSession';
import type { ProjectActivity } from '@/store/projectActivity';

import { ProjectCard } from './ProjectCard';

// Lets the last card scroll clear of the floating button.
const LIST_BOTTOM_PADDING = 84;

const FILTERS = {
  active: {
    value: 'active',
    label: 'Active',
    isIncluded: ({ project }: ProjectActivity) => project.status === 'active',
    emptyState: {
      icon: 'hammer',
      title: 'No active projects',
      message: 'Tap + to start your next job. Finished ones are under Archived.',
    },
  },
  unread: {
    value: 'unread',
    label: 'Unread',
    isIncluded: ({ unreadCount }: ProjectActivity) => unreadCount > 0,
    emptyState: {
      icon: 'checkmark-done',
      tone: 'success',
      title: "You're all caught up",
      message: 'Projects with new messages show up here.',
    },
  },
  archived: {
    value: 'archived',
    label: 'Archived',
    isIncluded: ({ project }: ProjectActivity) => project.status === 'archived',
    emptyState: {
      icon: 'archive',
      title: 'Nothing archived',
      message: 'When a job is done, its owner can archive it. Everything stays readable.',
    },
  },
} as const;

export function ProjectList({ activities }: { activities: ProjectActivity[] }): ReactNode {
  const { sync } = useSession();
  const [filterName, setFilterName] = useState<keyof typeof FILTERS>('active');
  const refresh = useAction(sync.fullSync.runSync);
  const filter = FILTERS[filterName];
  const filteredActivities = activities.filter(filter.isIncluded);

  return (
    <>
      <View className="px-4 py-2.5">
        <FilterChips options={Object.values(FILTERS)} value={filterName} onChange={setFilterName} />
      </View>
      {filteredActivities.length === 0 ? (
        <EmptyState artwork="icon" {...filter.emptyState} />
      ) : (
        <FlashList
          key={filterName}
          role="list"
          aria-label="Projects"
          data={filteredActivities}
          keyExtractor={({ project }) => project.id}
          renderItem={({ item }) => <ProjectCard {...item} />}
          // A project that moves to the top must come into view.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: LIST_BOTTOM_PADDING }}
          keyboardShouldPersistTaps="handled"
          refreshing={refresh.isPending}
          onRefresh={refresh.run}
        />
      )}
    </>
  );
}
