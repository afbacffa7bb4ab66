import type { ReactNode } from 'react';

import { DocumentThumbnail } from '@/components/documents/DocumentThumbnail';
import { PlanVersionCard } from '@/components/documents/PlanVersionCard';
import { ShareButton } from '@/components/documents/ShareButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Pill } from '@/components/ui/Pill';
import { RetryRow } from '@/components/ui/RetryRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useOpenDocument } from '@/hooks/useOpenDocument';
import { usePermissions } from '@/hooks/usePermissions';
import { usePlanVersions } from '@/hooks/usePlanVersions';
import { formatDate } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import type { ScreenProps } from '@/navigation/routes';

export function PlanHistoryScreen({ navigation, route }: ScreenProps<'PlanHistory'>): ReactNode {
  const { projectId, document: openedDocument } = route.params;
  const planName = openedDocument.planName ?? undefined;
  const { canPostAsTeam } = usePermissions();
  const openDocument = useOpenDocument();
  const { versions, query } = usePlanVersions(openedDocument);
  const [newestVersion, ...earlierVersions] = versions;

  if (!newestVersion) {
    return (
      <Screen>
        <ScreenHeader title={planName} />
        <EmptyState
          icon="trash"
          tone="neutral"
          title="This plan was deleted"
          message="The project's other plans are under Documents."
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={planName} action={<ShareButton document={newestVersion.document} />} />
      <OfflineBanner />
      <ScrollContent>
        <PlanVersionCard {...newestVersion} />
        {earlierVersions.length > 0 && (
          <RowGroup title="Earlier versions">
            {earlierVersions.map(({ document, note }) => (
              <ListRow
                key={document.id}
                leading={<DocumentThumbnail document={document} />}
                title={`Version ${document.version}`}
                subtitle={joinDetails(formatDate(document.createdAt), note)}
                trailing={<Pill label="Outdated" tone="neutral" />}
                onPress={() => openDocument(document)}
              />
            ))}
          </RowGroup>
        )}
        {query.isError && (
          <RetryRow message="This history may be incomplete." onRetry={query.refetch} />
        )}
      </ScrollContent>
      {canPostAsTeam && (
        <ScreenFooter>
          <Button
            label="Post new version"
            icon="cloud-upload-outline"
            onPress={() => navigation.navigate('PlanForm', { projectId, planName })}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
