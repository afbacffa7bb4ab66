import { type ReactNode, useEffect, useState } from 'react';

import type { Document } from '@/api/types';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useDocumentList } from '@/hooks/useDocumentList';
import { useEntry } from '@/hooks/useEntry';
import { usePeople } from '@/hooks/usePeople';
import { useSession } from '@/hooks/useSession';
import { formatDayAndTime } from '@/lib/dates';
import { getPageFiles, getThumbnailFile } from '@/sync/files/filePaths';

import { type GalleryImage, ImageGallery } from './ImageGallery';
import { ShareButton } from './ShareButton';

interface Photo extends GalleryImage {
  document: Document;
  caption: string;
}

/** Each viewable photo of `posts` once, oldest first. A later post's caption wins. */
function collectPhotos(
  userId: string,
  posts: { document: Document | null; body: string }[],
): Photo[] {
  const photos = new Map<string, Photo>();
  for (const { document, body } of posts) {
    const file = document?.kind === 'photo' && getPageFiles(userId, document)[0];
    if (!file) continue;
    const thumbnailFile = getThumbnailFile(userId, document);
    photos.set(document.id, {
      document,
      file,
      thumbnailFile,
      caption: body,
      label: body || 'Photo',
    });
  }
  return Array.from(photos.values()).sort(
    (a, b) => Date.parse(a.document.createdAt) - Date.parse(b.document.createdAt),
  );
}

/** Shows `document` among the project's other photos. */
export function PhotoViewer({ document: initialDocument }: { document: Document }): ReactNode {
  const { projectId } = initialDocument;
  const { userId, stores } = useSession();
  const getPerson = usePeople(projectId);
  const [document, setDocument] = useState(initialDocument);

  const messages = useEntry(stores.timelines, projectId)?.messages ?? [];
  const { items = [], query } = useDocumentList({ type: 'photo' });
  const photos = collectPhotos(userId, [{ document, body: '' }, ...items, ...messages]);
  const index = photos.findIndex((photo) => photo.document.id === document.id);

  // The list is newest first, so its next page is needed once the viewer reaches its last photo.
  const hasListedOlderPhoto = items.slice(0, -1).some((item) => item.document?.id === document.id);
  const needsNextPage =
    !hasListedOlderPhoto && query.hasNextPage && !query.isFetching && !query.isError;
  const { fetchNextPage } = query;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  return (
    <>
      <ScreenHeader
        dismissal="close"
        title={getPerson(document.uploaderId).name}
        subtitle={formatDayAndTime(document.createdAt)}
        action={<ShareButton document={document} />}
      />
      <ImageGallery
        images={photos}
        index={index}
        onIndexChange={(nextIndex) => setDocument(photos[nextIndex]?.document ?? document)}
      />
      <ScreenFooter>
        <Text numberOfLines={2} className="min-h-touch text-center">
          {photos[index]?.caption}
        </Text>
      </ScreenFooter>
    </>
  );
}
