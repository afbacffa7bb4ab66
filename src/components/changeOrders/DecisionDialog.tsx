import { type ReactNode, useState } from 'react';

import { LIMITS } from '@/api/limits';
import type { ChangeOrder } from '@/api/types';
import { buildOptionalTextRule } from '@/api/validation';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { TextField } from '@/components/ui/TextField';
import { useDecideChangeOrder } from '@/hooks/useDecideChangeOrder';
import { formatMagnitude, formatSignedAmount, isCreditAmount } from '@/lib/money';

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
      hasTypedText={reason !== ''}
      onConfirm={() => rejectOrder(reason)}
      onClose={onClose}
    >
      <TextField label="Reason (optional)" multiline error={reasonError} onChangeText={setReason} />
    </ConfirmDialog>
  );
}

export interface Decision {
  changeOrder: ChangeOrder;
  answer: 'approve' | 'reject';
}

export function DecisionDialog({ answer, ...props }: Decision & DialogProps): ReactNode {
  return answer === 'approve' ? <ApproveDialog {...props} /> : <RejectDialog {...props} />;
}
