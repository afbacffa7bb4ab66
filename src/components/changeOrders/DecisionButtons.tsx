import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ChangeOrder } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useIsOffline } from '@/hooks/useSession';

import type { Decision } from './DecisionDialog';
import { OfflineHint } from './OfflineHint';

interface DecisionButtonsProps {
  changeOrder: ChangeOrder;
  size: 'regular' | 'compact';
  /** The screen shows the `DecisionDialog`, since a list may recycle the row with these buttons. */
  onSelect: (decision: Decision) => void;
}

/** A client's Approve and Reject buttons for a pending order. */
export function DecisionButtons({ changeOrder, size, onSelect }: DecisionButtonsProps): ReactNode {
  const isOffline = useIsOffline();
  return (
    <View className="gap-1.5">
      <ButtonRow>
        <Button
          label="Reject"
          variant="secondary"
          size={size}
          isDisabled={isOffline}
          onPress={() => onSelect({ changeOrder, answer: 'reject' })}
        />
        <Button
          label="Approve"
          size={size}
          isDisabled={isOffline}
          onPress={() => onSelect({ changeOrder, answer: 'approve' })}
        />
      </ButtonRow>
      <OfflineHint action="answer" />
    </View>
  );
}
