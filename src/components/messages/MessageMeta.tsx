import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatTime } from '@/lib/dates';
import type { ColorToken } from '@/theme/tokens';

import { type DeliveryState, useMessageFrame } from './messageFrame';

const DELIVERY_STATES: Record<DeliveryState, { label: string; icon?: IconName }> = {
  sending: { label: 'Sending', icon: 'time-outline' },
  failed: { label: 'Not sent' },
  sent: { label: 'Sent', icon: 'checkmark' },
  read: { label: 'Read', icon: 'checkmark-done' },
};

interface MessageMetaProps {
  color?: ColorToken;
  /** Reserves the same width, invisible and hidden from screen readers. */
  isSpacer?: boolean;
}

/** The time of a message and, on the user's own, its delivery state. */
export function MessageMeta({
  color = 'textSecondary',
  isSpacer = false,
}: MessageMetaProps): ReactNode {
  const { isOwn, timestamp, deliveryState, openMenu } = useMessageFrame();
  const { label, icon } = DELIVERY_STATES[deliveryState];
  const time = formatTime(timestamp);
  const content = (
    <>
      <Text variant="caption" weight="regular" color={color}>
        {deliveryState === 'sending' ? label : time}
      </Text>
      {isOwn && icon && <Icon name={icon} size={15} color={color} />}
    </>
  );

  if (isSpacer) {
    return (
      <View aria-hidden className="h-px flex-row gap-1 overflow-hidden pl-2.5 opacity-0">
        {content}
      </View>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={isOwn ? `${label}, ${time}` : time}
      accessibilityActions={[{ name: 'activate', label: 'Message options' }]}
      onAccessibilityAction={openMenu}
      onAccessibilityTap={openMenu}
      className="flex-row items-center gap-1"
    >
      {content}
    </View>
  );
}
