import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { BlueprintArt } from '@/components/art/BlueprintArt';
import type { Tone } from '@/theme/tokens';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** `icon` suits a passing state such as a search without results. */
  artwork?: 'blueprint' | 'icon';
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** Fills a screen or tab that has no content to show. */
export function EmptyState({
  icon,
  tone = 'info',
  title,
  message,
  artwork = 'blueprint',
  children,
}: EmptyStateProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center px-8 py-4"
    >
      <View className="grow-[2]" />
      {artwork === 'blueprint' ? (
        <BlueprintArt icon={icon} tone={tone} />
      ) : (
        <IconTile icon={icon} tone={tone} size={64} shape="circle" />
      )}
      <Text role="heading" variant="title" className="mt-4 text-center">
        {title}
      </Text>
      <Text color="textSecondary" className="mt-2 max-w-full text-center">
        {message}
      </Text>
      {children && <View className="mt-6 gap-2 self-stretch">{children}</View>}
      <View className="grow-[3]" />
    </ScrollView>
  );
}
