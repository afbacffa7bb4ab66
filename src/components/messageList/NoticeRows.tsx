import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { SystemEvent } from '@/api/types';
import { Pill, type PillProps } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { formatDay } from '@/lib/dates';
import { formatCount } from '@/lib/text';

const SYSTEM_EVENT_STYLES: Partial<Record<SystemEvent['kind'], Omit<PillProps, 'label'>>> = {
  changeOrderApproved: { tone: 'success', icon: 'checkmark-circle' },
  changeOrderRejected: { tone: 'error', icon: 'close-circle' },
};

function CenteredPill(props: PillProps): ReactNode {
  return (
    <View className="items-center px-6 pb-2.5 pt-1">
      <Pill {...props} />
    </View>
  );
}

interface DaySeparatorProps {
  timestamp: string;
}

export const DaySeparator = memo(function DaySeparator({
  timestamp,
}: DaySeparatorProps): ReactNode {
  return <CenteredPill label={formatDay(timestamp)} tone="neutral" />;
});

interface SystemNoticeProps {
  kind: SystemEvent['kind'];
  text: string;
}

export const SystemNotice = memo(function SystemNotice({
  kind,
  text,
}: SystemNoticeProps): ReactNode {
  return <CenteredPill label={text} tone="neutral" {...SYSTEM_EVENT_STYLES[kind]} />;
});

export function UnreadDivider({ unreadCount }: { unreadCount: number }): ReactNode {
  return (
    <View className="flex-row items-center gap-3 px-3 pb-2.5 pt-1.5">
      <View className="h-px flex-1 bg-link/25" />
      <Text variant="caption" weight="semibold" color="link">
        {formatCount(unreadCount, 'new message')}
      </Text>
      <View className="h-px flex-1 bg-link/25" />
    </View>
  );
}
