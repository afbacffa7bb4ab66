import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useTheme } from '@/theme/ThemeProvider';
import type { ColorToken } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

const VARIANTS = {
  primary: { fill: 'primary', border: 'primary', content: 'onPrimary' },
  secondary: { fill: 'surface', border: 'border', content: 'text' },
  tonal: { fill: 'linkContainer', border: 'linkContainer', content: 'link' },
  destructive: { fill: 'danger', border: 'danger', content: 'onPrimary' },
  disabled: { fill: 'border', border: 'border', content: 'textSecondary' },
} satisfies Record<string, Record<'fill' | 'border' | 'content', ColorToken>>;

const SIZES = {
  regular: { minHeight: 52, borderRadius: 14 },
  compact: { minHeight: 44, borderRadius: 12 },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  size?: keyof typeof SIZES;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
}

/** Built on Paper's ripple, because Paper's own Button truncates its label at large font scales. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { fill, border, content } = VARIANTS[isDisabled ? 'disabled' : variant];
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      borderless
      rippleColor={`${colors[content]}33`}
      style={{
        ...SIZES[size],
        justifyContent: 'center',
        borderWidth: 1,
        borderColor: colors[border],
        backgroundColor: colors[fill],
      }}
    >
      <View className="min-w-20 flex-row items-center justify-center gap-1.5 p-2">
        {isBusy ? (
          <Spinner color={content} />
        ) : (
          icon && <Icon name={icon} size={20} color={content} />
        )}
        <Text variant="heading" color={content} className="shrink text-center">
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}
