import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getInitials } from '@/lib/text';
import { getIdentityColor } from '@/theme/identityColor';

import { Text } from './Text';

interface InitialsTileProps {
  id: string;
  name: string;
  size: number;
  /** People are circles and projects are squares. */
  shape: 'circle' | 'square';
  /** Drawn over the initials. */
  children?: ReactNode;
}

export function InitialsTile({ id, name, size, shape, children }: InitialsTileProps): ReactNode {
  const fontSize = Math.max(12, Math.round(size * 0.35));
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden"
      style={{
        width: size,
        height: size,
        borderRadius: size * (shape === 'circle' ? 0.5 : 0.29),
        backgroundColor: getIdentityColor(id).light,
      }}
    >
      <Text
        color="onPrimary"
        weight="semibold"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {getInitials(name)}
      </Text>
      {children}
    </View>
  );
}
