import type { ReactNode } from 'react';
import { FAB } from 'react-native-paper';

import { useTheme } from '@/theme/ThemeProvider';

import { Icon } from './Icon';

const SIZE = 58;

interface FloatingAddButtonProps {
  label: string;
  onPress: () => void;
}

export function FloatingAddButton({ label, onPress }: FloatingAddButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <FAB
      accessibilityLabel={label}
      onPress={onPress}
      icon={({ size }) => <Icon name="add" size={size} color="onPrimary" />}
      color={colors.onPrimary}
      customSize={SIZE}
      style={{
        position: 'absolute',
        right: 16,
        bottom: 16,
        borderRadius: SIZE / 2,
        backgroundColor: colors.primary,
      }}
    />
  );
}
