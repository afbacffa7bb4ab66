import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { hasStatus } from '@/api/errors';
import { buildPlanVersionsQuery } from '@/api/queries';
import type { Document } from '@/api/types';

import { useEntry } from './useEntry';
import { findPlan, usePlans } from './usePlans';
import { useSession } from './useSession';

export interface PlanVersion {
  document: Document;
  note: string;
}

/** The versions of a plan, newest first. Until the server answers, those that the device knows. */
export function usePlanVersions(document: Document): {
  versions: PlanVersion[];
  query: UseQueryResult;
} {
  const { projectId, planName } = document;
  const { api, stores } = useSession();
  const latestPlan = findPlan(usePlans(), planName);
  const query = useQuery(
    buildPlanVersionsQuery(api, projectId, (latestPlan?.document ?? document).id),
  );
  const messages = useEntry(stores.timelines, projectId)?.messages ?? [];

  if (hasStatus(query.error, 404)) return { versions: [], query };

  const versions = new Map<string, PlanVersion>();
  for (const post of query.data ?? [{ document, body: '' }, latestPlan, ...messages]) {
    if (post?.document?.planName !== planName) continue;
    const note = versions.get(post.document.id)?.note || post.body;
    versions.set(post.document.id, { document: post.document, note });
  }
  const sortedVersions = Array.from(versions.values()).sort(
    (a, b) => (b.document.version ?? 0) - (a.document.version ?? 0),
  );
  return { versions: sortedVersions, query };
}
