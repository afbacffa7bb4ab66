import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import {
  type ColorToken,
  FONT_FAMILIES,
  type FontWeight,
  TEXT_VARIANTS,
  type TextVariant,
} from '@/theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const variantStyle = TEXT_VARIANTS[variant];
  const fontFamily = weight ? FONT_FAMILIES[weight] : variantStyle.fontFamily;
  return (
    <NativeText style={[{ ...variantStyle, fontFamily, color: colors[color] }, style]} {...props} />
  );
}
