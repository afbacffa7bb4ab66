import type { ReactNode } from 'react';

import { useServices } from '@/hooks/useServices';
import { formatFileSize } from '@/lib/files';
import type { OutboxAttachment, Post } from '@/store/outboxItem';

import { FileCard } from './FileCard';
import { PhotoBubble } from './PhotoBubble';
import { PlanCard } from './PlanCard';
import { PlanImage } from './PlanImage';

interface UploadBubbleProps {
  post: Extract<Post, { type: 'upload' }>;
  attachment: OutboxAttachment;
}

/** The photo bubble, file card or plan card of a queued upload, drawn from its local copy. */
export function UploadBubble({ post, attachment }: UploadBubbleProps): ReactNode {
  const { fileStore } = useServices();
  const { path, fileName, sizeBytes, dimensions } = attachment;
  const imageUri = dimensions && fileStore.getUri(path);

  switch (post.kind) {
    case 'photo':
      return (
        <PhotoBubble
          imageUri={imageUri}
          aspectRatio={dimensions ? dimensions.width / dimensions.height : 1}
          caption={post.body}
          uploadPath={path}
        />
      );
    case 'file':
      return (
        <FileCard
          fileName={fileName}
          details={formatFileSize(sizeBytes)}
          imageUri={imageUri}
          caption={post.body}
          uploadPath={path}
        />
      );
    case 'plan':
      return (
        <PlanCard
          planName={post.planName ?? fileName}
          note={post.body}
          image={<PlanImage imageUri={imageUri} placeholder={fileName} />}
          uploadPath={path}
        />
      );
  }
}
