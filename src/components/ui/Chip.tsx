import type { ReactNode } from 'react';
import { Chip as PaperChip } from 'react-native-paper';

import { useTheme } from '@/theme/ThemeProvider';
import { FONT_FAMILIES } from '@/theme/tokens';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Omitted for a chip that performs an action, which is always tinted. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, isSelected }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const isTinted = isSelected ?? true;
  return (
    <PaperChip
      mode="outlined"
      selected={isSelected}
      showSelectedCheck={false}
      onPress={onPress}
      style={{
        borderRadius: 22,
        backgroundColor: isTinted ? colors.linkContainer : colors.surface,
        borderColor: isTinted ? colors.linkContainer : colors.border,
      }}
      textStyle={{
        color: isTinted ? colors.link : colors.textSecondary,
        fontFamily: FONT_FAMILIES.semibold,
        // Makes the chip a 44 point target.
        marginVertical: 11,
      }}
    >
      {label}
    </PaperChip>
  );
}
