import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { buildChangeOrdersQuery } from '@/api/queries';
import { Notice } from '@/components/ui/Notice';
import { useSession } from '@/hooks/useSession';
import { joinCounts } from '@/lib/text';

interface AffectedChangeOrdersProps {
  projectId: string;
  outcome: string;
}

/** Such as "1 pending change order will be deleted." Renders nothing when no order is affected. */
export function AffectedChangeOrders({ projectId, outcome }: AffectedChangeOrdersProps): ReactNode {
  const changeOrders =
    useQuery(buildChangeOrdersQuery(useSession().api, projectId)).data?.results ?? [];
  const counts = joinCounts({
    'pending change order': changeOrders.filter(({ state }) => state === 'pending').length,
    'approved change order': changeOrders.filter(({ state }) => state === 'approved').length,
  });
  if (counts === '') return null;
  return <Notice tone="warning" icon="receipt">{`${counts} ${outcome}.`}</Notice>;
}
