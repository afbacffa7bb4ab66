import type { ReactNode, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { TEXT_VARIANTS, type TextVariant } from '@/theme/tokens';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
  variant?: TextVariant;
}

/** A borderless input in the theme's type and colors. */
export function TextInput({ variant = 'body', style, ...props }: TextInputProps): ReactNode {
  const { colors, scheme } = useTheme();
  const { fontFamily, fontSize, lineHeight } = TEXT_VARIANTS[variant];
  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.link}
      keyboardAppearance={scheme}
      style={[
        { fontFamily, fontSize, color: colors.text },
        // iOS shifts the text of a single-line input that has a line height.
        props.multiline && { lineHeight },
        style,
      ]}
      {...props}
    />
  );
}
