import type { ReactNode } from 'react';

import type { Document, DocumentListItem } from '@/api/types';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentDocument } from '@/hooks/useCurrentDocument';
import { useOpenDocument } from '@/hooks/useOpenDocument';
import { usePeople } from '@/hooks/usePeople';
import { formatListTime } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { isOutdated } from '@/store/plans';

import { DocumentThumbnail } from './DocumentThumbnail';
import { DownloadStatus } from './DownloadStatus';
import { describeDocumentSize } from './fileTypes';
import { getItemTitle } from './getItemTitle';

interface DocumentRowProps {
  item: DocumentListItem;
  listedDocument: Document;
  control: ReactNode;
}

export function DocumentRow({ item, listedDocument, control }: DocumentRowProps): ReactNode {
  const navigation = useAppNavigation();
  const document = useCurrentDocument(listedDocument);
  const { projectId, kind, version } = document;
  const getPerson = usePeople(projectId, { isCacheOnly: true });
  const openDocument = useOpenDocument();
  const versionPill = isOutdated(document) ? (
    <Pill label="Outdated" tone="warning" />
  ) : (
    <Pill label={`v${version}`} tone="info" />
  );
  return (
    <ListRow
      leading={<DocumentThumbnail document={document} />}
      title={getItemTitle(item)}
      titleAccessory={
        <>
          {kind === 'plan' && versionPill}
          <DownloadStatus document={document} />
        </>
      }
      subtitle={joinDetails(
        getPerson(item.senderId).shortName,
        formatListTime(item.sentAt),
        describeDocumentSize(document),
      )}
      control={control}
      onPress={() =>
        kind === 'plan'
          ? navigation.navigate('PlanHistory', { projectId, document })
          : openDocument(document)
      }
    />
  );
}
