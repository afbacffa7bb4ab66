import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ChangeOrder } from '@/api/types';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePeople } from '@/hooks/usePeople';
import { formatListTime } from '@/lib/dates';
import { formatSignedAmount } from '@/lib/money';
import { joinDetails } from '@/lib/text';

import { STATE_PILLS } from './changeOrderStates';

export function ChangeOrderRow({ changeOrder }: { changeOrder: ChangeOrder }): ReactNode {
  const navigation = useAppNavigation();
  const { id, projectId, createdBy, createdAt, decidedByName, decidedAt, reason } = changeOrder;
  const getPerson = usePeople(projectId, { isCacheOnly: true });
  const latestEvent = decidedAt
    ? joinDetails(decidedByName, reason ? `“${reason}”` : formatListTime(decidedAt))
    : joinDetails(`Posted by ${getPerson(createdBy).name}`, formatListTime(createdAt));
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('ChangeOrder', { projectId, changeOrderId: id })}
      className="mt-3 gap-1 rounded-card border border-border bg-surface px-3.5 py-3 active:bg-surfaceMuted"
    >
      <View className="flex-row items-center justify-between">
        <Text variant="label" color="textSecondary">{`CO #${changeOrder.number}`}</Text>
        <Pill {...STATE_PILLS[changeOrder.state]} />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="heading" className="shrink">
          {changeOrder.title}
        </Text>
        <Text variant="heading">
          {formatSignedAmount(changeOrder.amount, changeOrder.currency)}
        </Text>
      </View>
      <Text variant="secondary" color="textSecondary" numberOfLines={2}>
        {latestEvent}
      </Text>
    </Pressable>
  );
}
