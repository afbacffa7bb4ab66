import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Text } from './Text';

const DISMISS_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** `close` for a screen that slides up, `back` for one that is pushed. */
  dismissal?: keyof typeof DISMISS_BUTTONS;
  action?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  dismissal = 'back',
  action,
}: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-row items-center gap-1 px-1.5 pb-1.5" style={{ paddingTop: top + 6 }}>
      <View className="min-w-14">
        <IconButton {...DISMISS_BUTTONS[dismissal]} onPress={() => navigation.goBack()} />
      </View>
      <View className="flex-1">
        {!!title && (
          <Text role="heading" variant="heading" numberOfLines={1} className="text-center">
            {title}
          </Text>
        )}
        {!!subtitle && (
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            ellipsizeMode="head"
            className="text-center"
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View className="min-w-14 items-end pr-1.5">{action}</View>
    </View>
  );
}
