import type { ReactNode } from 'react';

import { buildChangeOrdersQuery } from '@/api/queries';
import { Banner } from '@/components/ui/Banner';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePermissions } from '@/hooks/usePermissions';
import { useProject } from '@/hooks/useProject';
import { useSession } from '@/hooks/useSession';
import { formatCount } from '@/lib/text';

/** Reminds a client of pending change orders, however far up the chat they are. */
export function PendingDecisionBanner(): ReactNode {
  const navigation = useAppNavigation();
  const { api, queryClient } = useSession();
  const { id: projectId, pendingChangeOrderCount } = useProject();
  const { canDecideChangeOrders } = usePermissions();
  if (!canDecideChangeOrders || pendingChangeOrderCount === 0) return null;

  function openPendingOrders(): void {
    const list = queryClient.getQueryData(buildChangeOrdersQuery(api, projectId).queryKey);
    const changeOrderId = list?.results.find(({ state }) => state === 'pending')?.id;
    if (changeOrderId && pendingChangeOrderCount === 1) {
      navigation.navigate('ChangeOrder', { projectId, changeOrderId });
    } else {
      navigation.navigate('ProjectDetails', { projectId, tab: 'changeOrders' });
    }
  }

  return (
    <Banner
      tone="info"
      icon="receipt"
      text={`${formatCount(pendingChangeOrderCount, 'change order needs', 'change orders need')} your answer`}
      action={{ label: 'Review', onPress: openPendingOrders }}
    />
  );
}
