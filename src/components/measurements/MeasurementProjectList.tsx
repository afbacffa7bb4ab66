import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { flattenPages } from '@/api/queries';
import type { MeasurementProject } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { NoResults } from '@/components/ui/NoResults';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SectionedList } from '@/components/ui/SectionedList';
import { useAction } from '@/hooks/useAction';
import { formatDateInSentence } from '@/lib/dates';

import { MeasurementStatusPill } from './MeasurementStatusPill';

interface MeasurementProjectListProps {
  query: UseInfiniteQueryResult<InfiniteData<{ results: MeasurementProject[] }>>;
  searchQuery: string;
  selectedId: string | undefined;
  onSelect: (project: MeasurementProject) => void;
}

export function MeasurementProjectList({
  query,
  searchQuery,
  selectedId,
  onSelect,
}: MeasurementProjectListProps): ReactNode {
  const refresh = useAction(() => query.refetch());
  const projects = flattenPages(query.data);

  if (!projects) {
    return <QueryFallback query={query} errorTitle="Can't reach measurement account" />;
  }
  if (projects.length === 0 && searchQuery) {
    return <NoResults message={`No measurement project matches “${searchQuery}”.`} />;
  }
  if (projects.length === 0) {
    return (
      <EmptyState
        icon="resize"
        title="No measurement projects"
        message="Projects that you save to your measurement account show up here."
      >
        <Button
          label="Refresh"
          icon="refresh"
          variant="tonal"
          isBusy={refresh.isPending}
          onPress={refresh.run}
        />
      </EmptyState>
    );
  }
  return (
    <SectionedList
      items={projects}
      getKey={(project) => project.id}
      getSectionTitle={(project) => (project.isShared ? 'Already in this chat' : 'Recent')}
      paging={query}
      refreshing={refresh.isPending}
      onRefresh={refresh.run}
      renderItem={(project) => (
        <ListRow
          leading={
            <IconTile icon="resize" tone={project.isShared ? 'info' : 'neutral'} size={44} />
          }
          title={project.name}
          subtitle={`Modified ${formatDateInSentence(project.modifiedAt)}`}
          trailing={
            <>
              <MeasurementStatusPill {...project} />
              {project.id === selectedId ? (
                <Icon name="checkmark-circle" size={24} color="link" />
              ) : (
                <Icon name="ellipse-outline" size={24} />
              )}
            </>
          }
          isChecked={project.id === selectedId}
          onPress={() => onSelect(project)}
        />
      )}
    />
  );
}
