import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ProjectList } from '@/components/projects/ProjectList';
import { SearchResults } from '@/components/projects/SearchResults';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingAddButton } from '@/components/ui/FloatingAddButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { TabHeader } from '@/components/ui/TabHeader';
import { TextButton } from '@/components/ui/TextButton';
import { useActivities } from '@/hooks/useActivities';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSession } from '@/hooks/useSession';

export function ProjectsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { stores, sync } = useSession();
  const activities = useActivities();
  const listState = useStore(stores.syncStatus, (status) => status.projectListState);
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();

  const openCreateProject = (): void => navigation.navigate('CreateProject');
  const openJoinProject = (): void => navigation.navigate('JoinProject');

  if (activities.length === 0) {
    return (
      <Screen>
        <TabHeader title="Projects" />
        {listState === 'loaded' ? (
          <EmptyState
            icon="chatbubbles"
            title="No projects yet"
            message="Start one for your next job, then invite your crew and your client."
          >
            <Button label="Create project" icon="add" onPress={openCreateProject} />
            <Button label="Have an invite code?" variant="secondary" onPress={openJoinProject} />
          </EmptyState>
        ) : (
          <QueryFallback
            errorTitle="Can't load your projects"
            query={{ isError: listState === 'failed', refetch: sync.fullSync.runSync }}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen>
      <TabHeader title="Projects" action={<TextButton label="Join" onPress={openJoinProject} />} />
      <OfflineBanner />
      <View className="px-4 pt-2">
        <SearchField
          placeholder="Search projects and messages"
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      {query ? (
        <SearchResults projects={activities.map(({ project }) => project)} query={query} />
      ) : (
        <>
          <ProjectList activities={activities} />
          <FloatingAddButton label="Create project" onPress={openCreateProject} />
        </>
      )}
    </Screen>
  );
}
