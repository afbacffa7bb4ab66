import type { ReactNode } from 'react';

import type { Document } from '@/api/types';
import { Pill } from '@/components/ui/Pill';
import { isOutdated } from '@/store/plans';

export function VersionPill({ document }: { document: Document }): ReactNode {
  return isOutdated(document) ? (
    <Pill label={`v${document.version} · Outdated`} tone="warning" />
  ) : (
    <Pill label={`v${document.version} · Latest`} tone="info" />
  );
}
