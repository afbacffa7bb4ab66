import type { ReactNode } from 'react';

import type { Document } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useDownloadProgress } from '@/hooks/useDocumentFiles';
import { useSession } from '@/hooks/useSession';
import { useShareDocument } from '@/hooks/useShareDocument';
import { shortenFileName } from '@/lib/files';
import { getPageFiles } from '@/sync/files/filePaths';

import { OutdatedPlanBanner } from './OutdatedPlanBanner';
import { PageViewer } from './PageViewer';
import { ShareButton } from './ShareButton';

const PREVIEW_PENDING_STATE = {
  icon: 'hourglass',
  title: 'Preparing preview',
  message: 'It will appear here in a moment.',
} as const;
const NO_PREVIEW_STATE = {
  icon: 'eye-off',
  title: 'No preview',
  message: 'This file is locked, damaged or too large to show here.',
} as const;

function MissingPreview({ document }: { document: Document }): ReactNode {
  const sharing = useShareDocument();
  const fraction = useDownloadProgress(document);
  return (
    <EmptyState
      artwork="icon"
      {...(document.previewState === 'pending' ? PREVIEW_PENDING_STATE : NO_PREVIEW_STATE)}
    >
      <Button
        label="Download"
        icon="download-outline"
        isBusy={sharing.isPending}
        onPress={() => sharing.run(document)}
      />
      {fraction !== undefined && <ProgressBar fraction={fraction} label="Download progress" />}
    </EmptyState>
  );
}

interface FileViewerProps {
  document: Document;
  onOpenLatest: (latestDocument: Document) => void;
}

/** Shows a plan or file page by page. */
export function FileViewer({ document, onOpenLatest }: FileViewerProps): ReactNode {
  const pageFiles = getPageFiles(useSession().userId, document);
  const title = document.planName
    ? `${document.planName} · v${document.version}`
    : shortenFileName(document.fileName);
  return (
    <>
      <ScreenHeader dismissal="close" title={title} action={<ShareButton document={document} />} />
      <OutdatedPlanBanner document={document} onOpenLatest={onOpenLatest} />
      {pageFiles.length > 0 ? (
        <PageViewer
          key={document.id}
          pageFiles={pageFiles}
          totalPageCount={document.totalPageCount ?? pageFiles.length}
        />
      ) : (
        <MissingPreview document={document} />
      )}
    </>
  );
}
