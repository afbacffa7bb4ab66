import type { ReactNode } from 'react';
import { FAB } from 'react-native-paper';

import { useTheme } from '@/theme/ThemeProvider';

import { Icon } from './Icon';

const SIZE = 58;

function AddIcon({ size }: { size: number }): ReactNode {
  return <Icon name="add" size={size} color="onPrimary" />;
}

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
      icon={AddIcon}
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
