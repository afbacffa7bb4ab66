import type { ReactNode } from 'react';

import type { ChangeOrder } from '@/api/types';
import { Text } from '@/components/ui/Text';
import { formatSignedAmount } from '@/lib/money';

// A longer amount, ten million or more, would break across lines on a 320 point screen.
const FULL_SIZE_MAX_LENGTH = 14;
const SMALLER_VARIANTS = { display: 'title', title: 'heading' } as const;

interface AmountTextProps extends Pick<ChangeOrder, 'amount' | 'currency'> {
  variant: keyof typeof SMALLER_VARIANTS;
}

export function AmountText({ amount, currency, variant }: AmountTextProps): ReactNode {
  const text = formatSignedAmount(amount, currency);
  return (
    <Text
      variant={text.length > FULL_SIZE_MAX_LENGTH ? SMALLER_VARIANTS[variant] : variant}
      weight="bold"
      className="min-w-0 shrink grow"
    >
      {text}
    </Text>
  );
}
