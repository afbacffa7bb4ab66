import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { useCachedFile } from '@/hooks/useCachedFile';
import { useSession } from '@/hooks/useSession';
import { runConcurrently } from '@/lib/async';
import { joinDetails } from '@/lib/text';
import type { RemoteFile } from '@/sync/files/filePaths';

import { ImageGallery } from './ImageGallery';
import { ThumbnailButton, type ThumbnailButtonProps } from './ThumbnailButton';

const THUMBNAIL_COUNT = 5;

function PageThumbnail({
  file,
  ...props
}: { file: RemoteFile } & Omit<ThumbnailButtonProps, 'uri'>): ReactNode {
  return <ThumbnailButton uri={useCachedFile(file).uri} {...props} />;
}

interface PageViewerProps {
  pageFiles: RemoteFile[];
  /** Exceeds the length of `pageFiles` when only the first pages of a PDF were rendered. */
  totalPageCount: number;
}

/** The pages of one document. It is mounted anew for each document. */
export function PageViewer({
  pageFiles: initialPageFiles,
  totalPageCount,
}: PageViewerProps): ReactNode {
  const { sync, handleBackgroundError } = useSession();
  const [pages] = useState(() =>
    initialPageFiles.map((file, index) => ({ file, index, label: `Page ${index + 1}` })),
  );
  const [pageIndex, setPageIndex] = useState(0);

  // A document that was opened once stays available offline, every page of it.
  useEffect(() => {
    runConcurrently(pages, 1, ({ file }) => sync.fileCache.fetchFile(file)).catch(
      handleBackgroundError,
    );
  }, [pages, sync, handleBackgroundError]);

  const stripEnd = Math.min(
    pages.length,
    Math.max(THUMBNAIL_COUNT, pageIndex + Math.ceil(THUMBNAIL_COUNT / 2)),
  );
  const stripPages = pages.slice(0, stripEnd).slice(-THUMBNAIL_COUNT);
  const isAtPreviewLimit = pageIndex === pages.length - 1 && totalPageCount > pages.length;
  return (
    <>
      <ImageGallery images={pages} index={pageIndex} onIndexChange={setPageIndex} />
      <ScreenFooter>
        {pages.length > 1 && (
          <View className="items-center gap-3">
            <Pill
              tone="neutral"
              label={joinDetails(
                `Page ${pageIndex + 1} of ${totalPageCount}`,
                isAtPreviewLimit && 'Share to see the rest',
              )}
            />
            <View role="tablist" className="flex-row gap-2">
              {stripPages.map(({ file, index, label }) => (
                <PageThumbnail
                  key={index}
                  file={file}
                  label={label}
                  isSelected={index === pageIndex}
                  onPress={() => setPageIndex(index)}
                />
              ))}
            </View>
          </View>
        )}
      </ScreenFooter>
    </>
  );
}
