import type { Document } from '@/api/types';
import { findPlan, mergeLatestVersion } from '@/store/plans';

import { useLoadedMessage } from './useLoadedMessage';
import { usePlans } from './usePlans';

/** Updates `copy` from both the timeline and the plan list, since either can be stale offline. */
export function useCurrentDocument(copy: Document): Document {
  const chatCopy = useLoadedMessage((message) => message.document?.id === copy.id)?.document;
  const latestChatPlan = useLoadedMessage(
    ({ document }) => !!copy.planName && document?.planName === copy.planName,
  )?.document;
  const latestListedPlan = findPlan(usePlans(), copy.planName)?.document;

  const document = chatCopy ?? (latestListedPlan?.id === copy.id ? latestListedPlan : copy);
  return mergeLatestVersion(document, [latestChatPlan, latestListedPlan]);
}
