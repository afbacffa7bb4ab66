import { useQuery } from '@tanstack/react-query';

import { buildPlansQuery } from '@/api/queries';
import type { Document, DocumentListItem } from '@/api/types';
import { isSamePlanName } from '@/lib/text';

import { useLoadedMessage } from './useLoadedMessage';
import { useProjectId } from './useProject';
import { useSession } from './useSession';

/** The latest version of each plan in the screen's project; undefined until the list is loaded. */
export function usePlans(): DocumentListItem[] | undefined {
  const { api } = useSession();
  // Sync keeps the list current, and every document row would otherwise refetch it on mount.
  return useQuery({ ...buildPlansQuery(api, useProjectId()), refetchOnMount: false }).data;
}

export function findPlan(
  plans: DocumentListItem[] | undefined,
  planName: string | null,
): DocumentListItem | undefined {
  if (!planName) return undefined;
  return plans?.find(({ document }) => isSamePlanName(document?.planName ?? '', planName));
}

export function isOutdated({ version, latestVersion }: Document): boolean {
  return (version ?? 0) < (latestVersion ?? 0);
}

/**
 * Updates a copy of a document from the chat and the plan list. Either may be the only one that
 * heard of a newer version before the signal dropped, so the higher `latestVersion` wins.
 */
export function useCurrentDocument(copy: Document): Document {
  const chatCopy = useLoadedMessage((message) => message.document?.id === copy.id)?.document;
  const latestChatPlan = useLoadedMessage(
    ({ document }) => !!copy.planName && document?.planName === copy.planName,
  )?.document;
  const latestListedPlan = findPlan(usePlans(), copy.planName)?.document;

  const document = chatCopy ?? (latestListedPlan?.id === copy.id ? latestListedPlan : copy);
  const { latestVersion, latestDocumentId } = [latestChatPlan, latestListedPlan].reduce<Document>(
    (highest, source) =>
      source && (source.latestVersion ?? 0) > (highest.latestVersion ?? 0) ? source : highest,
    document,
  );
  return { ...document, latestVersion, latestDocumentId };
}
