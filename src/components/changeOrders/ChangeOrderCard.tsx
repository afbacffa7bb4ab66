import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ChangeOrder } from '@/api/types';
import { useChatActions } from '@/components/chat/chatActions';
import { DocumentThumbnail } from '@/components/documents/DocumentThumbnail';
import { UploadProgress } from '@/components/documents/UploadProgress';
import { Bubble, useCardWidth } from '@/components/messages/Bubble';
import { BubbleButton } from '@/components/messages/BubbleButton';
import { MessageMeta } from '@/components/messages/MessageMeta';
import { SenderName } from '@/components/messages/SenderName';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePermissions } from '@/hooks/usePermissions';
import { formatDayAndTime } from '@/lib/dates';
import { joinDetails } from '@/lib/text';

import { AmountText } from './AmountText';
import { describeDecision, STATE_PILLS } from './changeOrderStates';
import { DecisionButtons } from './DecisionButtons';

interface ChangeOrderCardProps {
  terms: Pick<ChangeOrder, 'title' | 'description' | 'amount' | 'currency'>;
  /** Absent until the server has given the order its number. */
  changeOrder?: ChangeOrder;
  uploadPath?: string;
}

export function ChangeOrderCard({
  terms,
  changeOrder,
  uploadPath,
}: ChangeOrderCardProps): ReactNode {
  const navigation = useAppNavigation();
  const { confirmDecision } = useChatActions();
  const { canDecideChangeOrders } = usePermissions();
  function openDetails({ id, projectId }: ChangeOrder): void {
    navigation.navigate('ChangeOrder', { projectId, changeOrderId: id });
  }

  return (
    <Bubble width={useCardWidth()}>
      <SenderName className="-mb-2 px-3 pt-2" />
      <BubbleButton
        onPress={changeOrder && (() => openDetails(changeOrder))}
        className="gap-1 px-3 py-2.5"
      >
        <View className="min-h-6 flex-row items-center gap-1.5">
          <Icon name="receipt-outline" size={16} />
          <Text variant="label" color="textSecondary" className="flex-1">
            {changeOrder ? `CO #${changeOrder.number}` : 'Change order'}
          </Text>
          {changeOrder && <Pill {...STATE_PILLS[changeOrder.state]} />}
        </View>
        <View className="flex-row items-start gap-2">
          <View className="flex-1 gap-0.5">
            <Text variant="heading">{terms.title}</Text>
            {terms.description !== '' && (
              <Text variant="secondary" color="textSecondary" numberOfLines={4}>
                {terms.description}
              </Text>
            )}
          </View>
          {changeOrder?.document && <DocumentThumbnail document={changeOrder.document} />}
        </View>
        <View className="flex-row flex-wrap items-center justify-end gap-x-2">
          <AmountText variant="title" amount={terms.amount} currency={terms.currency} />
          <MessageMeta />
        </View>
      </BubbleButton>
      {canDecideChangeOrders && changeOrder?.state === 'pending' && (
        <View className="px-3 pb-3">
          <DecisionButtons changeOrder={changeOrder} size="compact" onSelect={confirmDecision} />
        </View>
      )}
      {changeOrder?.decidedAt && (
        <View className="border-t border-border px-3 py-2">
          <Text variant="caption" color="textSecondary" numberOfLines={3}>
            {joinDetails(
              describeDecision(changeOrder),
              formatDayAndTime(changeOrder.decidedAt),
              changeOrder.reason && `“${changeOrder.reason}”`,
            )}
          </Text>
        </View>
      )}
      <UploadProgress path={uploadPath} />
    </Bubble>
  );
}
