import { type ReactNode, useState } from 'react';

import type { ChangeOrder } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useDecideChangeOrder } from '@/hooks/useDecideChangeOrder';
import { useIsOffline } from '@/hooks/useSession';

import { OfflineHint } from './OfflineHint';

export function WithdrawButton({ changeOrder }: { changeOrder: ChangeOrder }): ReactNode {
  const isOffline = useIsOffline();
  const { withdrawOrder } = useDecideChangeOrder(changeOrder);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Withdraw"
        icon="arrow-undo-outline"
        variant="secondary"
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <OfflineHint action="withdraw it" />
      {isConfirming && (
        <ConfirmDialog
          title={`Withdraw CO #${changeOrder.number}?`}
          message="The client can no longer answer it. It stays on record as withdrawn."
          confirmLabel="Withdraw change order"
          isDestructive
          onConfirm={withdrawOrder}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
