import type { ChangeOrder } from '@/api/types';
import type { PillProps } from '@/components/ui/Pill';

export const STATE_PILLS: Record<ChangeOrder['state'], PillProps> = {
  pending: { label: 'Pending', tone: 'warning' },
  approved: { label: 'Approved', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'error' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
};

/** "Approved by Dana Smith", with the name as it was recorded. */
export function describeDecision({ state, decidedByName }: ChangeOrder): string {
  return `${STATE_PILLS[state].label} by ${decidedByName}`;
}
