import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Notice } from './Notice';

export function ErrorNotice({ message }: { message: string | null | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Notice tone="error" icon="alert-circle">
      {message}
    </Notice>
  );
}
