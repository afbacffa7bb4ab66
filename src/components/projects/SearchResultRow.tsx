import type { ReactNode } from 'react';

import type { Message, Project } from '@/api/types';
import { useMessagePreview } from '@/components/messages/useMessagePreview';
import { HighlightedText } from '@/components/ui/HighlightedText';
import { InitialsTile } from '@/components/ui/InitialsTile';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatListTime } from '@/lib/dates';

export interface SearchResult {
  project: Project;
  /** Absent when the project itself matches. */
  message?: Message;
}

export function SearchResultRow({
  project,
  message,
  query,
}: SearchResult & { query: string }): ReactNode {
  const navigation = useAppNavigation();
  const describeMessage = useMessagePreview(project.id);
  const subtitle = message ? describeMessage(message, query) : project.siteAddress;
  return (
    <ListRow
      leading={<InitialsTile id={project.id} name={project.name} size={40} shape="square" />}
      title={
        message ? (
          project.name
        ) : (
          <HighlightedText text={project.name} query={query} variant="heading" />
        )
      }
      subtitle={subtitle && <HighlightedText text={subtitle} query={query} variant="secondary" />}
      trailing={
        message ? (
          <Text variant="caption" color="textSecondary" className="self-start pt-1">
            {formatListTime(message.sentAt)}
          </Text>
        ) : (
          project.status === 'archived' && <Pill label="Archived" tone="neutral" />
        )
      }
      onPress={() =>
        navigation.navigate('Chat', { projectId: project.id, anchorSequence: message?.sequence })
      }
    />
  );
}
