import type { ReactNode } from 'react';

import { Notice } from './Notice';

export function ErrorNotice({ message }: { message: string | null | undefined }): ReactNode {
  if (!message) return null;
  return (
    <Notice tone="error" icon="alert-circle">
      {message}
    </Notice>
  );
}
