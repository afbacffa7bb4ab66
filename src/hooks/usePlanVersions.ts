import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { hasStatus } from '@/api/errors';
import { buildPlanVersionsQuery } from '@/api/queries';
import type { Document } from '@/api/types';
import { collectPlanVersions, findPlan, type PlanVersion } from '@/store/plans';

import { useEntry } from './useEntry';
import { usePlans } from './usePlans';
import { useSession } from './useSession';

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

  const posts = query.data ?? [{ document, body: '' }, latestPlan, ...messages];
  return { versions: collectPlanVersions(posts, planName), query };
}
