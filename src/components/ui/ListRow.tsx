import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';

interface ListRowProps {
  leading: ReactNode;
  title: ReactNode;
  /** Pills and icons at the end of the title's line, which leave the subtitle its full width. */
  titleAccessory?: ReactNode;
  subtitle?: ReactNode;
  trailing?: ReactNode;
  /** A control with its own action, which screen readers reach separately. */
  control?: ReactNode;
  onPress?: () => void;
  /** Makes the row a radio button. */
  isChecked?: boolean;
}

/** A row about one entity: a person, a document or an invite. */
export function ListRow({
  leading,
  title,
  titleAccessory,
  subtitle,
  trailing,
  control,
  onPress,
  isChecked,
}: ListRowProps): ReactNode {
  const layoutClassName = `min-h-16 flex-1 flex-row items-center gap-3 py-2.5 pl-3.5 ${control ? '' : 'pr-3.5'}`;
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text variant="heading" numberOfLines={3} className="min-w-0 flex-1">
            {title}
          </Text>
          {titleAccessory}
        </View>
        {!!subtitle && (
          <Text variant="secondary" color="textSecondary" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Pressable
          role={isChecked === undefined ? 'button' : 'radio'}
          aria-checked={isChecked}
          onPress={onPress}
          className={`${layoutClassName} active:bg-surfaceMuted`}
        >
          {content}
        </Pressable>
      ) : (
        <View className={layoutClassName}>{content}</View>
      )}
      {control}
    </View>
  );
}
