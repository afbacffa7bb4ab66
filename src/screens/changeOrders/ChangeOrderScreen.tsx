import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { buildChangeOrdersQuery } from '@/api/queries';
import { ChangeOrderDetails } from '@/components/changeOrders/ChangeOrderDetails';
import { DecisionButtons } from '@/components/changeOrders/DecisionButtons';
import { type Decision, DecisionDialog } from '@/components/changeOrders/DecisionDialog';
import { WithdrawButton } from '@/components/changeOrders/WithdrawButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useLoadedMessage } from '@/hooks/useLoadedMessage';
import { usePermissions } from '@/hooks/usePermissions';
import { useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/routes';
import { canWithdrawOrder } from '@/store/permissions';

export function ChangeOrderScreen({ route }: ScreenProps<'ChangeOrder'>): ReactNode {
  const { projectId, changeOrderId } = route.params;
  const { userId, api } = useSession();
  const permissions = usePermissions();
  const [decision, setDecision] = useState<Decision | null>(null);
  const query = useQuery(buildChangeOrdersQuery(api, projectId));
  const listedCopy = query.data?.results.find(({ id }) => id === changeOrderId);
  const chatCopy = useLoadedMessage(
    (message) => message.changeOrder?.id === changeOrderId,
  )?.changeOrder;
  // A decision is final, so of two copies the decided one is the newer.
  const changeOrder = chatCopy?.decidedAt ? chatCopy : (listedCopy ?? chatCopy);

  if (!changeOrder) {
    return (
      <Screen>
        <ScreenHeader title="Change order" />
        <QueryFallback query={query} errorTitle="Can't load this change order" />
      </Screen>
    );
  }
  const canWithdraw = canWithdrawOrder(permissions, changeOrder, userId);
  return (
    <Screen>
      <ScreenHeader title={`Change order #${changeOrder.number}`} />
      <OfflineBanner />
      <ChangeOrderDetails changeOrder={changeOrder} />
      {changeOrder.state === 'pending' && (permissions.canDecideChangeOrders || canWithdraw) && (
        <ScreenFooter>
          {canWithdraw ? (
            <WithdrawButton changeOrder={changeOrder} />
          ) : (
            <DecisionButtons changeOrder={changeOrder} size="regular" onSelect={setDecision} />
          )}
        </ScreenFooter>
      )}
      {decision && <DecisionDialog {...decision} onClose={() => setDecision(null)} />}
    </Screen>
  );
}
