import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { LIMITS } from '@/api/limits';
import type { ChangeOrder } from '@/api/types';
import { buildOptionalTextRule } from '@/api/validation';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { TextField } from '@/components/ui/TextField';
import { useDecideChangeOrder } from '@/hooks/useDecideChangeOrder';
import { useIsOffline } from '@/hooks/useSession';
import { formatMagnitude, formatSignedAmount, isCreditAmount } from '@/lib/money';

import { OfflineHint } from './OfflineHint';

const REASON_RULE = buildOptionalTextRule(LIMITS.RejectChangeOrderRequest.reason);

interface DialogProps {
  changeOrder: ChangeOrder;
  onClose: () => void;
}

function ApproveDialog({ changeOrder, onClose }: DialogProps): ReactNode {
  const { approveOrder } = useDecideChangeOrder(changeOrder);
  const { number, title, amount, currency } = changeOrder;
  const magnitude = formatMagnitude(amount, currency);
  const effect = isCreditAmount(amount) ? `takes ${magnitude} off` : `adds ${magnitude} to`;
  return (
    <ConfirmDialog
      title={`Approve CO #${number}?`}
      message={`“${title}” ${effect} the price of the job. Your approval is recorded with your name and can't be undone.`}
      confirmLabel={`Approve ${formatSignedAmount(amount, currency)}`}
      onConfirm={approveOrder}
      onClose={onClose}
    />
  );
}

function RejectDialog({ changeOrder, onClose }: DialogProps): ReactNode {
  const { rejectOrder } = useDecideChangeOrder(changeOrder);
  const [reason, setReason] = useState('');
  const reasonError = REASON_RULE.safeParse(reason).error?.issues[0]?.message;
  return (
    <ConfirmDialog
      title={`Reject CO #${changeOrder.number}?`}
      message="Everyone in the project sees your answer."
      confirmLabel="Reject change order"
      isDestructive
      isConfirmDisabled={!!reasonError}
      onConfirm={() => rejectOrder(reason)}
      onClose={onClose}
    >
      <TextField label="Reason (optional)" multiline error={reasonError} onChangeText={setReason} />
    </ConfirmDialog>
  );
}

/** A client's Approve and Reject buttons for a pending order. */
export function DecisionButtons({
  changeOrder,
  size,
}: {
  changeOrder: ChangeOrder;
  size: 'regular' | 'compact';
}): ReactNode {
  const isOffline = useIsOffline();
  const [dialog, setDialog] = useState<'approve' | 'reject' | null>(null);
  return (
    <View className="gap-1.5">
      <ButtonRow>
        <Button
          label="Reject"
          variant="secondary"
          size={size}
          isDisabled={isOffline}
          onPress={() => setDialog('reject')}
        />
        <Button
          label="Approve"
          size={size}
          isDisabled={isOffline}
          onPress={() => setDialog('approve')}
        />
      </ButtonRow>
      <OfflineHint action="answer" />
      {dialog === 'approve' && (
        <ApproveDialog changeOrder={changeOrder} onClose={() => setDialog(null)} />
      )}
      {dialog === 'reject' && (
        <RejectDialog changeOrder={changeOrder} onClose={() => setDialog(null)} />
      )}
    </View>
  );
}
