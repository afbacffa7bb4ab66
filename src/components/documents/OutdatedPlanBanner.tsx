import type { ReactNode } from 'react';

import type { Document } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { useLoadedMessage } from '@/hooks/useLoadedMessage';
import { usePlans } from '@/hooks/usePlans';
import { isOutdated } from '@/store/plans';

interface OutdatedPlanBannerProps {
  document: Document;
  onOpenLatest: (latestDocument: Document) => void;
}

/** Renders nothing unless `document` is an outdated plan. */
export function OutdatedPlanBanner({ document, onOpenLatest }: OutdatedPlanBannerProps): ReactNode {
  const holdsLatest = (post: { document: Document | null }): boolean =>
    post.document?.id === document.latestDocumentId;
  const latestMessage = useLoadedMessage(holdsLatest);
  const latestDocument = (usePlans()?.find(holdsLatest) ?? latestMessage)?.document;
  if (!isOutdated(document)) return null;
  const action = latestDocument
    ? { label: `Open v${latestDocument.version}`, onPress: () => onOpenLatest(latestDocument) }
    : undefined;
  return <Banner tone="warning" icon="warning" text="This version is outdated." action={action} />;
}
